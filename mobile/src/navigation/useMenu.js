import { REVIEW_ITEMS_BY_STATE } from '@roadtill/core';
import { useMemo } from 'react';
import { useAllowedScreens } from '../hooks/index.js';
import { useIndexedRecords, useRecords, useUser } from '../store/index.js';
import { buildMenu } from './menu.js';

export function useMenu() {
  const user = useUser();
  const allowedScreens = useAllowedScreens();
  return useMemo(() => buildMenu(user, allowedScreens), [user, allowedScreens]);
}

/** Returns the number of items that wait for a decision, by screen name. */
export function useMenuCounts() {
  return {
    Approvals: useRecords('otpRequests').filter(({ state }) => state === 'pending').length,
    Review: useIndexedRecords(REVIEW_ITEMS_BY_STATE, 'open').length,
  };
}
