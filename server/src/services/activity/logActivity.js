import { randomUUID } from 'node:crypto';
import { logOperation } from '@roadtill/core';

/** Adds a change that no device queues to the operation log. `payload` must not hold a password or a code. */
export function logActivity({ records, timestamp }, actor, type, payload) {
  const operation = { id: randomUUID(), type, payload, createdAt: timestamp };
  logOperation(records, operation, { flags: [] }, { actorId: actor.id, deviceId: null, timestamp });
}
