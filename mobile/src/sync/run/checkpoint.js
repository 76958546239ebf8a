import { getLatestTime } from '../time.js';

/** Tells whether the cache can be brought up to date by a delta. After a server restore it cannot. */
export function isCacheCurrent({ cache, queue }) {
  return cache.isUsable && cache.epoch === queue.epoch;
}

/** Returns the newest timestamp that the server has given this replica. A restored server does not know it. */
export function getCheckpoint({ cache, queue }) {
  return getLatestTime(queue.checkpoint, cache.epoch === queue.epoch ? cache.timestamp : null);
}
