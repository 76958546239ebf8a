import { addDaysToDate, formatCount, getRoute, listPlannedCustomerIds, listRepeatDates } from '@roadtill/core';
import { useState } from 'react';
import { Banner, Button, DateField, FilterPills, Sheet } from '../../../components/index.js';
import { useFormatters, useRecordView } from '../../../store/index.js';

// A `repeat` is `{ intervalDays, untilDate }`, or null for a route on one day.

const INTERVAL_OPTIONS = [
  { value: 7, label: 'Weekly' },
  { value: 14, label: 'Fortnightly' },
  { value: null, label: 'Never' },
];
const DEFAULT_REPEAT_DAYS = 56;

export function RepeatBanner({ repId, date, repeat }) {
  const records = useRecordView();
  const { formatDate } = useFormatters();
  const dates = listRepeatDates(date, repeat);
  if (dates.length === 0) return <Banner tone="attention" message="The end date comes before the first repeat." />;

  const { label } = INTERVAL_OPTIONS.find(({ value }) => value === repeat.intervalDays);
  const replacedCount = dates.filter(
    (repeatDate) => listPlannedCustomerIds(getRoute(records, repId, repeatDate)).length > 0,
  ).length;
  const replacement = replacedCount > 0 ? ` Replaces ${formatCount(replacedCount, 'route')} already planned.` : '';
  return (
    <Banner
      tone={replacedCount > 0 ? 'attention' : 'info'}
      icon="repeat"
      message={`${label}: ${formatCount(dates.length, 'more day')}, the last on ${formatDate(dates.at(-1))}.${replacement}`}
    />
  );
}

export function RepeatSheet({ repId, date, maximumDate, value, onChange, onClose }) {
  const defaultUntilDate = [addDaysToDate(date, DEFAULT_REPEAT_DAYS), maximumDate].sort()[0];
  const [intervalDays, setIntervalDays] = useState(value?.intervalDays ?? INTERVAL_OPTIONS[0].value);
  const [untilDate, setUntilDate] = useState(value?.untilDate ?? defaultUntilDate);
  const isInRange = untilDate <= maximumDate;
  const repeat = intervalDays && { intervalDays, untilDate };

  function applyRepeat() {
    onChange(repeat);
    onClose();
  }

  return (
    <Sheet
      title="Repeat this route"
      footer={<Button title="Done" disabled={Boolean(repeat) && !isInRange} onPress={applyRepeat} />}
      onClose={onClose}
    >
      <FilterPills label="How often" options={INTERVAL_OPTIONS} value={intervalDays} onChange={setIntervalDays} wrap />
      {repeat && (
        <DateField
          label="Until"
          value={untilDate}
          onChange={setUntilDate}
          minimumDate={date}
          maximumDate={maximumDate}
          error={!isInRange && 'Choose a date within a year.'}
        />
      )}
      {repeat && isInRange && <RepeatBanner repId={repId} date={date} repeat={repeat} />}
    </Sheet>
  );
}
