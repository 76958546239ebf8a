import { RecordStore } from '@roadtill/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { RecordView } from './view/RecordView.js';

/** Returns the part of the state that belongs to a user, as it is while nobody is signed in. */
export function buildEmptyUserState(isOnline) {
  const { reader, syncedReader } = new RecordView(new RecordStore());
  return {
    view: reader,
    syncedRecords: syncedReader,
    queueItems: [],
    /** The server's timestamp of the last stored pull. */
    pulledAt: undefined,
    sync: {
      isOnline,
      isSyncing: false,
      pendingCount: 0,
      failedCount: 0,
      lastSyncAt: null,
      nextRetryAt: null,
      error: null,
    },
  };
}

export function buildSessionState(fields) {
  return { userId: null, signedOutReason: null, waitingQueues: [], progress: 0, error: null, ...fields };
}

/** Creates the zustand store in which the client publishes its state. */
export function createClientStore({ defaultServerUrl, network }) {
  return createStore(() => ({
    session: buildSessionState({ status: 'starting', serverUrl: defaultServerUrl }),
    ...buildEmptyUserState(network.isOnline()),
  }));
}

/** Returns `slice` with `fields`, or `slice` itself when they change nothing, so that subscribers do not re-render. */
export function mergeSlice(slice, fields) {
  const merged = { ...slice, ...fields };
  return shallow(slice, merged) ? slice : merged;
}
