import { buildStatement } from '@roadtill/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isNetworkError } from '../../components/index.js';
import { useClient, useCustomerHistory, useSyncedRecords, useSyncStatus } from '../../store/index.js';

// With a weak signal, the device's own statement is better than a long wait.
const SERVER_TIMEOUT_MS = 8000;

/**
 * Returns `{ statement, isFromDevice, historyFrom, error, refetch }`. The statement is the server's, or, when that
 * cannot be reached, one built from synced records. The device builds none for dates before `historyFrom`.
 */
export function useStatement({ customerId, from, to }, isEnabled) {
  const client = useClient();
  const { isOnline } = useSyncStatus();
  const syncedRecords = useSyncedRecords();
  const historyFrom = useCustomerHistory(customerId).history?.from;
  const canAskServer = isOnline && Boolean(syncedRecords.get('customers', customerId));
  const { data, error, refetch } = useQuery({
    queryKey: ['statement', customerId, from, to],
    queryFn: () => client.api.get('/statements', { customerId, from, to }, { timeoutMs: SERVER_TIMEOUT_MS }),
    enabled: isEnabled && canAskServer,
    // A reply kept from earlier could be shared before its refetch ends.
    gcTime: 0,
  });

  const isFromDevice = !canAskServer || isNetworkError(error) || error?.status >= 500;
  const canBuild = isEnabled && isFromDevice && Boolean(historyFrom) && from >= historyFrom;
  const deviceStatement = useMemo(
    () => (canBuild ? buildStatement(syncedRecords, { customerId, from, to, historyFrom }) : undefined),
    [canBuild, syncedRecords, customerId, from, to, historyFrom],
  );

  if (isFromDevice) return { statement: deviceStatement, isFromDevice, historyFrom, refetch };
  return { statement: error ? undefined : data, isFromDevice, error, refetch };
}
