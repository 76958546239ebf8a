import { createContext, useContext, useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { useToast } from '../../hooks/index.js';

const InputErrorsContext = createContext(new Map());

/**
 * Tracks the steppers of one screen or sheet whose text is not a usable value. Their owner still holds the previous
 * value, so buttons in the scope refuse to act until the text is corrected.
 */
export function InputScope({ children }) {
  const [errorsByInputId] = useState(() => new Map());
  return <InputErrorsContext value={errorsByInputId}>{children}</InputErrorsContext>;
}

export function useReportInputError(message) {
  const errorsByInputId = useContext(InputErrorsContext);
  const inputId = useId();
  useEffect(() => {
    if (!message) return undefined;
    errorsByInputId.set(inputId, message);
    return () => errorsByInputId.delete(inputId);
  }, [errorsByInputId, inputId, message]);
}

/** Wraps `action` so that it shows the scope's first input error instead of running. */
export function useValidInputGuard(action) {
  const errorsByInputId = useContext(InputErrorsContext);
  const toast = useToast();
  return () => {
    const [message] = errorsByInputId.values();
    if (!message) return action?.();
    Keyboard.dismiss();
    toast.showError(message);
    return undefined;
  };
}
