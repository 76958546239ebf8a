import { OPEN_PIN_REQUESTS_BY_CUSTOMER } from '@roadtill/core';
import { useToast } from '../hooks/index.js';
import { useClient, useIndexedRecords, useQueue, useServices } from '../store/index.js';
import { FIX_FAILURE_MESSAGES } from './fixFailures.js';
import { getFreshFix } from './getFreshFix.js';

/** `requestState` is "none", "queued" (still on this device) or "sent". */
export function usePinRequest(customerId) {
  const services = useServices();
  const client = useClient();
  const toast = useToast();
  const isSent = useIndexedRecords(OPEN_PIN_REQUESTS_BY_CUSTOMER, customerId).length > 0;
  const isQueued = useQueue().some(
    (item) => item.operation.type === 'pin.request' && item.customerId === customerId && item.state === 'pending',
  );

  async function requestPin() {
    const { position, failure } = await getFreshFix(services);
    if (failure) toast.showError(FIX_FAILURE_MESSAGES[failure]);
    else await client.commit([{ type: 'pin.request', payload: { customerId, position } }]);
  }

  const unsentState = isQueued ? 'queued' : 'none';
  return { requestState: isSent ? 'sent' : unsentState, requestPin };
}
