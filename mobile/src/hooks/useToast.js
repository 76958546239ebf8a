import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns the stable `{ showSuccess(message), showInfo(message), showError(errorOrMessage) }`. */
export function useToast() {
  return useContext(ToastContext);
}
