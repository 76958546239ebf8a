import { createContext, useContext, useSyncExternalStore } from 'react';

export const ClientContext = createContext(null);

/** Replaces the store's `subscribe` for the components below it. */
export const SubscribeContext = createContext(null);

export function useClient() {
  return useContext(ClientContext);
}

/** Subscribes to a part of the client's state. `selector` must return a stable reference. */
export function useClientState(selector) {
  const { store } = useClient();
  const subscribe = useContext(SubscribeContext) ?? store.subscribe;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
