import { getEntryDefinition, getEntryId } from '../queue/entries.js';

/** Returns the last change to the company, the user, or a record that `entry` needs. */
function getLatestChangeAt(entry, { cache: { records }, userId }) {
  const { payload } = entry.operation;
  const { collection, getDependencies } = getEntryDefinition(entry);
  const references = [{ collection, id: payload.id }, ...(getDependencies?.(payload) ?? [])];
  const neededRecords = references.map((reference) => records.get(reference.collection, reference.id));
  return [...records.list('companies'), records.get('users', userId), ...neededRecords]
    .flatMap((record) => record?.updatedAt ?? [])
    .sort()
    .at(-1);
}

/**
 * After a server restore, an operation can fail only because another device has not yet resent what it needs. This
 * queues such a failure again after each change to those records. Resolves with whether it queued any.
 */
export function retryRestoreFailures(replica) {
  return replica.transact(async () => {
    const retries = replica.queue
      .listEntries()
      .filter(({ status, predatesRestore }) => status === 'failed' && predatesRestore)
      .map((entry) => ({ entry, changeAt: getLatestChangeAt(entry, replica) }))
      .filter(({ entry, changeAt }) => changeAt !== entry.retriedForChangeAt);
    for (const { entry, changeAt } of retries) {
      const fields = { status: 'pending', retriedForChangeAt: changeAt };
      await replica.appendEvent({ type: 'update', ids: [getEntryId(entry)], fields });
    }
    return retries.length > 0;
  });
}
