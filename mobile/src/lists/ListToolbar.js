import { MAX_SEARCH_LENGTH } from '@roadtill/core';
import { DateRangeFilter, FilterBar } from '../components/index.js';
import { RecordFilter, RepFilter } from './RecordFilter.js';

export function ListToolbar({ list, filters, searchPlaceholder, hasRepFilter, recordFilters }) {
  const { query, range, setSearch, setRange, setFilter } = filters;
  const options = Object.entries(list.states).map(([value, { label }]) => ({ value, label }));
  const bindFilter = (name) => ({ value: query[name], onChange: (value) => setFilter(name, value) });
  return (
    <FilterBar
      search={{
        value: query.search,
        onChange: setSearch,
        placeholder: searchPlaceholder,
        maxLength: MAX_SEARCH_LENGTH,
      }}
      pills={options.length > 1 && { options, ...bindFilter('state') }}
    >
      {hasRepFilter && <RepFilter {...bindFilter('repId')} />}
      {recordFilters.filter(Boolean).map(({ name, ...props }) => (
        <RecordFilter key={name} {...props} {...bindFilter(name)} />
      ))}
      {list.dateField && <DateRangeFilter value={range} onChange={setRange} />}
    </FilterBar>
  );
}
