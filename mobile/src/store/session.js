import { createFormatters, getDateInZone, hasFeature } from '@roadtill/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useClientState } from './client.js';
import { useServices } from './services.js';

const DATE_CHECK_INTERVAL_MS = 60_000;
// Before the first download there is no company, and no amount to show.
const FALLBACK_COMPANY = { currency: 'USD', timeZone: 'UTC' };

const selectUser = ({ view, session }) => view.get('users', session.userId);
const selectCompany = (state) => state.view.get('companies', selectUser(state)?.companyId);

// Intl formatters are slow to create, so all components share them.
const formattersByKey = new Map();

function selectFormatters(state) {
  const { currency, timeZone } = selectCompany(state) ?? FALLBACK_COMPANY;
  const key = `${currency} ${timeZone}`;
  if (!formattersByKey.has(key)) formattersByKey.set(key, createFormatters({ currency, timeZone }));
  return formattersByKey.get(key);
}

export function useSessionState() {
  return useClientState(({ session }) => session);
}

/** Returns undefined unless the session's status is "ready". */
export function useUser() {
  return useClientState(selectUser);
}

export function useCompany() {
  return useClientState(selectCompany);
}

export function useFeature(feature) {
  return useClientState(
    (state) => Boolean(selectCompany(state)) && hasFeature(selectCompany(state), selectUser(state), feature),
  );
}

export function useFormatters() {
  return useClientState(selectFormatters);
}

/** Returns the date in the company's time zone, and re-renders when it changes. */
export function useToday() {
  const { clock, lifecycle } = useServices();
  const timeZone = useClientState((state) => (selectCompany(state) ?? FALLBACK_COMPANY).timeZone);
  const subscribe = useCallback(
    (listener) => {
      const timer = setInterval(listener, DATE_CHECK_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => getDateInZone(clock.now(), timeZone));
}
