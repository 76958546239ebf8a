import { createContext, useContext } from 'react';

export const DialogsContext = createContext(null);

/** Returns the stable `{ confirm(props), askReason(props), showDialog(Component, props) }`. Each returns a promise. */
export function useDialogs() {
  return useContext(DialogsContext);
}
