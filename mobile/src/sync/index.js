export { getCustomerHistory, isInCachedHistory } from './cache/history.js';
export { createClient } from './createClient.js';
export { ApiError, NetworkError, SignedOutError, StorageFullError, UnreadableQueueError } from './errors.js';
