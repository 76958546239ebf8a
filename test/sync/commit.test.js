import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { BEHAVIORS } from '../support/MemoryServer.js';
import { SyncFixture } from '../support/SyncFixture.js';

async function startOffline(context) {
  const fixture = await SyncFixture.start(context);
  fixture.goOffline();
  return fixture;
}

describe('a commit', () => {
  it('shows an offline sale with its invoice, stock and balance', async (context) => {
    const fixture = await startOffline(context);
    await fixture.client.commit(fixture.buildSale(5));
    assert.deepEqual(
      [fixture.view.list('invoices')[0].total, fixture.visibleStock, fixture.visibleBalance],
      [45, 15, 45],
    );
  });

  it('counts documents and not operations as pending', async (context) => {
    const fixture = await startOffline(context);
    await fixture.client.commit(fixture.buildSale(5));
    await fixture.client.commit(fixture.buildPayment(20));
    await fixture.client.commit([{ type: 'notification.read', payload: { ids: [randomUUID()] } }]);
    assert.equal(fixture.state.sync.pendingCount, 2);
  });

  it('stores none of its operations when a rule refuses one', async (context) => {
    const fixture = await startOffline(context);
    const requests = [...fixture.buildPayment(20), ...fixture.buildSale(21)];
    await assert.rejects(fixture.client.commit(requests), { code: 'insufficient_stock' });
    assert.deepEqual([fixture.state.sync.pendingCount, fixture.visibleBalance], [0, 0]);
  });

  it('saves once when it is submitted twice at the same time', async (context) => {
    const fixture = await startOffline(context);
    const sale = fixture.buildSale(5);
    await Promise.allSettled([fixture.client.commit(sale), fixture.client.commit(sale)]);
    assert.equal(fixture.state.queueItems[0].operations.length, 2);
  });

  it('writes one storage key', async (context) => {
    const fixture = await startOffline(context);
    fixture.app.onWrite = context.mock.fn();
    await fixture.client.commit(fixture.buildSale(5));
    assert.equal(fixture.app.onWrite.mock.callCount(), 1);
  });

  it('is not dated before the data it was made from', async (context) => {
    const fixture = await startOffline(context);
    fixture.device.clockOffsetMs = -86_400_000;
    await fixture.client.commit(fixture.buildPayment(20));
    assert.equal(fixture.state.queueItems[0].operation.createdAt, fixture.company.timestamp);
  });

  it('is dated after the previous one, also on a slow clock', async (context) => {
    const fixture = await startOffline(context);
    fixture.device.clockOffsetMs = -86_400_000;
    const [first] = await fixture.client.commit(fixture.buildPayment(1));
    const [second] = await fixture.client.commit(fixture.buildPayment(2));
    assert.ok(second.operation.createdAt > first.operation.createdAt);
  });

  it('is not dated by a clock that was far ahead and has been corrected', async (context) => {
    const fixture = await startOffline(context);
    fixture.device.clockOffsetMs = 86_400_000;
    await fixture.client.commit(fixture.buildPayment(1));
    fixture.device.clockOffsetMs = 0;
    const [{ operation }] = await fixture.client.commit(fixture.buildPayment(2));
    assert.equal(operation.createdAt, fixture.company.timestamp);
  });

  it('leaves the readers of untouched collections as they are', async (context) => {
    const fixture = await startOffline(context);
    const getReaders = () => ['products', 'payments'].map(fixture.view.getCollectionReader);
    const [productsBefore, paymentsBefore] = getReaders();
    await fixture.client.commit(fixture.buildPayment(20));
    const [productsAfter, paymentsAfter] = getReaders();
    assert.equal(productsAfter, productsBefore);
    assert.notEqual(paymentsAfter, paymentsBefore);
  });

  it('can be previewed without being stored', async (context) => {
    const fixture = await startOffline(context);
    const { records } = fixture.client.preview(fixture.buildSale(5));
    assert.deepEqual([records.list('invoices').length, fixture.view.list('invoices').length], [1, 0]);
  });
});

describe('TMP numbers', () => {
  it('are shared by an order and its invoice', async (context) => {
    const fixture = await startOffline(context);
    const [order, invoice] = await fixture.client.commit(fixture.buildSale(1));
    assert.match(order.number, /^TMP-[0-9A-Z]{5}-001$/);
    assert.equal(invoice.number, order.number);
  });

  it('are replaced by final numbers, and stay on the record', async (context) => {
    const fixture = await SyncFixture.start(context);
    const [{ number: expectedTmpNumber }] = await fixture.commitAndSync(fixture.buildSale(1));
    const [{ number, tmpNumber }] = fixture.view.list('invoices');
    assert.deepEqual([number, tmpNumber, fixture.state.sync.pendingCount], ['INV-000001', expectedTmpNumber, 0]);
  });

  it('continue after a sync and a restart, with no gap for a refused commit', async (context) => {
    const fixture = await SyncFixture.start(context);
    await fixture.commitAndSync(fixture.buildPayment(1));
    await assert.rejects(fixture.client.commit(fixture.buildSale(21)));
    await fixture.restart();
    const [{ number }] = await fixture.client.commit(fixture.buildPayment(1));
    assert.match(number, /-002$/);
  });

  it('differ between two users of one device', async (context) => {
    const fixture = await SyncFixture.start(context);
    const [first] = await fixture.commitAndSync(fixture.buildPayment(1));
    await fixture.client.signOut();
    await fixture.signIn(fixture.company.otherRepId);
    const [second] = await fixture.client.commit(fixture.buildPayment(1));
    assert.notEqual(second.number, first.number);
  });
});

describe('withdrawing a queued invoice', () => {
  async function startWithSale(context) {
    const fixture = await startOffline(context);
    const [confirm, invoice] = fixture.buildSale(5);
    await fixture.client.commit([confirm, invoice]);
    const getWithdrawal = () => fixture.client.getWithdrawableInvoice(confirm.payload.id);
    return { fixture, order: confirm.payload, invoiceId: invoice.payload.id, getWithdrawal };
  }

  it('lets an edit post one invoice under the same TMP number', async (context) => {
    const { fixture, order, getWithdrawal } = await startWithSale(context);
    const { operation } = getWithdrawal();
    await fixture.client.commit(fixture.buildSale(7, { id: order.id }), { withdraw: [operation.id] });
    await fixture.goOnline();
    const invoices = fixture.listServerRecords('invoices').map(({ total, tmpNumber }) => [total, tmpNumber]);
    assert.deepEqual(invoices, [[63, operation.payload.tmpNumber]]);
  });

  it('switches a sale to deliver later', async (context) => {
    const { fixture, order, getWithdrawal } = await startWithSale(context);
    await fixture.client.commit([], { withdraw: [getWithdrawal().operation.id] });
    assert.deepEqual([fixture.view.get('orders', order.id).state, fixture.visibleBalance], ['confirmed', 0]);
  });

  it('is refused once the invoice was shared, also after a restart', async (context) => {
    const { fixture, invoiceId, getWithdrawal } = await startWithSale(context);
    const withdraw = [getWithdrawal().operation.id];
    await fixture.client.markShared('invoices', invoiceId);
    await fixture.restart();
    await assert.rejects(fixture.client.commit([], { withdraw }), /shared or printed/);
  });

  it('is refused once the invoice was paid against', async (context) => {
    const { fixture, getWithdrawal } = await startWithSale(context);
    await fixture.client.commit(fixture.buildPayment(10));
    assert.match(getWithdrawal().reason, /payment/);
  });

  it('is refused once goods were returned', async (context) => {
    const { fixture, order, invoiceId, getWithdrawal } = await startWithSale(context);
    const payload = fixture.company.buildReturn(invoiceId, [{ orderLineId: order.lines[0].id, qty: 1 }]);
    await fixture.client.commit([{ type: 'return.record', payload }]);
    assert.match(getWithdrawal().reason, /returned/);
  });

  it('is refused once a request may have carried it', async (context) => {
    const { fixture, getWithdrawal } = await startWithSale(context);
    fixture.server.behavior = BEHAVIORS.offline;
    await fixture.goOnline();
    assert.match(getWithdrawal().reason, /sent to the office/);
  });

  it('marks the number of a withdrawn delivery', async (context) => {
    const fixture = await startOffline(context);
    const [confirm, invoice] = fixture.buildSale(5);
    await fixture.client.commit([confirm]);
    await fixture.client.commit([confirm, invoice]);
    const { operation } = fixture.client.getWithdrawableInvoice(confirm.payload.id);
    await fixture.client.commit([], { withdraw: [operation.id] });
    const issued = fixture.client
      .listIssuedNumbers()
      .map(({ collection, isWithdrawn }) => `${collection} ${isWithdrawn}`);
    assert.deepEqual(issued, ['orders false', 'invoices true']);
  });
});
