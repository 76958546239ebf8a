import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { useToast } from './useToast.js';

/** Wraps `onPress` so that it cannot run twice at once and a failure is shown as a toast. */
export function useAsyncPress(onPress) {
  const navigation = useContext(NavigationContext);
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function handlePress() {
    // A screen that has navigated away still receives taps during the transition.
    if (isRunningRef.current || navigation?.isFocused() === false) return;
    isRunningRef.current = true;
    try {
      const result = onPress?.();
      if (typeof result?.then === 'function') {
        setIsBusy(true);
        await result;
      }
    } catch (error) {
      toast.showError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { handlePress, isBusy };
}
