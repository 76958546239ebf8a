import { SelectField } from '../components/index.js';
import { useSortedRecords } from '../hooks/index.js';
import { ALL } from './useListFilters.js';

/** A FilterBar field that chooses one user, journal or warehouse, or all of them. */
export function RecordFilter({ collection, label, allLabel, icon, value = ALL, onChange }) {
  const records = useSortedRecords(collection);
  const options = [
    { value: ALL, label: allLabel },
    ...records.map(({ id, displayName, name }) => ({ value: id, label: displayName ?? name })),
  ];
  return (
    <SelectField
      label={label}
      isLabelHidden
      size="small"
      icon={icon}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function RepFilter(props) {
  return <RecordFilter collection="users" label="Rep" allLabel="Everyone" icon="person" {...props} />;
}
