import { packJsonArrays } from '../storage/json.js';
import { HISTORY_TIER, WORKING_TIER } from './ChangeSet.js';

const CHUNK_LENGTH = 64_000;

function findObsoleteChunks(records, collection, changes) {
  const obsoleteChunks = new Set();
  const changedTiers = new Set();
  for (const [id, change] of changes) {
    const chunk = records.getChunkOfRecord(collection, id);
    if (chunk) obsoleteChunks.add(chunk);
    if (change) changedTiers.add(change.tier);
  }
  // Merging the undersized chunks keeps many small deltas from leaving many small keys.
  for (const chunk of records.listChunks()) {
    const isUndersized = chunk.length < CHUNK_LENGTH / 2;
    if (isUndersized && chunk.collection === collection && changedTiers.has(chunk.tier)) obsoleteChunks.add(chunk);
  }
  return [...obsoleteChunks];
}

function packCollection(collection, obsoleteChunks, changes) {
  const recordsByTier = { [WORKING_TIER]: [], [HISTORY_TIER]: [] };
  for (const { records, tier } of obsoleteChunks) {
    recordsByTier[tier].push(...records.filter(({ id }) => !changes.has(id)));
  }
  for (const change of changes.values()) {
    if (change) recordsByTier[change.tier].push(change.record);
  }
  return Object.entries(recordsByTier).flatMap(([tier, records]) =>
    packJsonArrays(records, CHUNK_LENGTH).map(({ items, text }) => ({ collection, tier, records: items, text })),
  );
}

/**
 * Works out how to store `changeSet` over the ChunkedRecords `records`. Returns the untouched `keptChunks`, and
 * `newChunks` (`{ collection, tier, records, text }`) that replace the others. Changed records end up side by side,
 * so the records that change often come to share a few chunks.
 */
export function repackChunks(records, changeSet) {
  const obsoleteChunks = new Set();
  const newChunks = [...changeSet.changesByCollection].flatMap(([collection, changes]) => {
    const chunks = findObsoleteChunks(records, collection, changes);
    for (const chunk of chunks) obsoleteChunks.add(chunk);
    return packCollection(collection, chunks, changes);
  });
  return { keptChunks: records.listChunks().filter((chunk) => !obsoleteChunks.has(chunk)), newChunks };
}
