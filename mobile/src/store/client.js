import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ClientContext = createContext(null);

export function useClient() {
  return useContext(ClientContext);
}

/** Subscribes to a part of the client's state. `selector` must return a stable reference. */
export function useClientState(selector) {
  return useStore(useClient().store, selector);
}
