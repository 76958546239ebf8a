import { getOperationDefinition } from './registry.js';

const toKey = (collection, id) => `${collection}/${id}`;

/**
 * Decides which operations an earlier failure holds up. Report each operation's outcome in queue order.
 *
 * A dependency is unmet when the last operation that wrote it failed, and either the record does not exist or the
 * dependency has `needsLatest` (an invoice must not be made from an order whose edit was refused).
 */
export class DependencyTracker {
  failedKeys = new Set();

  markFailed({ type, payload, payloadIds }) {
    const collection = getOperationDefinition(type)?.collection;
    if (collection) this.failedKeys.add(toKey(collection, (payload ?? payloadIds).id));
  }

  markApplied({ type, payload }) {
    if (this.failedKeys.size > 0) this.failedKeys.delete(toKey(getOperationDefinition(type).collection, payload.id));
  }

  /** Returns the first unmet `{ collection, id }` of `operation`, or undefined. */
  findUnmetDependency({ type, payload }, records) {
    if (this.failedKeys.size === 0) return undefined;
    const dependencies = getOperationDefinition(type).getDependencies?.(payload) ?? [];
    return dependencies.find(
      ({ collection, id, needsLatest }) =>
        this.failedKeys.has(toKey(collection, id)) && (needsLatest || !records.get(collection, id)),
    );
  }
}
