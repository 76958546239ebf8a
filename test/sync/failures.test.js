import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { BEHAVIORS } from '../support/MemoryServer.js';
import { SyncFixture } from '../support/SyncFixture.js';

/** Sells 5 from a van that the office takes from the rep before the sale syncs. */
async function startWithFailedSale(context) {
  const fixture = await SyncFixture.start(context);
  await fixture.commitBeforeUserChange(fixture.buildSale(5), { warehouseIds: [] });
  return fixture;
}

async function returnVan(fixture) {
  fixture.updateRep({ warehouseIds: [fixture.company.warehouseId] });
  await fixture.client.syncNow();
}

async function resolveFailure(fixture, type) {
  const { id } = fixture
    .listServerRecords('reviewItems')
    .find(({ kind, state }) => kind === 'failed' && state === 'open');
  fixture.company.submit(fixture.company.managerId, type, { id, reason: 'Entered twice' });
  await fixture.client.syncNow();
}

/** Queues a new customer whose code the office takes, a sale to it, and a sale to and a payment from another. */
async function startWithRefusedCustomer(context) {
  const fixture = await SyncFixture.start(context);
  const customerId = randomUUID();
  fixture.goOffline();
  await fixture.client.commit(fixture.buildCustomer({ id: customerId }));
  await fixture.client.commit(fixture.buildSale(2, { customerId }));
  await fixture.client.commit(fixture.buildSale(3));
  await fixture.client.commit(fixture.buildPayment(10));
  fixture.company.addCustomer({ code: 'N' });
  await fixture.goOnline();
  return { fixture, customerId };
}

const listInvoiceTotals = (fixture) => fixture.listServerRecords('invoices').map(({ total }) => total);

describe('a refused new customer', () => {
  it('holds up its own sale only', async (context) => {
    const { fixture, customerId } = await startWithRefusedCustomer(context);
    const [customer, sale] = fixture.state.queueItems;
    assert.equal(fixture.company.customer.balance, 17);
    assert.deepEqual([customer.state, customer.error.code], ['failed', 'code_taken']);
    assert.deepEqual([sale.state, sale.waitsFor.id], ['pending', customerId]);
  });

  it('stays visible with its sale', async (context) => {
    const { fixture, customerId } = await startWithRefusedCustomer(context);
    assert.equal(fixture.view.get('customers', customerId).balance, 18);
  });

  it('keeps a later sale to it on the phone', async (context) => {
    const { fixture, customerId } = await startWithRefusedCustomer(context);
    fixture.server.requests = [];
    await fixture.commitAndSync(fixture.buildSale(1, { customerId }));
    assert.deepEqual(fixture.server.listRequests('/sync/push'), []);
  });

  it('posts once with its sale when it is fixed', async (context) => {
    const { fixture, customerId } = await startWithRefusedCustomer(context);
    const replace = [fixture.state.queueItems[0].operation.id];
    await fixture.commitAndSync(fixture.buildCustomer({ id: customerId, code: 'N2' }), { replace });
    assert.deepEqual([listInvoiceTotals(fixture), fixture.state.queueItems], [[27, 18], []]);
  });

  it('cannot be discarded while a sale needs it', async (context) => {
    const { fixture } = await startWithRefusedCustomer(context);
    await assert.rejects(fixture.client.discard(fixture.state.queueItems[0]), { code: 'not_discardable' });
  });

  it('can be discarded once a Manager has dismissed that sale', async (context) => {
    const { fixture, customerId } = await startWithRefusedCustomer(context);
    await resolveFailure(fixture, 'review.dismiss');
    await fixture.client.discard(fixture.state.queueItems[0]);
    assert.deepEqual([fixture.state.queueItems, fixture.view.get('customers', customerId)], [[], undefined]);
  });
});

describe('a failed sale', () => {
  it('stays visible after a restart', async (context) => {
    const fixture = await startWithFailedSale(context);
    await fixture.restart();
    assert.deepEqual([fixture.visibleBalance, fixture.state.sync.failedCount], [45, 1]);
  });

  it('cannot be discarded', async (context) => {
    const fixture = await startWithFailedSale(context);
    await assert.rejects(fixture.client.discard(fixture.state.queueItems[0]), { code: 'not_discardable' });
  });

  it('cannot be replaced by another document', async (context) => {
    const fixture = await startWithFailedSale(context);
    const replace = [fixture.state.queueItems[0].operation.id];
    await assert.rejects(fixture.client.commit(fixture.buildPayment(1), { replace }), { code: 'not_discardable' });
  });

  it('does not hold up a payment for its invoice', async (context) => {
    const fixture = await startWithFailedSale(context);
    const allocations = [{ invoiceId: fixture.view.list('invoices')[0].id, amount: 45 }];
    await fixture.commitAndSync(fixture.buildPayment(45, { allocations }));
    assert.deepEqual([fixture.company.customer.credit, fixture.view.list('invoices')[0].state], [45, 'paid']);
  });

  it('is retried with its original seenAt', async (context) => {
    const fixture = await startWithFailedSale(context);
    const [item] = fixture.state.queueItems;
    await returnVan(fixture);
    await fixture.client.retry(item);
    await fixture.client.syncNow();
    assert.equal(fixture.company.records.get('operations', item.operation.id).seenAt, item.operation.seenAt);
    assert.deepEqual(listInvoiceTotals(fixture), [45]);
  });

  it('keeps its invoice id, TMP number and date when it is fixed the next day', async (context) => {
    const fixture = await startWithFailedSale(context);
    const [{ operation }] = fixture.state.queueItems;
    const [{ id, tmpNumber, date }] = fixture.view.list('invoices');
    fixture.company.advanceDays(1);
    await returnVan(fixture);
    await fixture.commitAndSync(fixture.buildSale(4, { id: operation.payload.id }), { replace: [operation.id] });
    const [invoice] = fixture.listServerRecords('invoices');
    assert.deepEqual([invoice.id, invoice.tmpNumber, invoice.date, invoice.total], [id, tmpNumber, date, 36]);
  });

  it('keeps its invoice when only the order is fixed', async (context) => {
    const fixture = await startWithFailedSale(context);
    const [{ operation }] = fixture.state.queueItems;
    await returnVan(fixture);
    await fixture.commitAndSync([operation], { replace: [operation.id] });
    assert.deepEqual(listInvoiceTotals(fixture), [45]);
  });

  it('cannot be fixed while the result of a retry is unknown', async (context) => {
    const fixture = await startWithFailedSale(context);
    const [item] = fixture.state.queueItems;
    fixture.server.behavior = BEHAVIORS.losingReplies;
    await fixture.client.retry(item);
    await fixture.client.syncNow();
    const fix = fixture.client.commit([item.operation], { replace: [item.operation.id] });
    await assert.rejects(fix, { code: 'result_unknown' });
  });

  it('leaves the queue and counts once when a Manager posts it anyway', async (context) => {
    const fixture = await startWithFailedSale(context);
    await resolveFailure(fixture, 'review.post');
    assert.deepEqual([fixture.state.queueItems, fixture.visibleBalance], [[], 45]);
  });

  it('leaves the queue and the view when a Manager dismisses it', async (context) => {
    const fixture = await startWithFailedSale(context);
    await resolveFailure(fixture, 'review.dismiss');
    assert.deepEqual([fixture.state.queueItems, fixture.visibleBalance], [[], 0]);
  });
});

describe('a failed edit', () => {
  async function startWithFailedOrderEdit(context, { isDelivery }) {
    const fixture = await SyncFixture.start(context);
    const [confirm] = fixture.buildSale(5);
    await fixture.commitAndSync([confirm]);
    const requests = fixture.buildSale(7, { id: confirm.payload.id });
    await fixture.commitBeforeUserChange(isDelivery ? requests : [requests[0]], { warehouseIds: [] });
    return fixture;
  }

  it('of a confirmed order can be discarded', async (context) => {
    const fixture = await startWithFailedOrderEdit(context, { isDelivery: false });
    await fixture.client.discard(fixture.state.queueItems[0]);
    assert.equal(fixture.view.list('orders')[0].total, 45);
  });

  it('cannot be fixed once a later edit would overwrite the fix', async (context) => {
    const fixture = await startWithFailedOrderEdit(context, { isDelivery: false });
    const [{ operation }] = fixture.state.queueItems;
    await returnVan(fixture);
    fixture.goOffline();
    await fixture.client.commit(fixture.buildSale(8, { id: operation.payload.id }));
    await assert.rejects(fixture.client.commit([operation], { replace: [operation.id] }), { code: 'superseded' });
  });

  it('cannot be discarded while an invoice waits for it', async (context) => {
    const fixture = await startWithFailedOrderEdit(context, { isDelivery: true });
    assert.equal(fixture.client.canDiscard(fixture.state.queueItems[0]), false);
  });

  it('of a customer is not shown as saved', async (context) => {
    const fixture = await SyncFixture.start(context);
    const { customerId, customer } = fixture.company;
    fixture.company.addCustomer({ code: 'N' });
    await fixture.commitAndSync(fixture.buildCustomer({ id: customerId }));
    assert.deepEqual(
      [fixture.state.sync.failedCount, fixture.view.get('customers', customerId).code],
      [1, customer.code],
    );
  });
});

describe('a credit limit of 500.00 with 300.00 owed', () => {
  async function startWithOfflineSale(context) {
    const fixture = await SyncFixture.start(context, (prepared) => {
      const { company } = prepared;
      prepared.productId = company.addProduct({ price: 10 });
      company.submit(company.managerId, 'customer.save', { id: company.customerId, creditLimit: 500 });
      company.sell(company.buildOrderWithTotal(300));
    });
    fixture.goOffline();
    await fixture.client.commit(fixture.buildSale(15));
    return fixture;
  }

  it('stops a sale of 100.00 after a queued one of 150.00', async (context) => {
    const fixture = await startWithOfflineSale(context);
    await assert.rejects(fixture.client.commit(fixture.buildSale(10)), { code: 'approval_required' });
  });

  it('posts the queued sale flagged after another rep has sold 120.00', async (context) => {
    const fixture = await startWithOfflineSale(context);
    fixture.company.sell(fixture.company.buildOrderWithTotal(120), fixture.company.otherRepId);
    await fixture.goOnline();
    const { flags } = fixture.view.list('orders').find(({ total }) => total === 150);
    assert.deepEqual([flags, fixture.visibleBalance], [['credit'], 570]);
  });
});
