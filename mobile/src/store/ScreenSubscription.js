import { useCallback, useEffect, useState } from 'react';
import { SubscribeContext, useClient } from './client.js';

/**
 * Passes store changes to a screen only while it is focused, and once when it is focused again. Covered screens stay
 * mounted, and would otherwise recompute their lists and totals on every save and pull.
 */
export function ScreenSubscription({ navigation, children }) {
  const { store } = useClient();
  const [listeners] = useState(() => new Set());

  useEffect(() => {
    function notifyListeners() {
      if (navigation.isFocused()) for (const listener of listeners) listener();
    }
    const unsubscribeFromStore = store.subscribe(notifyListeners);
    const unsubscribeFromFocus = navigation.addListener('focus', notifyListeners);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }, [store, navigation, listeners]);

  const subscribe = useCallback(
    (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    [listeners],
  );

  return <SubscribeContext value={subscribe}>{children}</SubscribeContext>;
}
