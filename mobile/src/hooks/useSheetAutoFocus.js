import { createContext, useContext, useEffect } from 'react';

export const IsSheetShownContext = createContext(false);

/**
 * Focuses `inputRef` once the sheet around it is on screen. The `autoFocus` prop fires before that,
 * while a sheet underneath still traps the focus.
 */
export function useSheetAutoFocus(inputRef, isEnabled = true) {
  const isSheetShown = useContext(IsSheetShownContext);
  useEffect(() => {
    if (isEnabled && isSheetShown) inputRef.current?.focus();
  }, [inputRef, isEnabled, isSheetShown]);
}
