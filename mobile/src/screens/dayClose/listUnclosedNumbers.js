import { MAX_ISSUED_NUMBERS } from '@roadtill/core';

/** Returns the TMP numbers that this device issued after its last close. A refused or discarded close does not count. */
export function listUnclosedNumbers(issuedNumbers, queueItems) {
  const failedIds = new Set(queueItems.filter(({ state }) => state === 'failed').map(({ id }) => id));
  const isStandingClose = ({ collection, id, isWithdrawn }) =>
    collection === 'dayCloses' && !isWithdrawn && !failedIds.has(id);
  const firstIndex = issuedNumbers.map(isStandingClose).lastIndexOf(true) + 1;
  return issuedNumbers.slice(firstIndex).slice(-MAX_ISSUED_NUMBERS);
}
