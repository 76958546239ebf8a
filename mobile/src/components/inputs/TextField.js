import { Input } from '@rneui/themed';
import { useImperativeHandle, useRef, useState } from 'react';
import { useSheetAutoFocus } from '../../hooks/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { IconButton } from '../buttons/IconButton.js';
import { Field, useFieldStyles } from './Field.js';

/** `onChange` receives the text. Props that are not listed go to the TextInput. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  value,
  onChange,
  onFocus,
  onBlur,
  icon,
  suffix,
  trailing,
  size = 'large',
  isFigure = false,
  isPassword = false,
  multiline = false,
  disabled = false,
  style,
  ref,
  ...inputProps
}) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);
  useSheetAutoFocus(inputRef, Boolean(inputProps.autoFocus));

  function renderTrailing() {
    if (disabled) return <Icon name="lock-closed" size={18} tone="secondary" />;
    if (suffix) return <Text tone="secondary">{suffix}</Text>;
    if (!isPassword) return trailing;
    return (
      <IconButton
        icon={isRevealed ? 'eye-off' : 'eye'}
        label={isRevealed ? 'Hide characters' : 'Show characters'}
        tone="secondary"
        size={20}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    );
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <Input
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        editable={!disabled}
        multiline={multiline}
        cursorColor={colors.accent}
        renderErrorMessage={false}
        leftIcon={icon && <Icon name={icon} size={20} tone="secondary" />}
        rightIcon={renderTrailing()}
        containerStyle={styles.container}
        inputContainerStyle={[
          fieldStyles.box,
          fieldStyles[size],
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
        inputStyle={[
          styles.input,
          isFigure && styles.figure,
          multiline && styles.multiline,
          disabled && styles.disabled,
        ]}
        leftIconContainerStyle={styles.accessory}
        rightIconContainerStyle={[styles.accessory, !disabled && !suffix && styles.buttonAccessory]}
        {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  container: { paddingHorizontal: 0 },
  // The box around the input draws the focus ring.
  input: {
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  figure: { minHeight: 66, fontFamily: fonts.bold, fontSize: 28 },
  multiline: { minHeight: 88, paddingVertical: 16, textAlignVertical: 'top' },
  disabled: { color: colors.secondaryText },
  accessory: { paddingRight: 0, marginVertical: 0 },
  buttonAccessory: { marginRight: -10 },
}));
