import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from './useDialogs.js';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen is removed while `hasUnsavedChanges`.
 * Returns `runUnguarded(task)`, which lets an async `task` save and navigate away without the question.
 */
export function useLeaveGuard(hasUnsavedChanges, question) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isSuspendedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSuspendedRef.current || (await confirm({ ...DISCARD_QUESTION, ...question }))) {
      navigation.dispatch(data.action);
    }
  });

  return async function runUnguarded(task) {
    isSuspendedRef.current = true;
    try {
      return await task();
    } finally {
      isSuspendedRef.current = false;
    }
  };
}
