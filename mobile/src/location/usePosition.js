import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useToast } from '../hooks/index.js';
import { useServices } from '../store/index.js';
import { FIX_FAILURE_MESSAGES } from './fixFailures.js';
import { getFreshFix } from './getFreshFix.js';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns `locate()`, which may ask for permission. It resolves with a position, or toasts why there is none. */
export function useLocate() {
  const services = useServices();
  const toast = useToast();
  return async function locate() {
    const { position, failure } = await getFreshFix(services);
    if (failure) toast.showError(FIX_FAILURE_MESSAGES[failure]);
    return position;
  };
}

/** Keeps `position` current while the screen has focus, without ever prompting. `locate()` may prompt. */
export function usePosition({ isEnabled = true } = {}) {
  const services = useServices();
  const requestPosition = useLocate();
  const [position, setPosition] = useState();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      async function refreshPosition() {
        if (await services.location.hasPermission()) setPosition((await getFreshFix(services)).position);
      }
      refreshPosition();
      const timer = setInterval(refreshPosition, REFRESH_INTERVAL_MS);
      const unsubscribe = services.lifecycle.subscribeToForeground(refreshPosition);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [services, isEnabled]),
  );

  async function locate() {
    const newPosition = await requestPosition();
    setPosition(newPosition);
    return newPosition;
  }

  return { position, locate };
}
