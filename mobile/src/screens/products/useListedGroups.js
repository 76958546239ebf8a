import { useMemo } from 'react';
import { useSortedRecords } from '../../hooks/index.js';

/** Returns the listed groups by `sortOrder`, then by name. */
export function useListedGroups() {
  const groups = useSortedRecords('listedGroups');
  return useMemo(() => [...groups].sort((left, right) => left.sortOrder - right.sortOrder), [groups]);
}
