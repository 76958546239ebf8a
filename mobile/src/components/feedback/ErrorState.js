import { EmptyState } from './EmptyState.js';
import { getErrorMessage, isNetworkError } from './getErrorMessage.js';

export function ErrorState({ error, onRetry }) {
  const action = onRetry && { title: 'Try again', icon: 'refresh', kind: 'secondary', onPress: onRetry };
  if (isNetworkError(error)) {
    const message = 'This comes from the server. Connect, then try again.';
    return <EmptyState icon="cloud-offline" tone="attention" title="No connection" message={message} action={action} />;
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="This didn’t load"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
