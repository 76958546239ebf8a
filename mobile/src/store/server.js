import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { getCustomerHistory } from '../sync/index.js';
import { useClient, useClientState } from './client.js';
import { useSyncedRecords } from './records.js';

/** Runs a GET through TanStack Query. It is repeated whenever a sync brings changes. */
export function useServerQuery(path, params, options) {
  const client = useClient();
  return useQuery({ queryKey: [path, params], queryFn: () => client.api.get(path, params), ...options });
}

/** Returns `{ history: { from, broughtForward } | undefined, isLoading }`, and downloads a missing history. */
export function useCustomerHistory(customerId) {
  const client = useClient();
  const syncedRecords = useSyncedRecords();
  const isOnline = useClientState(({ sync }) => sync.isOnline);
  const history = useMemo(() => getCustomerHistory(syncedRecords, customerId), [syncedRecords, customerId]);
  const needsDownload = !history && isOnline && Boolean(syncedRecords.get('customers', customerId));
  const [attemptedCustomerId, setAttemptedCustomerId] = useState(null);

  useEffect(() => {
    if (!needsDownload) return;
    const finishAttempt = () => setAttemptedCustomerId(customerId);
    client.requestHistory(customerId).then(finishAttempt, finishAttempt);
  }, [client, customerId, needsDownload]);

  return { history, isLoading: needsDownload && attemptedCustomerId !== customerId };
}

/** Returns the signature as a data URI, or undefined while it is not available. */
export function useSignatureImage(signatureUrl) {
  const client = useClient();
  const { data } = useQuery({
    queryKey: ['signatureImage', signatureUrl],
    queryFn: () => client.loadSignatureImage(signatureUrl),
    enabled: Boolean(signatureUrl),
    // The image at a URL never changes.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
  return data;
}
