import { canDriveRoute } from '@roadtill/core';
import { useMemo } from 'react';
import { useSortedRecords } from '../../hooks/index.js';

/** Returns the users who can be given a route, by name. */
export function useReps() {
  const users = useSortedRecords('users');
  return useMemo(() => users.filter(canDriveRoute), [users]);
}
