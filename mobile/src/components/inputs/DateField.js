import { useFormatters, useServices } from '../../store/index.js';
import { Field, FieldBox } from './Field.js';

/** `value`, `minimumDate` and `maximumDate` are YYYY-MM-DD. `format(date)` replaces the default date format. */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  format,
  placeholder = 'Choose a date',
  size,
  disabled,
  ...fieldProps
}) {
  const { DatePicker } = useServices().components;
  const { formatDate } = useFormatters();
  const text = value && (format ?? formatDate)(value);
  const box = (
    <FieldBox
      icon="calendar"
      text={text}
      placeholder={placeholder}
      size={size}
      hasChevron={false}
      hasError={Boolean(fieldProps.error)}
      disabled={disabled}
    />
  );
  return (
    <Field {...fieldProps}>
      {disabled ? (
        box
      ) : (
        <DatePicker
          label={fieldProps.label}
          value={value}
          onChange={onChange}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
        >
          {box}
        </DatePicker>
      )}
    </Field>
  );
}
