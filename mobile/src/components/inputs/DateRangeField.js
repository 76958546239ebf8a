import { useToday } from '../../store/index.js';
import { FieldRow, Stack } from '../layout/Stack.js';
import { DateField } from './DateField.js';
import { DATE_PRESETS, getPresetRange } from './dateRanges.js';
import { Field } from './Field.js';
import { FilterPills } from './FilterPills.js';

const DEFAULT_PRESETS = ['thisMonth', 'lastMonth'];

/** Preset pills over From and To fields. `value` is `{ preset, from, to }`; the owner validates it. */
export function DateRangeField({ value, onChange, presets = DEFAULT_PRESETS, maximumDate, wrap, error }) {
  const today = useToday();
  const options = [
    ...presets.map((preset) => ({ value: preset, label: DATE_PRESETS[preset].label })),
    { value: 'custom', label: 'Custom' },
  ];
  const setCustomRange = (changes) =>
    onChange({ preset: 'custom', from: value.from ?? today, to: value.to ?? today, ...changes });
  const selectPreset = (preset) => (preset === 'custom' ? setCustomRange() : onChange(getPresetRange(preset, today)));

  return (
    <Stack>
      <FilterPills label="Period" options={options} value={value.preset} onChange={selectPreset} wrap={wrap} />
      <Field error={error}>
        <FieldRow>
          <DateField
            label="From"
            isLabelHidden
            placeholder="From"
            value={value.from}
            maximumDate={maximumDate}
            onChange={(from) => setCustomRange({ from })}
          />
          <DateField
            label="To"
            isLabelHidden
            placeholder="To"
            value={value.to}
            maximumDate={maximumDate}
            onChange={(to) => setCustomRange({ to })}
          />
        </FieldRow>
      </Field>
    </Stack>
  );
}
