import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useDisclosure } from '../../hooks/index.js';
import { createStyles } from '../../theme/index.js';
import { Button } from '../buttons/Button.js';
import { Sheet } from '../overlays/Sheet.js';
import { Field, FieldBox } from './Field.js';
import { PressableField } from './SelectField.js';

const NO_VALUE = '';

/** The platform's own picker over `options`, `[{ value, label }]` with string values. */
export function PickerField({ options, value, onChange, placeholder = 'Choose', icon, size, disabled, ...fieldProps }) {
  const styles = useStyles();
  const sheet = useDisclosure();
  const [isFocused, setIsFocused] = useState(false);
  const { label, error } = fieldProps;
  const selectedOption = options.find((option) => option.value === value);
  const boxProps = { text: selectedOption?.label, placeholder, icon, size, disabled };
  const items = selectedOption ? options : [{ value: NO_VALUE, label: placeholder }, ...options];

  const renderPicker = (pickerProps) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={selectedOption?.value ?? NO_VALUE}
      onValueChange={(nextValue) => nextValue !== NO_VALUE && onChange(nextValue)}
      {...pickerProps}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );

  // On iOS the picker is an inline wheel, so it goes in a sheet. Elsewhere it opens its own list.
  if (Platform.OS === 'ios') {
    return (
      <>
        <PressableField {...fieldProps} {...boxProps} onPress={sheet.open} />
        <Sheet
          isOpen={sheet.isOpen}
          title={label}
          onClose={sheet.close}
          footer={<Button title="Done" onPress={sheet.close} />}
        >
          {renderPicker({ itemStyle: styles.wheelItem })}
        </Sheet>
      </>
    );
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden>
          <FieldBox {...boxProps} isFocused={isFocused} hasError={Boolean(error)} />
        </View>
        {renderPicker({
          prompt: label,
          enabled: !disabled,
          onFocus: () => setIsFocused(true),
          onBlur: () => setIsFocused(false),
          style: styles.transparentPicker,
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  wheelItem: { color: colors.text, fontFamily: fonts.regular },
  // Android's screen reader skips a view whose opacity is exactly 0.
  transparentPicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.001,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.card,
  },
}));
