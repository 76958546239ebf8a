import { CLOSED_CASE_RETENTION_DAYS, COLLECTIONS, compareStrings } from '@roadtill/core';
import { subtractDays } from '../time.js';
import { ChangeSet, HISTORY_TIER, WORKING_TIER } from './ChangeSet.js';
import {
  countHistoryDocuments,
  HISTORIES,
  HISTORY_DAYS,
  HISTORY_DOCUMENT_BUDGET,
  HISTORY_INDEXES,
  listRouteCustomerIds,
} from './history.js';

/** Any other collection grows with time. Its records are kept while they are open or recent. */
const PERMANENT_COLLECTIONS = new Set([
  'companies',
  'users',
  'warehouses',
  'journals',
  'customers',
  'products',
  'listedGroups',
  'promotions',
  'stockLevels',
]);
const OPEN_STATES = new Set(['draft', 'confirmed', 'open', 'in_progress', 'submitted']);
const HISTORY_COLLECTIONS = new Set(HISTORY_INDEXES.map(({ collection }) => collection));
const RECENT_DAYS = 14;
// Every device pulls the whole company's trade, so other people's documents age sooner.
const RECENT_DAYS_OF_OTHERS = 2;

/** Tells whether the cache keeps `record` however old it is. */
export function isAlwaysCached(collection, record) {
  return (
    PERMANENT_COLLECTIONS.has(collection) ||
    OPEN_STATES.has(record.state ?? record.status) ||
    record.residual > 0 ||
    record.unallocated > 0 ||
    record.readAt === null ||
    record.isLatest === true
  );
}

function getRecentDayCount(collection, record, userId) {
  if (collection === 'cases') return CLOSED_CASE_RETENTION_DAYS;
  const isOthersDocument = HISTORY_COLLECTIONS.has(collection) && (record.repId ?? record.userId) !== userId;
  return isOthersDocument ? RECENT_DAYS_OF_OTHERS : RECENT_DAYS;
}

/** An order and its invoice are only useful together. */
function getCounterpart(records, collection, record) {
  if (collection === 'orders') return { collection: 'invoices', record: records.get('invoices', record.invoiceId) };
  if (collection === 'invoices') return { collection: 'orders', record: records.get('orders', record.orderId) };
  return {};
}

/** Returns the customers whose history goes because the budget is exceeded, the least recently opened first. */
function findEvictedCustomerIds(records, routeCustomerIds) {
  const evictedIds = new Set();
  let excessCount = countHistoryDocuments(records) - HISTORY_DOCUMENT_BUDGET;
  const histories = records.list(HISTORIES).filter(({ id }) => !routeCustomerIds.has(id));
  for (const { id } of histories.sort((left, right) => compareStrings(left.openedAt ?? '', right.openedAt ?? ''))) {
    if (excessCount <= 0) break;
    const documentCount = HISTORY_INDEXES.flatMap((index) => records.find(index, id)).length;
    // Going below the budget would start the background download again.
    if (documentCount === 0 || documentCount > excessCount) continue;
    evictedIds.add(id);
    excessCount -= documentCount;
  }
  return evictedIds;
}

/** Moves each history's start forward, or evicts it. Returns a Map from customer id to the new `from`. */
function pruneHistories(changeSet, { records, userId, now }) {
  const evictedIds = findEvictedCustomerIds(records, new Set(listRouteCustomerIds(records, userId, now)));
  // The extra day covers a company whose date is behind UTC.
  const earliestDate = subtractDays(now, HISTORY_DAYS + 1).slice(0, 10);
  const fromByCustomer = new Map();
  for (const history of records.list(HISTORIES)) {
    if (evictedIds.has(history.id)) {
      changeSet.remove(HISTORIES, history.id);
      continue;
    }
    const from = history.from < earliestDate ? earliestDate : history.from;
    if (from !== history.from) changeSet.put(HISTORIES, { ...history, from }, HISTORY_TIER);
    fromByCustomer.set(history.id, from);
  }
  return fromByCustomer;
}

/**
 * Returns the ChangeSet that bounds the cache: aged records move to the history tier, or are removed.
 * `isPinned(collection, id)` protects the records that the queue changes. `now` is the server's time.
 */
export function planPruning({ records, userId, now, isPinned }) {
  const changeSet = new ChangeSet();
  const fromByCustomer = pruneHistories(changeSet, { records, userId, now });

  function chooseTier({ collection, record }) {
    if (!record) return null;
    const cutoff = subtractDays(now, getRecentDayCount(collection, record, userId));
    const isRecent = record.updatedAt >= cutoff || record.date >= cutoff;
    if (isRecent || isAlwaysCached(collection, record) || isPinned(collection, record.id)) return WORKING_TIER;
    const isInHistory = HISTORY_COLLECTIONS.has(collection) && record.date >= fromByCustomer.get(record.customerId);
    return isInHistory ? HISTORY_TIER : null;
  }

  for (const collection of Object.keys(COLLECTIONS).filter((name) => !PERMANENT_COLLECTIONS.has(name))) {
    for (const record of records.list(collection)) {
      const tiers = [{ collection, record }, getCounterpart(records, collection, record)].map(chooseTier);
      if (tiers.includes(WORKING_TIER)) continue;
      if (!tiers.includes(HISTORY_TIER)) changeSet.remove(collection, record.id);
      else if (records.getChunkOfRecord(collection, record.id).tier !== HISTORY_TIER) {
        changeSet.put(collection, record, HISTORY_TIER);
      }
    }
  }
  return changeSet;
}
