import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { SYNCED_TABLES } from '../../models/index.js';
import { buildOperation, CompanyFixture, countQueries, startTestServer } from '../../../test/index.js';
import { selectRecords } from '../records/selectRecords.js';
import { MAX_PAGE_BYTES, MAX_PAGE_ROWS } from './PullPage.js';

let server;
let company;
let productId;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
  productId = await company.addProduct();
});

const listIds = (records, collection) =>
  records
    .list(collection)
    .map(({ id }) => id)
    .sort();

async function putRecords(collection, count, fields) {
  const ids = Array.from({ length: count }, () => randomUUID()).sort();
  await company.write(({ records }) => ids.forEach((id) => records.put(collection, { id, ...fields })));
  return ids;
}

/** Stores listed groups of about 80 KB each, so that 27 fill a page. */
function putLargeGroups(count) {
  return putRecords('listedGroups', count, { name: 'Group', sortOrder: 0, productIds: Array(2000).fill(productId) });
}

async function assertMatchesServer(records, client) {
  const user = await company.getRecord('users', client.user.id);
  for (const { collection } of SYNCED_TABLES) {
    const expected = await selectRecords(server.database, { user, collection });
    assert.deepEqual(
      listIds(records, collection),
      expected.map(({ id }) => id),
    );
    for (const record of expected) assert.deepEqual(records.get(collection, record.id), record);
  }
}

test('a delta holds only what changed, and ends at the timestamp of the push', async () => {
  const { timestamp: since } = await company.rep.pullAll();
  const push = await company.manager.push([buildOperation('product.save', { id: productId, price: 12.3456 })]);
  const { timestamp, changes, removed } = await company.rep.pullPage({ since });
  assert.equal(timestamp, push.timestamp);
  assert.deepEqual(Object.keys({ ...changes, ...removed }), ['products']);
  assert.equal(changes.products[0].price, 12.3456);
});

test('an idle pull takes one query and under 300 bytes', async () => {
  const { timestamp } = await company.rep.pullAll();
  const pull = () => company.rep.get('/sync/pull', { since: timestamp, checkpoint: timestamp });
  const { body, bytes } = await pull();
  assert.deepEqual(body, { timestamp, nextPage: null, serverTime: body.serverTime, changes: {}, removed: {} });
  assert.ok(bytes.length < 300);
  assert.equal(await countQueries(pull), 1);
});

test('a page is bounded by bytes, and progress rises to 1', async () => {
  const groupIds = await putLargeGroups(60);
  const { pages, records } = await company.rep.pullAll();
  assert.equal(pages.length, 3);
  for (const page of pages) assert.ok(JSON.stringify(page).length < MAX_PAGE_BYTES + 100_000);
  assert.ok(pages[0].progress > 0 && pages[0].progress < pages[1].progress && pages[1].progress < 1);
  assert.equal(pages[2].progress, 1);
  assert.deepEqual(listIds(records, 'listedGroups'), groupIds);
});

test('changes and removals of one commit are paged by rows', async () => {
  const { timestamp: since } = await company.rep.pullAll();
  const ids = await putRecords('listedGroups', MAX_PAGE_ROWS + 1, { name: 'G', sortOrder: 0, productIds: [] });
  const additions = await company.rep.pullAll(since);
  assert.deepEqual(
    additions.pages.map(({ changes }) => changes.listedGroups.length),
    [MAX_PAGE_ROWS, 1],
  );

  await company.write(({ records }) => ids.forEach((id) => records.remove('listedGroups', id)));
  const { pages, records } = await company.rep.pullAll(additions.timestamp, additions);
  assert.deepEqual(
    pages.map(({ removed }) => removed.listedGroups.length),
    [MAX_PAGE_ROWS, 1],
  );
  assert.deepEqual(records.list('listedGroups'), []);
});

for (const [kind, since] of [
  ['first download', undefined],
  ['delta', '2001-01-01T00:00:00Z'],
]) {
  test(`a paged ${kind} ends in the server's exact state although records change between pages`, async () => {
    const groupIds = await putLargeGroups(90);
    async function changeRecords({ nextPage }) {
      if (!nextPage) return;
      // The first ids were already sent, and the last ones are still to come.
      for (const id of [groupIds.shift(), groupIds.pop()]) await company.apply('listedGroup.delete', { id });
      for (const id of [groupIds.shift(), groupIds.pop()]) await company.apply('listedGroup.save', { id, name: 'New' });
      await company.sell(productId, 1);
    }
    const { records, pages, timestamp } = await company.rep.pullAll(since, { onPage: changeRecords });
    assert.ok(pages.length >= 4);
    await assertMatchesServer(records, company.rep);
    assert.deepEqual((await company.rep.pullPage({ since: timestamp })).changes, {});
  });
}

test('a paged pull ends in the exact state although the user loses and regains a warehouse between pages', async () => {
  await putLargeGroups(30);
  const depotId = await company.addWarehouse();
  await company.addProduct({ warehouseId: depotId });
  const notification = { userId: company.rep.user.id, kind: 'test', title: 'Large', body: 'x'.repeat(80_000) };
  await putRecords('notifications', 40, { ...notification, createdAt: new Date().toISOString() });
  const assignments = [[depotId], [company.warehouseId]];
  async function reassignRep({ nextPage }) {
    if (nextPage) await company.apply('user.update', { id: company.rep.user.id, warehouseIds: assignments.shift() });
  }
  const { records } = await company.rep.pullAll(undefined, { onPage: reassignRep });
  assert.deepEqual(assignments, []);
  await assertMatchesServer(records, company.rep);
});

test('every pull during parallel sales shows a balance that matches its invoices', async () => {
  async function sellRepeatedly(client) {
    for (let index = 0; index < 15; index += 1) await company.sell(productId, 1, { client });
  }
  let isSelling = true;
  const sales = Promise.all([company.rep, company.otherRep].map(sellRepeatedly)).finally(() => {
    isSelling = false;
  });
  let pull = {};
  while (isSelling) {
    pull = await company.manager.pullAll(pull.timestamp, pull);
    assert.equal(pull.records.get('customers', company.customerId).balance, pull.records.list('invoices').length * 10);
  }
  await sales;
  await company.manager.pullAll(pull.timestamp, pull);
  await assertMatchesServer(pull.records, company.manager);
});

test('the working set keeps old open documents and drops old settled ones', async () => {
  await company.sell(productId, 1);
  await company.apply('payment.record', company.buildPayment(10));
  const openSale = await company.sell(productId, 1, { client: company.otherRep });
  const unallocatedId = await company.apply('payment.record', company.buildPayment(4, { allocations: [] }));
  const draftId = await company.apply('order.draft', company.buildOrder([company.buildLine(productId, 1)]));
  await company.advanceDays(15);
  const { records } = await company.rep.pullAll();
  assert.deepEqual(listIds(records, 'invoices'), [openSale.invoiceId]);
  assert.deepEqual(listIds(records, 'payments'), [unallocatedId]);
  assert.deepEqual(listIds(records, 'orders'), [draftId]);
});

test('a settled sale stays in the working set of its rep after it has left those of others', async () => {
  const { invoiceId } = await company.sell(productId, 1);
  await company.apply('payment.record', company.buildPayment(10));
  const listInvoiceIds = async (client) => listIds((await client.pullAll()).records, 'invoices');
  assert.deepEqual(await listInvoiceIds(company.manager), [invoiceId]);
  assert.deepEqual(await listInvoiceIds(company.otherRep), []);
  await company.advanceDays(13);
  assert.deepEqual(await listInvoiceIds(company.manager), []);
  assert.deepEqual(await listInvoiceIds(company.rep), [invoiceId]);
});

test('the working set holds the old order of a recently paid invoice', async () => {
  const { orderId } = await company.sell(productId, 1);
  await company.advanceDays(30);
  await company.apply('payment.record', company.buildPayment(10));
  assert.deepEqual(listIds((await company.rep.pullAll()).records, 'orders'), [orderId]);
});

test('a checkpoint that this database never committed is refused', async () => {
  const future = '2999-01-01T00:00:00.000Z';
  const { status, body } = await company.rep.get('/sync/pull', { since: future, checkpoint: future });
  assert.deepEqual([status, body.error.code], [409, 'server_restored']);
});

for (const field of ['since', 'page', 'checkpoint']) {
  test(`a malformed ${field} is refused with 400`, async () => {
    const { status, body } = await company.rep.get('/sync/pull', { [field]: 'yesterday' });
    assert.deepEqual([status, body.error.details.field], [400, field]);
  });
}
