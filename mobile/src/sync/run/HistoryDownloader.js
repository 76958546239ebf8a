import { assertExpectedReply } from '../api/sendRequest.js';
import { HISTORY_TIER } from '../cache/ChangeSet.js';
import { countHistoryDocuments, HISTORIES, HISTORY_DOCUMENT_BUDGET, listRouteCustomerIds } from '../cache/history.js';

const HISTORY_PATH = '/sync/history';
const HISTORY_TIMEOUT_MS = 60_000;
const CUSTOMERS_PER_REQUEST = 100;

/** Chooses whose history to download next: opened customers, then the user's routes, then others up to the budget. */
export class HistoryDownloader {
  openedCustomerIds = new Set();

  constructor(replica, api) {
    this.replica = replica;
    this.api = api;
  }

  selectCustomerIds(now) {
    const { cache, userId, isStorageLow } = this.replica;
    const { records } = cache;
    const isMissing = (id) => !records.get(HISTORIES, id) && records.get('customers', id);
    const selectMissing = (ids) => [...new Set(ids.filter(isMissing))].slice(0, CUSTOMERS_PER_REQUEST);

    const openedIds = selectMissing([...this.openedCustomerIds]);
    if (openedIds.length > 0 || isStorageLow) return openedIds;
    const routeIds = selectMissing(listRouteCustomerIds(records, userId, now));
    if (routeIds.length > 0 || countHistoryDocuments(records) >= HISTORY_DOCUMENT_BUDGET) return routeIds;
    return selectMissing(records.list('customers').map(({ id }) => id));
  }

  async download(customerIds) {
    const reply = await this.api.post(HISTORY_PATH, { customerIds }, { timeoutMs: HISTORY_TIMEOUT_MS });
    assertExpectedReply(reply?.timestamp && reply.histories?.length > 0, HISTORY_PATH);
    return reply;
  }

  /** Adds a reply to the `changeSet` of a pull that was made after it. Pulled records are never older, so they win. */
  mergeReply(changeSet, { timestamp, histories, changes = {} }) {
    const { records } = this.replica.cache;
    for (const [collection, documents] of Object.entries(changes)) {
      for (const document of documents) {
        const isPulled = changeSet.has(collection, document.id) || records.get(collection, document.id);
        if (!isPulled) changeSet.put(collection, document, HISTORY_TIER);
      }
    }
    for (const { customerId, from } of histories) {
      const openedAt = this.openedCustomerIds.delete(customerId) ? timestamp : null;
      changeSet.put(HISTORIES, { id: customerId, from, openedAt }, HISTORY_TIER);
    }
  }
}
