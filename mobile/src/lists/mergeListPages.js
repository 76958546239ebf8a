import { compareListRecords } from '@roadtill/core';

/**
 * Returns the device's records and the server's as one list in the order of `list`. The device's copy of a record
 * wins, because it has the queued changes.
 *
 * @param {boolean} options.hasMorePages Hides the device's records that sort after the last of `serverRecords`, since
 *   the records between them have not arrived.
 */
export function mergeListPages(list, { deviceRecords, serverRecords, hasMorePages }) {
  const compareRecords = (left, right) => compareListRecords(list, left, right);
  const serverIds = new Set(serverRecords.map(({ id }) => id));
  const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
  for (const record of deviceRecords) {
    const isInLoadedRange = !hasMorePages || compareRecords(record, serverRecords.at(-1)) <= 0;
    if (isInLoadedRange || serverIds.has(record.id)) recordsById.set(record.id, record);
  }
  return [...recordsById.values()].sort(compareRecords);
}
