import { randomUUID } from 'node:crypto';
import { OperationContext } from '@roadtill/core';
import { writeCompanyRecords } from '../records/writeCompanyRecords.js';

/**
 * Commits the changes that the synchronous `write(context)` makes as `user`, and returns its result. The company's lock
 * serializes these writes across servers, so parallel guesses are counted one by one.
 */
export function writeOtpRecords(dependencies, user, write) {
  return writeCompanyRecords(dependencies, user.companyId, ({ records, timestamp, run }) => {
    const environment = { records, timestamp, actorId: user.id, isServer: true, createId: randomUUID };
    // Expiry uses `context.occurredAt`, because `timestamp` stays ahead of a server clock that was set back.
    const createdAt = dependencies.clock.now().toISOString();
    return run(() => write(new OperationContext({ createdAt }, environment)));
  });
}

export function omitCodeHash({ codeHash, ...publicRequest }) {
  return publicRequest;
}
