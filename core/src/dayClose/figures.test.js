import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { DayCloseScenario } from '../../test/DayCloseScenario.js';

let company;
let phone;

beforeEach(() => {
  company = new DayCloseScenario();
  phone = company.phone;
});

const listExpectedCash = (...closes) => closes.map((close) => company.getClose(close).expectedCash);

test('a close sums sales, free goods and returns', () => {
  const [confirm, invoice] = phone.makeSale(5, { freeQty: 2 });
  const returnLines = [{ orderLineId: confirm.payload.lines[0].id, qty: 1 }];
  company.sync(
    confirm,
    invoice,
    company.buildOperation('return.record', company.buildReturn(invoice.payload.id, returnLines)),
  );
  const { sold, freeValue, returned } = company.getClose(company.syncClose());
  assert.deepEqual({ sold, freeValue, returned }, { sold: 50, freeValue: 20, returned: 10 });
});

test('takings are summed exactly by journal, and only cash is expected', () => {
  const bankId = company.addJournal('bank');
  company.submit(company.adminId, 'user.update', { id: company.repId, journalIds: [company.journalId, bankId] });
  company.sync(phone.makePayment(0.1), phone.makePayment(70, { journalId: bankId }), phone.makePayment(0.2));
  const { takings, expectedCash } = company.getClose(company.syncClose());
  assert.equal(expectedCash, 0.3);
  assert.deepEqual(takings, [
    { journalId: company.journalId, kind: 'cash', amount: 0.3, paymentCount: 2 },
    { journalId: bankId, kind: 'bank', amount: 70, paymentCount: 1 },
  ]);
});

test('a close leaves out opening balances and other users’ documents', () => {
  const { adminId, customerId } = company;
  company.submit(adminId, 'opening.invoice', {
    id: randomUUID(),
    customerId,
    number: 'OLD-1',
    date: '2027-03-10',
    amount: 80,
  });
  company.sync(phone.makePayment(30));
  company.submit(adminId, 'dayClose.submit', { id: randomUUID(), countedCash: 0 });
  assert.deepEqual(company.records.list('dayCloses')[0].documentIds, []);
});

test('Monday’s cash sales are Monday’s although they and the close sync on Tuesday', () => {
  company.time = Date.parse('2027-03-15T09:00:00Z');
  company.sync(phone.makeSale(10), phone.makePayment(100));
  const unsyncedSales = [...phone.makeSale(4), phone.makePayment(40), ...phone.makeSale(6), phone.makePayment(60)];
  const monday = phone.makeClose(200);
  company.advanceDay();

  company.sync(monday);
  assert.equal(company.acceptClose(monday).error.code, 'documents_missing');
  company.sync(unsyncedSales);
  assert.equal(company.acceptClose(monday).status, 'applied');

  const summaries = [monday, company.syncClose()].map((close) => company.getClose(close));
  assert.deepEqual(
    summaries.map(({ date, sold, expectedCash }) => [date, sold, expectedCash]),
    [
      ['2027-03-15', 200, 200],
      ['2027-03-16', 0, 0],
    ],
  );
});

test('a payment made after the close goes on the next one, even if it syncs first', () => {
  const close = phone.makeClose(0);
  company.sync(company.tablet.makePayment(25));
  company.sync(close);
  assert.deepEqual(listExpectedCash(close, company.syncClose()), [0, 25]);
});

test('a close covers a day on which none was made', () => {
  company.syncClose();
  for (const amount of [10, 20]) {
    company.advanceDay();
    company.sync(phone.makePayment(amount));
  }
  assert.deepEqual(listExpectedCash(company.syncClose()), [30]);
});

test('a second device’s earlier payment joins the submitted close', () => {
  const payment = company.tablet.makePayment(25);
  const close = company.syncClose(25);
  company.sync(payment);
  assert.deepEqual(listExpectedCash(close, company.syncClose()), [25, 0]);
});

test('an older close from a second device counts nothing again', () => {
  company.sync(company.tablet.makePayment(25));
  const olderClose = company.tablet.makeClose(0);
  const newerClose = company.syncClose(25);
  company.sync(olderClose);
  assert.deepEqual(listExpectedCash(newerClose, olderClose, company.syncClose()), [25, 0, 0]);
});

test('a failed payment that is posted before acceptance joins its own close', () => {
  company.sync(phone.makePayment(60, { journalId: company.otherJournalId }));
  const close = company.syncClose(60);
  company.postFailedDocuments();
  assert.deepEqual(listExpectedCash(close, company.syncClose()), [60, 0]);
});

for (const isNextSubmitted of [false, true]) {
  test(`a failed payment posted after acceptance is brought forward to a ${isNextSubmitted ? 'submitted' : 'future'} close`, () => {
    company.sync(phone.makePayment(60, { journalId: company.otherJournalId }));
    const accepted = company.syncClose(60);
    company.acceptClose(accepted);
    const next = phone.makeClose(0);
    if (isNextSubmitted) company.sync(next);
    company.postFailedDocuments();
    company.sync(next);
    assert.deepEqual(listExpectedCash(accepted, next, company.syncClose()), [0, 60, 0]);
    assert.equal(company.getClose(next).broughtForward[0].number, 'PAY-000001');
  });
}

test('a payment reversed before the close is not expected', () => {
  const payment = phone.makePayment(500);
  company.sync(payment, phone.makePayment(50));
  company.reversePayment(payment);
  assert.deepEqual(listExpectedCash(company.syncClose()), [50]);
});

test('a reversal lowers a submitted close, but not an accepted one', () => {
  const payments = [phone.makePayment(500), phone.makePayment(50)];
  company.sync(payments);
  const close = company.syncClose(50);
  company.reversePayment(payments[0]);
  company.acceptClose(close);
  company.reversePayment(payments[1]);
  assert.deepEqual(listExpectedCash(close, company.syncClose()), [50, 0]);
});

test('a clock that runs ahead keeps payments on either side of the close', () => {
  const operations = [phone.makePayment(10), phone.makeClose(10), phone.makePayment(20)];
  company.sync(operations.map((operation) => ({ ...operation, createdAt: '2030-01-01T00:00:00Z' })));
  assert.deepEqual(listExpectedCash(operations[1], company.syncClose()), [10, 20]);
});

test('a clock that was set back keeps a listed payment on the close', () => {
  const earlierTime = company.timestamp;
  company.sync(phone.makePayment(10));
  const close = { ...phone.makeClose(10), createdAt: earlierTime };
  company.sync(close);
  assert.deepEqual(listExpectedCash(close, company.syncClose()), [10, 0]);
});
