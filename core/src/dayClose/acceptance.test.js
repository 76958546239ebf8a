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

const listNumberStates = (close) => company.getClose(close).issuedNumbers.map(({ state }) => state);
const getVanQty = () => company.getStockLevel(company.productId).qty;

const listNotificationTitles = (userId) =>
  company.records
    .list('notifications')
    .filter((notification) => notification.userId === userId)
    .map(({ title }) => title);

const writeOffFirstNumber = ({ payload }, reason) =>
  company.submit(company.managerId, 'dayClose.writeOff', { id: payload.id, issuedNumber: 'TMP-A-1', reason });

test('each TMP number is arrived, failed, withdrawn or missing', () => {
  company.sync(phone.makeSale(1), phone.makePayment(5, { journalId: company.otherJournalId }));
  phone.issueNumber('invoices');
  phone.issuedNumbers.at(-1).isWithdrawn = true;
  phone.makePayment(5);
  assert.deepEqual(listNumberStates(company.syncClose()), ['arrived', 'failed', 'withdrawn', 'missing']);
});

test('a payment that the device calls withdrawn is missing', () => {
  phone.makePayment(5);
  phone.issuedNumbers[0].isWithdrawn = true;
  assert.deepEqual(listNumberStates(company.syncClose()), ['missing']);
});

test('a missing payment becomes failed when it is refused, and arrived when it is posted anyway', () => {
  const payment = phone.makePayment(5, { journalId: company.otherJournalId });
  const close = company.syncClose();
  company.sync(payment);
  assert.deepEqual(listNumberStates(close), ['failed']);
  company.postFailedDocuments();
  assert.deepEqual(listNumberStates(close), ['arrived']);
});

test('writing off the missing number with a reason lets the close be accepted', () => {
  phone.makePayment(5);
  const close = company.syncClose();
  assert.equal(writeOffFirstNumber(close, '').error.code, 'invalid');
  writeOffFirstNumber(close, 'Phone was stolen');
  assert.equal(company.acceptClose(close).status, 'applied');
});

test('a number that has arrived cannot be written off', () => {
  company.sync(phone.makePayment(5));
  assert.equal(writeOffFirstNumber(company.syncClose(), 'Phone was stolen').error.code, 'invalid_state');
});

test('a rep cannot accept a close', () => {
  const { id } = company.syncClose().payload;
  assert.equal(company.submit(company.repId, 'dayClose.accept', { id }).error.code, 'forbidden');
});

test('acceptance is refused when the expected cash is no longer what the Manager saw', () => {
  const payment = company.tablet.makePayment(25);
  const close = company.syncClose();
  company.sync(payment);
  assert.equal(company.acceptClose(close, { expectedCash: 0 }).error.code, 'figures_changed');
});

test('counted cash finer than the currency is refused', () => {
  assert.equal(company.sync(phone.makeClose(1.005))[0].error.code, 'invalid');
});

test('a close sent under two operation ids is made once', () => {
  const close = company.syncClose();
  assert.equal(company.sync({ ...close, id: randomUUID() })[0].number, 'DAY-000001');
  assert.equal(company.records.list('dayCloses').length, 1);
});

test('Managers hear of a close and of its last missing document, and the rep of its acceptance', () => {
  const payment = phone.makePayment(5);
  const close = company.syncClose();
  company.sync(payment);
  company.acceptClose(close);
  assert.match(listNotificationTitles(company.managerId).join('|'), /^rep closed [^|]+\|DAY-000001 can be accepted$/);
  assert.deepEqual(listNotificationTitles(company.repId), ['DAY-000001 was accepted']);
});

test('a van count moves no stock until it is accepted, and then only once', () => {
  const close = company.syncClose(0, { count: company.buildCount(98) });
  assert.equal(getVanQty(), 100);
  company.acceptClose(close);
  assert.equal(company.acceptClose(close).error.code, 'invalid_state');
  assert.equal(getVanQty(), 98);
});

test('accepting a van count keeps the sales made since it deducted', () => {
  const close = company.syncClose(0, { count: company.buildCount(98) });
  company.advanceDay();
  company.sync(phone.makeSale(10));
  company.acceptClose(close);
  assert.equal(getVanQty(), 88);
});

test('a clock that runs ahead keeps a sale made after the van count deducted', () => {
  const close = phone.makeClose(0, { count: company.buildCount(100) });
  const operations = [close, ...phone.makeSale(10)];
  company.sync(operations.map((operation) => ({ ...operation, createdAt: '2030-01-01T00:00:00Z' })));
  company.acceptClose(close);
  assert.equal(getVanQty(), 90);
});

test('a sale that syncs after the close changes what its van count expects', () => {
  const sale = company.tablet.makeSale(5);
  const close = company.syncClose(0, { count: company.buildCount(95) });
  company.sync(sale);
  assert.equal(company.getClose(close).countLines[0].expectedQty, 95);
});

test('an earlier sale that syncs after acceptance leaves the counted level', () => {
  const sale = company.tablet.makeSale(5);
  company.acceptClose(company.syncClose(0, { count: company.buildCount(95) }));
  company.sync(sale);
  assert.equal(getVanQty(), 95);
});

test('a count of a warehouse that is not the rep’s is refused', () => {
  company.submit(company.adminId, 'user.update', { id: company.repId, warehouseIds: [] });
  const [result] = company.sync(phone.makeClose(0, { count: company.buildCount(95) }));
  assert.equal(result.error.code, 'warehouse_not_assigned');
});
