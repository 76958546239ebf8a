import assert from 'node:assert/strict';
import { sumMillionths, toMillionths } from '../exactArithmetic.js';

function countPeriods(dayCloses, { id, repId, createdAt }) {
  const ownCloses = dayCloses.filter((dayClose) => dayClose.repId === repId);
  const latestClose = ownCloses.find(({ isLatest }) => isLatest);
  const isInOpenPeriod = !latestClose || createdAt > latestClose.periodEnd;
  const carriedCount = latestClose?.carriedForward.filter((carried) => carried.id === id).length ?? 0;
  return ownCloses.filter(({ documentIds }) => documentIds.includes(id)).length + carriedCount + Number(isInOpenPeriod);
}

/** Checks that each document counts in exactly one day close, past or coming, and that each expects the right cash. */
export function checkDayCloses({ dayCloses, invoices, creditNotes, payments, journals }) {
  for (const document of [...invoices, ...creditNotes, ...payments].filter(({ isOpening }) => !isOpening)) {
    assert.equal(
      countPeriods(dayCloses, document),
      1,
      `${document.number} (${document.id}) is not in exactly one day close`,
    );
  }
  const cashJournalIds = journals.filter(({ kind }) => kind === 'cash').map(({ id }) => id);
  const cashPayments = payments.filter(
    ({ state, journalId }) => state === 'posted' && cashJournalIds.includes(journalId),
  );
  for (const { number, expectedCash, documentIds } of dayCloses.filter(({ state }) => state === 'submitted')) {
    const takenCash = sumMillionths(
      cashPayments.filter(({ id }) => documentIds.includes(id)),
      ({ amount }) => amount,
    );
    assert.equal(toMillionths(expectedCash), takenCash, `The expectedCash of ${number} is not its cash payments`);
  }
}
