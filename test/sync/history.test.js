import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { BEHAVIORS } from '../support/MemoryServer.js';
import { SyncFixture } from '../support/SyncFixture.js';
import { waitUntil } from '../support/waitUntil.js';

const HISTORY_PATH = '/sync/history';

function recordPayment(company, amount) {
  company.submit(company.repId, 'payment.record', company.buildPayment(amount));
}

function addOpeningInvoice(company, amount) {
  const payload = { id: randomUUID(), customerId: company.customerId, number: 'OLD-1', date: '2020-01-01', amount };
  company.submit(company.managerId, 'opening.invoice', payload);
}

/** An invoice of 100.00 and a payment of 30.00 that are 500 days old, and a recent invoice of 20.00. */
function addOldTrade({ company }) {
  company.sell(company.buildOrderWithTotal(100));
  recordPayment(company, 30);
  company.advanceDays(500);
  company.sell(company.buildOrderWithTotal(20));
}

function addPaidSale(company, ageInDays) {
  company.sell(company.buildOrderWithTotal(100));
  recordPayment(company, 100);
  company.advanceDays(ageInDays);
}

const getHistory = ({ client, company }) => client.getCustomerHistory(company.customerId);
const addCustomers = (company, customerCount) => Array.from({ length: customerCount }, () => company.addCustomer());

describe('the brought-forward balance', () => {
  it('is the balance before the history starts, also offline after a restart', async (context) => {
    const fixture = await SyncFixture.start(context, addOldTrade);
    fixture.goOffline();
    await fixture.restart();
    await waitUntil(() => getHistory(fixture));
    assert.deepEqual(getHistory(fixture), { from: '2027-06-18', broughtForward: 70 });
  });

  it('includes a back-dated document that a delta brings', async (context) => {
    const fixture = await SyncFixture.start(context, addOldTrade);
    addOpeningInvoice(fixture.company, 15);
    await fixture.client.syncNow();
    assert.equal(getHistory(fixture).broughtForward, 85);
  });

  it('does not change when a delta brings an old invoice that was paid', async (context) => {
    const fixture = await SyncFixture.start(context, addOldTrade);
    await fixture.commitAndSync(fixture.buildPayment(70));
    assert.equal(getHistory(fixture).broughtForward, 70);
  });

  it('is right when the history is newer than the last pull', async (context) => {
    const fixture = await SyncFixture.start(context, (prepared) => {
      addOldTrade(prepared);
      prepared.server.setPathBehavior(HISTORY_PATH, (_request, respond) => {
        addOpeningInvoice(prepared.company, 15);
        recordPayment(prepared.company, 5);
        prepared.server.behavior = BEHAVIORS.normal;
        prepared.client.store.subscribe(() => prepared.shownBalances.add(getHistory(prepared)?.broughtForward));
        return respond();
      });
      prepared.shownBalances = new Set();
    });
    assert.deepEqual([...fixture.shownBalances], [85]);
  });
});

describe('the history download', () => {
  it('starts with the customers on the rep’s route', async (context) => {
    let routeCustomerId;
    const { server } = await SyncFixture.start(context, ({ company }) => {
      routeCustomerId = addCustomers(company, 5).at(-1);
      const date = company.timestamp.slice(0, 10);
      const route = { id: randomUUID(), repId: company.repId, date, stops: [{ customerId: routeCustomerId }] };
      company.records.put('routes', { ...route, updatedAt: company.timestamp });
    });
    assert.deepEqual(server.listRequests(HISTORY_PATH)[0].body.customerIds, [routeCustomerId]);
  });

  it('continues by itself until every customer is covered', async (context) => {
    const fixture = await SyncFixture.start(context, ({ company }) => addCustomers(company, 350));
    const hasHistory = ({ id }) => fixture.client.getCustomerHistory(id);
    await waitUntil(() => fixture.view.list('customers').every(hasHistory));
    assert.equal(fixture.server.listRequests(HISTORY_PATH).length, 4);
  });

  it('stops at the budget, but serves a customer who is opened', async (context) => {
    let lastCustomerId;
    const { client } = await SyncFixture.start(context, ({ company }) => {
      const payment = { customerId: company.customerId, amount: 0, date: company.timestamp.slice(0, 10) };
      for (let index = 0; index < 20_000; index += 1) company.records.put('payments', { ...payment, id: randomUUID() });
      lastCustomerId = addCustomers(company, 120).at(-1);
    });
    await client.syncNow();
    assert.equal(client.getCustomerHistory(lastCustomerId), undefined);
    await client.requestHistory(lastCustomerId);
    assert.equal(client.getCustomerHistory(lastCustomerId).broughtForward, 0);
  });
});

describe('pruning', () => {
  it('removes settled documents that are older than the history, and keeps open ones', async (context) => {
    const fixture = await SyncFixture.start(context, ({ company }) => addPaidSale(company, 0));
    await fixture.commitAndSync(fixture.buildSale(5));
    fixture.company.advanceDays(500);
    await fixture.client.syncNow();
    const listTotals = (collection) => fixture.view.list(collection).map(({ total }) => total);
    assert.deepEqual(['orders', 'invoices', 'payments'].map(listTotals), [[45], [45], []]);
    assert.equal(getHistory(fixture).broughtForward, 45);
  });

  it('keeps settled documents that the history covers', async (context) => {
    const fixture = await SyncFixture.start(context, ({ company }) => addPaidSale(company, 0));
    fixture.company.advanceDays(300);
    await fixture.client.syncNow();
    assert.deepEqual([fixture.view.list('invoices').length, getHistory(fixture).broughtForward], [1, 0]);
  });
});

describe('a return against an invoice that only the server holds', () => {
  it('stays visible offline after a restart', async (context) => {
    const fixture = await SyncFixture.start(context, ({ company }) => addPaidSale(company, 500));
    const [{ invoiceId, lines }] = fixture.listServerRecords('orders');
    await fixture.client.fetchDocument('invoices', invoiceId);
    fixture.goOffline();
    const payload = fixture.company.buildReturn(invoiceId, [{ orderLineId: lines[0].id, qty: 1 }]);
    await fixture.client.commit([{ type: 'return.record', payload }]);
    await fixture.restart();
    assert.equal(fixture.visibleBalance, -100);
  });
});
