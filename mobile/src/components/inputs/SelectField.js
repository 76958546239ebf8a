import { useDisclosure } from '../../hooks/index.js';
import { Touchable } from '../base/Touchable.js';
import { OptionSheet } from '../overlays/OptionSheet.js';
import { Field, FieldBox } from './Field.js';

/** A field that shows `text` and calls `onPress`, for a choice that has a picker of its own. */
export function PressableField({
  label,
  isLabelHidden,
  hint,
  error,
  text,
  placeholder = 'Choose',
  icon,
  size,
  hasChevron,
  disabled,
  onPress,
  style,
}) {
  const box = (
    <FieldBox
      text={text}
      placeholder={placeholder}
      icon={icon}
      size={size}
      hasChevron={hasChevron}
      hasError={Boolean(error)}
      disabled={disabled}
    />
  );
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      {disabled ? (
        box
      ) : (
        <Touchable aria-label={`${label}: ${text || placeholder}`} onPress={onPress}>
          {box}
        </Touchable>
      )}
    </Field>
  );
}

/** Opens a sheet of `options`, `[{ value, label, description }]`. With `isMultiple`, `value` is an array. */
export function SelectField({ options, value, onChange, isMultiple = false, emptyMessage, ...fieldProps }) {
  const sheet = useDisclosure();
  const selectedValues = isMultiple ? value : [value];
  const text = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label)
    .join(', ');
  return (
    <>
      <PressableField text={text} onPress={sheet.open} {...fieldProps} />
      {sheet.isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          isMultiple={isMultiple}
          emptyMessage={emptyMessage}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
