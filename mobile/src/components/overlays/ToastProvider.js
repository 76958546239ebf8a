import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider as BaseToastProvider } from '@gluestack-ui/toast';
import { useMemo } from 'react';
import { ToastContext } from '../../hooks/index.js';
import { getErrorMessage } from '../feedback/getErrorMessage.js';
import { Toast } from './Toast.js';

// Toast animates and hides itself, so gluestack needs no animation components.
const useBaseToast = createToastHook(({ children }) => children);

function ToastActionsProvider({ children }) {
  const { show } = useBaseToast();
  const actions = useMemo(() => {
    let toastCount = 0;
    function showToast(kind, message) {
      toastCount += 1;
      const toast = <Toast key={toastCount} kind={kind} message={message} />;
      // The constant id makes each toast replace the previous one.
      show({ id: 'toast', placement: 'top', duration: null, render: () => toast });
    }
    return {
      showSuccess: (message) => showToast('success', message),
      showInfo: (message) => showToast('info', message),
      showError: (error) => showToast('error', getErrorMessage(error)),
    };
  }, [show]);
  return <ToastContext value={actions}>{children}</ToastContext>;
}

export function ToastProvider({ children }) {
  return (
    <OverlayProvider>
      <BaseToastProvider>
        <ToastActionsProvider>{children}</ToastActionsProvider>
      </BaseToastProvider>
    </OverlayProvider>
  );
}
