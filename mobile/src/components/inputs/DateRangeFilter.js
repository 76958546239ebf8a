import { useState } from 'react';
import { useDisclosure } from '../../hooks/index.js';
import { useFormatters } from '../../store/index.js';
import { Button } from '../buttons/Button.js';
import { Sheet } from '../overlays/Sheet.js';
import { DateRangeField } from './DateRangeField.js';
import { DATE_PRESETS } from './dateRanges.js';
import { PressableField } from './SelectField.js';

const DEFAULT_PRESETS = ['all', 'today', 'yesterday', 'last7Days', 'thisMonth', 'lastMonth', 'thisYear'];

function DateRangeSheet({ title, initialRange, presets, onApply, onClose }) {
  const [range, setRange] = useState(initialRange);
  const error = range.from > range.to ? 'The first date must be on or before the last.' : undefined;
  const handleChange = (nextRange) => (nextRange.preset === 'custom' ? setRange(nextRange) : onApply(nextRange));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title="Apply" disabled={Boolean(error)} onPress={() => onApply(range)} />}
    >
      <DateRangeField wrap value={range} onChange={handleChange} presets={presets} error={error} />
    </Sheet>
  );
}

/** A small field for a FilterBar. `value` is `{ preset, from, to }`, and `onChange` only receives ordered ranges. */
export function DateRangeFilter({ value, onChange, presets = DEFAULT_PRESETS, label = 'Dates' }) {
  const sheet = useDisclosure();
  const { formatDate } = useFormatters();
  const text = DATE_PRESETS[value.preset]?.label ?? `${formatDate(value.from)} – ${formatDate(value.to)}`;

  function applyRange(range) {
    sheet.close();
    onChange(range);
  }

  return (
    <>
      <PressableField label={label} isLabelHidden size="small" icon="calendar" text={text} onPress={sheet.open} />
      {sheet.isOpen && (
        <DateRangeSheet
          title={label}
          initialRange={value}
          presets={presets}
          onApply={applyRange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
