import { isManager, REVIEW_ITEMS_BY_STATE } from '@roadtill/core';
import { useMemo } from 'react';
import { useAllowedScreens } from '../hooks/index.js';
import { useIndexedRecords, useRecords, useUser } from '../store/index.js';
import { buildMenu } from './menu.js';

export function useMenu() {
  const user = useUser();
  const allowedScreens = useAllowedScreens();
  return useMemo(() => buildMenu(user, allowedScreens), [user, allowedScreens]);
}

/** Returns the number of items that wait for the user's decision, by screen name. */
export function useMenuCounts() {
  const user = useUser();
  const counts = {
    Approvals: useRecords('otpRequests').filter(({ state }) => state === 'pending').length,
    Review: useIndexedRecords(REVIEW_ITEMS_BY_STATE, 'open').length,
    DayCloses: useRecords('dayCloses').filter(({ state }) => state === 'submitted').length,
  };
  return isManager(user) ? counts : {};
}
