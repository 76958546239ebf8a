import { bindField, FilterPills, Stack, Text } from '../../components/index.js';

function ChoiceField({ label, hint, options, value, onChange }) {
  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      <FilterPills wrap label={label} options={options} value={value} onChange={onChange} />
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

/** A form field whose two or three `options` are all in view. */
export const FormChoiceField = bindField(ChoiceField);
