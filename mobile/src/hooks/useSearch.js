import { useDeferredValue, useMemo, useState } from 'react';

/** Filters `records` with a `search(records, query)` from core. The typed text paints before the results do. */
export function useSearch(records, search) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => search(records, deferredQuery), [search, records, deferredQuery]);
  return { query, setQuery, results };
}
