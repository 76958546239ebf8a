import { useEffect, useMemo, useState } from 'react';

// Long enough for the screen's transition to end.
const WARM_UP_DELAY_MS = 400;

/** Filters `records` with a `search(records, query)` from core's createSearch. */
export function useSearch(records, search) {
  const [query, setQuery] = useState('');
  const results = useMemo(() => search(records, query), [search, records, query]);

  // Any query fills the search's cache of folded text, which the first keystroke would otherwise wait for.
  useEffect(() => {
    const timer = setTimeout(() => search(records, 'a'), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search, records]);

  return { query, setQuery, results };
}
