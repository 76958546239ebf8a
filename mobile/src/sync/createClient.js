import { createApi } from './api/createApi.js';
import { getCustomerHistory } from './cache/history.js';
import { createClientStore } from './clientState.js';
import { planCommit, replayBefore } from './commit/planCommit.js';
import {
  commitOperations,
  commitSignature,
  discardItem,
  markInvoiceShared,
  planDiscard,
  retryItems,
} from './commit/queueCommands.js';
import { findWithdrawableInvoice } from './commit/withdrawal.js';
import { SessionController } from './session/SessionController.js';

/** Creates the app's one interface to its data and its server. Its state is in the zustand store `client.store`. */
export function createClient(services) {
  const store = createClientStore(services);
  const controller = new SessionController(services, store);
  const getEngine = () => controller.getEngine();
  const getReplica = () => getEngine().replica;

  async function changeQueue(command, ...commandArguments) {
    const engine = getEngine();
    const result = await command(engine.replica, ...commandArguments);
    engine.requestSync();
    return result;
  }

  /** Resolves after a sync run that downloads the customer's history if the device can reach the server. */
  async function requestHistory(customerId) {
    const engine = getEngine();
    engine.synchronizer.history.openedCustomerIds.add(customerId);
    await engine.requestSync();
  }

  /** Resolves with the document and its related records, by collection. Later commits may refer to them. */
  async function fetchDocument(collection, id) {
    const { replica, synchronizer } = getEngine();
    const { changes } = await synchronizer.api.get(`/records/${collection}/${encodeURIComponent(id)}`);
    for (const [name, records] of Object.entries(changes)) {
      for (const record of records) replica.fetchedRecords.put(name, record);
    }
    return changes;
  }

  function getServerTime() {
    const clockOffsetMs = controller.engine?.synchronizer.clockOffsetMs ?? 0;
    return new Date(services.clock.now().getTime() + clockOffsetMs).toISOString();
  }

  return {
    store,
    start: () => controller.start(),
    stop: () => controller.stop(),
    reload: () => controller.reload(),
    signIn: (credentials) => controller.signIn(credentials),
    signOut: () => controller.signOut(),
    setServerUrl: (address) => controller.setServerUrl(address),
    syncNow: async () => controller.engine?.requestSync(),
    getServerTime,

    commit: (requests, options) => changeQueue(commitOperations, requests, options),
    preview(requests, options) {
      const { outcomes, records } = planCommit(getReplica(), requests, options);
      return { outcomes, records };
    },
    getRecordsBefore: (operationId) => replayBefore(getReplica(), operationId),
    retry: (...queueItems) => changeQueue(retryItems, queueItems),
    discard: (queueItem) => changeQueue(discardItem, queueItem),
    canDiscard: (queueItem) => planDiscard(getReplica(), queueItem) !== null,
    markShared: async (_collection, id) => markInvoiceShared(getReplica(), id),
    getWithdrawableInvoice: (orderId) => findWithdrawableInvoice(getReplica(), orderId),
    listIssuedNumbers: () => [...getReplica().queue.issuedByNumber.values()],

    saveSignature: (base64Png) => changeQueue(commitSignature, base64Png),
    loadSignatureImage: async (url) => getEngine().synchronizer.signatures.loadDataUri(url),

    getSyncedRecords: () => store.getState().syncedRecords,
    getCustomerHistory: (customerId) => getCustomerHistory(getReplica().cache.records, customerId),
    requestHistory,
    fetchDocument,

    drafts: {
      load: async (key) => getReplica().drafts.load(key),
      save: async (key, value) => getReplica().drafts.save(key, value),
      remove: async (key) => getReplica().drafts.remove(key),
    },
    api: {
      ...createApi(async (request) => getEngine().session.send(request)),
      postAnonymously: (path, body) => controller.postAnonymously(path, body),
    },
  };
}
