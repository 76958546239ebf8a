import { OPEN_PIN_REQUESTS_BY_CUSTOMER } from '@roadtill/core';
import { useClient, useIndexedRecords, useQueue } from '../store/index.js';
import { useLocate } from './usePosition.js';

/** `requestState` is "none", "queued" (still on this device) or "sent". */
export function usePinRequest(customerId) {
  const client = useClient();
  const locate = useLocate();
  const isSent = useIndexedRecords(OPEN_PIN_REQUESTS_BY_CUSTOMER, customerId).length > 0;
  const isQueued = useQueue().some(
    (item) => item.operation.type === 'pin.request' && item.customerId === customerId && item.state === 'pending',
  );

  async function requestPin() {
    const position = await locate();
    if (position) await client.commit([{ type: 'pin.request', payload: { customerId, position } }]);
  }

  const unsentState = isQueued ? 'queued' : 'none';
  return { requestState: isSent ? 'sent' : unsentState, requestPin };
}
