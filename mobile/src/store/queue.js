import { getOperationDefinition } from '@roadtill/core';
import { useShallow } from 'zustand/react/shallow';
import { useClientState } from './client.js';

const statesByQueueItems = new WeakMap();

// Every row of a list asks for its state, so the queue is indexed once per change.
function getStatesByRecord(queueItems) {
  if (!statesByQueueItems.has(queueItems)) {
    const states = new Map();
    for (const { collection, id, state, operations } of queueItems) {
      if (id) states.set(`${collection}/${id}`, state);
      for (const { type, payload } of operations) {
        if (payload.id) states.set(`${getOperationDefinition(type)?.collection}/${payload.id}`, state);
      }
    }
    statesByQueueItems.set(queueItems, states);
  }
  return statesByQueueItems.get(queueItems);
}

export function useSyncStatus() {
  return useClientState(({ sync }) => sync);
}

/** Returns the queue with one item per document. */
export function useQueue() {
  return useClientState(({ queueItems }) => queueItems);
}

/** Returns "synced", "pending" or "failed". */
export function useDocumentSyncState(collection, id) {
  return useClientState(({ queueItems }) => getStatesByRecord(queueItems).get(`${collection}/${id}`) ?? 'synced');
}

/** Returns `{ id, type, payload, createdAt, error? }` for an editor that fixes the operation, or undefined. */
export function useQueuedOperation(operationId) {
  const selectOperation = useShallow(({ queueItems }) => {
    for (const item of operationId ? queueItems : []) {
      const operation = item.operations.find(({ id }) => id === operationId);
      if (operation) return { ...operation, error: item.error };
    }
    return undefined;
  });
  return useClientState(selectOperation);
}
