import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RecordStore } from '../engine/RecordStore.js';
import { computeTradeTotals, listOverdueAccounts } from './tradeTotals.js';

const date = '2027-03-10';

function computeTotalsOf(collections, repId) {
  const records = new RecordStore();
  for (const [collection, documents] of Object.entries(collections)) {
    documents.forEach((fields, index) => records.put(collection, { id: String(index), date, repId: 'ann', ...fields }));
  }
  return computeTradeTotals(records, { date, repId, currency: 'USD' });
}

test('sales leave out other days and opening invoices', () => {
  const invoices = [{ total: 0.1 }, { total: 0.2 }, { total: 5, date: '2027-03-09' }, { total: 7, isOpening: true }];
  assert.equal(computeTotalsOf({ invoices }).sold, 0.3);
});

test('a rep’s totals leave out other reps', () => {
  assert.equal(computeTotalsOf({ creditNotes: [{ total: 4 }, { total: 6, repId: 'bob' }] }, 'bob').returned, 6);
});

test('a reversed payment was not collected', () => {
  const payments = [
    { amount: 40, state: 'posted' },
    { amount: 9, state: 'reversed' },
  ];
  assert.equal(computeTotalsOf({ payments }).collected, 40);
});

test('free goods count once they are invoiced', () => {
  const lines = [
    { qty: 3, unitPrice: 0.335, foc: true },
    { qty: 1, unitPrice: 9, foc: false },
  ];
  assert.equal(
    computeTotalsOf({ orders: [{ lines }, { lines }], invoices: [{ orderId: '0', total: 9 }] }).freeValue,
    1.01,
  );
});

test('overdue accounts sum the residuals due before today, largest first', () => {
  const invoices = [
    { customerId: 'alba', residual: 5, dueDate: '2027-03-09' },
    { customerId: 'alba', residual: 50, dueDate: date },
    { customerId: 'bay', residual: 4.1, dueDate: '2027-03-01' },
    { customerId: 'bay', residual: 4.2, dueDate: '2027-02-01' },
    { customerId: 'bay', residual: 0, dueDate: '2027-01-01' },
  ];
  assert.deepEqual(listOverdueAccounts(invoices, date), [
    { customerId: 'bay', amount: 8.3, invoiceCount: 2, oldestDueDate: '2027-02-01' },
    { customerId: 'alba', amount: 5, invoiceCount: 1, oldestDueDate: '2027-03-09' },
  ]);
});
