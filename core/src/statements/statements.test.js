import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { TestCompany } from '../../test/TestCompany.js';
import { addDaysToDate, buildStatement, computeAgeing, createAgeingClassifier, findOpenInvoices } from '../index.js';

const EMPTY_AGEING = { notDue: 0, days1To30: 0, days31To60: 0, days61To90: 0, over90: 0, credit: 0 };

/** One customer's account, with documents posted on chosen dates. */
class Account {
  company = new TestCompany();

  constructor(termsDays = 0) {
    this.company.customerId = this.company.addCustomer({ termsDays });
  }

  setDate(date) {
    if (!this.company.timestamp.startsWith(date)) this.company.time = Date.parse(`${date}T09:00:00Z`);
  }

  post(date, type, payload) {
    this.setDate(date);
    assert.equal(this.company.submit(this.company.managerId, type, payload).error, undefined);
    return payload.id;
  }

  /** Sells `total` units priced 1, so that any whole amount can be returned. */
  sell(date, total) {
    const { company } = this;
    this.setDate(date);
    return company.sell(company.buildOrder([company.buildLine(company.addProduct({ price: 1 }), total)]));
  }

  pay(date, amount) {
    return this.post(date, 'payment.record', this.company.buildPayment(amount));
  }

  returnGoods(date, invoiceId, qty) {
    const { records } = this.company;
    const [line] = records.get('orders', records.get('invoices', invoiceId).orderId).lines;
    return this.post(date, 'return.record', this.company.buildReturn(invoiceId, [{ orderLineId: line.id, qty }]));
  }

  reverse(date, paymentId, id = randomUUID()) {
    return this.post(date, 'payment.reverse', { id, paymentId, reason: 'Cheque bounced' });
  }

  getStatement(from, to, historyFrom = from) {
    return buildStatement(this.company.records, { customerId: this.company.customerId, from, to, historyFrom });
  }
}

const listFigures = ({ lines }) => lines.map(({ kind, debit, credit, balance }) => [kind, debit, credit, balance]);

test('a statement includes both end dates and carries everything earlier as its opening balance', () => {
  const account = new Account();
  account.sell('2027-01-31', 200);
  account.sell('2027-02-10', 100);
  account.pay('2027-02-28', 50);
  account.returnGoods('2027-03-31', account.sell('2027-03-01', 70), 20);
  account.sell('2027-04-01', 15);

  const statement = account.getStatement('2027-03-01', '2027-03-31');

  assert.equal(statement.openingBalance, 250);
  assert.deepEqual(listFigures(statement), [
    ['invoice', 70, 0, 320],
    ['creditNote', 0, 20, 300],
  ]);
  assert.equal(statement.closingBalance, 300);
  assert.deepEqual(statement.ageing, { ...EMPTY_AGEING, days1To30: 50, days31To60: 250 });
});

test('a reversal sent twice appears once, beside its payment', () => {
  const account = new Account();
  account.sell('2027-03-01', 100);
  account.sell('2027-03-02', 80);
  const paymentId = account.pay('2027-03-03', 130);
  account.reverse('2027-03-04', paymentId, account.reverse('2027-03-04', paymentId));

  const statement = account.getStatement('2027-03-03', '2027-03-04');

  assert.deepEqual(listFigures(statement), [
    ['payment', 0, 130, 50],
    ['paymentReversal', 130, 0, 180],
  ]);
  assert.deepEqual(statement.ageing, { ...EMPTY_AGEING, days1To30: 180 });
});

test('ageing ignores a payment made after the to-date', () => {
  const account = new Account();
  account.sell('2027-01-05', 100);
  account.pay('2027-04-02', 100);
  assert.deepEqual(account.getStatement('2027-03-01', '2027-03-31').ageing, { ...EMPTY_AGEING, days61To90: 100 });
});

test('ageing counts a payment that was reversed after the to-date', () => {
  const account = new Account();
  account.sell('2027-03-05', 100);
  account.reverse('2027-04-02', account.pay('2027-03-06', 130));
  assert.deepEqual(account.getStatement('2027-03-01', '2027-03-31').ageing, { ...EMPTY_AGEING, credit: 30 });
});

test('credit that was later applied to a later invoice is still on account at the to-date', () => {
  const account = new Account();
  account.pay('2027-03-06', 40);
  account.sell('2027-04-01', 100);
  account.post('2027-04-02', 'credit.apply', { customerId: account.company.customerId });
  assert.deepEqual(account.getStatement('2027-03-01', '2027-03-31').ageing, { ...EMPTY_AGEING, credit: 40 });
});

test('ageing is null when the records lack an invoice that was open at the to-date', () => {
  const account = new Account();
  const invoiceId = account.sell('2027-01-05', 100);
  account.pay('2027-04-02', 100);
  account.company.records.remove('invoices', invoiceId);
  const { closingBalance, ageing } = account.getStatement('2027-03-01', '2027-03-31');
  assert.deepEqual({ closingBalance, ageing }, { closingBalance: 100, ageing: null });
});

test('ageing does not need an old invoice that a later reversal reopened and credit settled again', () => {
  const account = new Account();
  const invoiceId = account.sell('2027-01-05', 100);
  const paymentId = account.pay('2027-01-06', 100);
  account.pay('2027-01-07', 100);
  account.reverse('2027-04-02', paymentId);
  account.post('2027-04-02', 'credit.apply', { customerId: account.company.customerId });
  account.company.records.remove('invoices', invoiceId);
  assert.deepEqual(account.getStatement('2027-03-01', '2027-03-31').ageing, { ...EMPTY_AGEING, credit: 100 });
});

test('opening documents count on their own dates', () => {
  const account = new Account();
  const { customerId } = account.company;
  const postOpening = (type, fields) => account.post('2027-04-10', type, { id: randomUUID(), customerId, ...fields });
  postOpening('opening.invoice', { number: 'A-1', date: '2026-06-01', amount: 90 });
  postOpening('opening.credit', { number: 'A-2', date: '2027-03-02', amount: 15.5 });

  const statement = account.getStatement('2027-03-01', '2027-03-31');

  assert.deepEqual(listFigures(statement), [['creditNote', 0, 15.5, 74.5]]);
  assert.deepEqual(statement.ageing, { ...EMPTY_AGEING, over90: 90, credit: 15.5 });
});

test('a range of 366 days is allowed and one of 367 is refused', () => {
  const account = new Account();
  assert.equal(account.getStatement('2027-01-01', '2028-01-01').closingBalance, 0);
  assert.throws(() => account.getStatement('2027-01-01', '2028-01-02'), /at most 366 days/);
});

test('a from-date after the to-date is refused', () => {
  assert.throws(() => new Account().getStatement('2027-03-02', '2027-03-01'), /on or before/);
});

test('a range that starts before the held history is refused', () => {
  assert.throws(() => new Account().getStatement('2027-03-01', '2027-03-31', '2027-03-02'), {
    code: 'history_missing',
  });
});

test('each ageing bucket includes its last day', () => {
  const getBucketKey = createAgeingClassifier('2027-06-30');
  assert.deepEqual(
    [0, 1, 30, 31, 60, 61, 90, 91].map((dayCount) => getBucketKey(addDaysToDate('2027-06-30', -dayCount))),
    ['notDue', 'days1To30', 'days1To30', 'days31To60', 'days31To60', 'days61To90', 'days61To90', 'over90'],
  );
});

function applyRandomStep(account, date, { kind, amount }) {
  const { records } = account.company;
  const pickRecord = (candidates) => candidates[amount % candidates.length];
  const payment = pickRecord(records.list('payments').filter(({ state }) => state === 'posted'));
  const invoice = pickRecord(records.list('invoices').filter(({ residual }) => residual > 0));
  if (kind === 'pay') account.pay(date, amount);
  else if (kind === 'reverse' && payment) account.reverse(date, payment.id);
  else if (kind === 'return' && invoice) account.returnGoods(date, invoice.id, 1);
  else account.sell(date, amount);
}

test('a statement for a past date shows the balance and ageing that the account had on that date', () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('sell', 'pay', 'return', 'reverse'),
    amount: fc.integer({ min: 1, max: 200 }),
    dayCount: fc.integer({ min: 1, max: 40 }),
  });
  const property = fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), (steps) => {
    const account = new Account(14);
    const { company } = account;
    let date = '2027-03-10';
    const snapshots = steps.map((step) => {
      date = addDaysToDate(date, step.dayCount);
      applyRandomStep(account, date, step);
      const { balance, credit } = company.customer;
      const ageing = computeAgeing(findOpenInvoices(company.records, company.customerId), { balance, date });
      return { to: date, closingBalance: balance, ageing: { ...ageing, credit } };
    });
    for (const expected of snapshots) {
      const { to, closingBalance, ageing } = account.getStatement(addDaysToDate(expected.to, -45), expected.to);
      assert.deepEqual({ to, closingBalance, ageing }, expected);
    }
  });
  fc.assert(property, { seed: 31, numRuns: 40 });
});
