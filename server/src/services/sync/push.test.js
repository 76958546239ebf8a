import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { ApiClient, buildOperation, CompanyFixture, countQueries, startTestServer } from '../../../test/index.js';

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

const buildSale = (qty, fields) => company.buildSale(company.buildOrder([company.buildLine(productId, qty)], fields));
const getOutcomes = ({ results }) => results.map(({ status, error }) => error?.code ?? status);
const getBalance = async () => (await company.getRecord('customers', company.customerId)).balance;
const getStock = async () => (await company.getRecord('stockLevels', `${company.warehouseId}:${productId}`)).qty;

async function connectToSecondServer(context) {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  context.after(() => secondServer.stop());
  return new ApiClient(secondServer.url, company.rep.accessToken);
}

async function addTemporaryCheck(context, table, condition) {
  await server.database.query(`ALTER TABLE ${table} ADD CONSTRAINT temporary_check CHECK (${condition}) NOT VALID`);
  context.after(() => server.database.query(`ALTER TABLE ${table} DROP CONSTRAINT temporary_check`));
}

test('a sale gets final numbers, takes stock and raises the balance', async () => {
  const operations = buildSale(3);
  const { results } = await company.rep.push(operations);
  assert.deepEqual(results, [
    { id: operations[0].id, status: 'applied', number: 'SO-000001' },
    { id: operations[1].id, status: 'applied', number: 'INV-000001' },
  ]);
  assert.equal(await getStock(), 997);
  assert.equal(await getBalance(), 30);
});

test('a push sent again after a lost reply posts once and makes no commit', async () => {
  const operations = [...buildSale(3), buildOperation('payment.record', company.buildPayment(12.5))];
  const firstReply = await company.rep.push(operations);
  assert.deepEqual(await company.rep.push(operations), firstReply);
  assert.equal(await getBalance(), 17.5);
});

test('a push sent several times at once, to two servers, posts once', async (context) => {
  const secondClient = await connectToSecondServer(context);
  const operations = [...buildSale(3), buildOperation('payment.record', company.buildPayment(12.5))];
  const clients = [company.rep, secondClient, company.rep, secondClient];
  const replies = await Promise.all(clients.map((client) => client.push(operations)));
  for (const reply of replies) assert.deepEqual(reply, replies[0]);
  assert.equal(await getBalance(), 17.5);
  assert.equal(await getStock(), 997);
});

test('two reps who sell the last units both keep their orders, and the later one is flagged', async () => {
  await Promise.all([company.rep.push(buildSale(1000)), company.otherRep.push(buildSale(1000))]);
  const orders = await company.listRecords('orders', { orderBy: 'number' });
  assert.deepEqual(
    orders.map(({ state, flags }) => ({ state, flags })),
    [
      { state: 'invoiced', flags: [] },
      { state: 'invoiced', flags: ['stock'] },
    ],
  );
  assert.equal(await getStock(), -1000);
  const { records } = await company.manager.pullAll();
  assert.match(records.list('notifications')[0].title, /SO-000002/);
});

test('invoice numbers have no gaps or repeats under parallel pushes to two servers', async (context) => {
  const clients = [company.rep, await connectToSecondServer(context)];
  const buildOperations = () => [...buildSale(1), ...buildSale(1, { taxRate: 0.5 }), ...buildSale(1)];
  await Promise.all(Array.from({ length: 30 }, (_, index) => clients[index % 2].push(buildOperations())));
  const invoices = await company.listRecords('invoices', { orderBy: 'updated_at, number' });
  const expectedNumbers = Array.from({ length: 60 }, (_, index) => `INV-${String(index + 1).padStart(6, '0')}`);
  assert.deepEqual(
    invoices.map(({ number }) => number),
    expectedNumbers,
  );
  assert.equal(await getBalance(), 600);
  assert.equal(await getStock(), 940);
});

test('operations apply in sequence order and are answered in request order', async () => {
  const { results } = await company.rep.push(buildSale(1).reverse());
  assert.deepEqual(
    results.map(({ number }) => number),
    ['INV-000001', 'SO-000001'],
  );
});

test('malformed operations fail alone', async () => {
  const nulName = buildOperation('customer.save', { id: randomUUID(), code: 'N', name: 'a\u0000b' });
  const reply = await company.rep.push([null, 'text', buildOperation('no.such', {}), nulName, ...buildSale(1)]);
  assert.deepEqual(getOutcomes(reply), ['invalid', 'invalid', 'unknown_type', 'invalid', 'applied', 'applied']);
});

test('a row that PostgreSQL rejects fails only its operation and dependents, and uses no number', async (context) => {
  await addTemporaryCheck(context, 'orders', 'total <> 130');
  const reply = await company.rep.push([...buildSale(1), ...buildSale(13), ...buildSale(2)]);
  assert.deepEqual(getOutcomes(reply), ['applied', 'applied', 'not_stored', 'dependency_failed', 'applied', 'applied']);
  assert.equal(reply.results[4].number, 'SO-000002');
  assert.equal(await getBalance(), 30);
  assert.equal(await getStock(), 997);
});

test('a sale that PostgreSQL rejects goes to the review list', async (context) => {
  await addTemporaryCheck(context, 'orders', 'total <> 130');
  await company.rep.push(buildSale(13));
  const items = await company.listRecords('reviewItems');
  assert.deepEqual(
    items.map(({ kind, amount }) => ({ kind, amount })),
    [{ kind: 'failed', amount: 130 }],
  );
});

test('a review item that PostgreSQL rejects does not block the push', async (context) => {
  await addTemporaryCheck(context, 'review_items', 'FALSE');
  const reply = await company.rep.push([...buildSale(1, { taxRate: 0.5 }), ...buildSale(2)]);
  assert.deepEqual(getOutcomes(reply), ['not_stored', 'dependency_failed', 'applied', 'applied']);
});

test('one push can swap the codes of two customers in a single write', async () => {
  const [firstId, secondId] = [await company.addCustomer({ code: 'A' }), await company.addCustomer({ code: 'B' })];
  const buildEdit = (id, code) => buildOperation('customer.save', { id, code });
  const countPushQueries = (operations) => countQueries(() => company.manager.push(operations));
  const swapQueryCount = await countPushQueries([
    buildEdit(firstId, 'C'),
    buildEdit(secondId, 'A'),
    buildEdit(firstId, 'B'),
  ]);
  assert.equal((await company.getRecord('customers', firstId)).code, 'B');
  assert.equal(swapQueryCount, await countPushQueries([buildEdit(firstId, 'D')]));
});

test('the number of queries does not grow with the batch', async () => {
  async function countSaleQueries(saleCount) {
    const operations = [];
    for (let index = 0; index < saleCount; index += 1) {
      const customerId = await company.addCustomer();
      const line = company.buildLine(await company.addProduct({ stock: 1 }), 3);
      const sale = company.buildSale(company.buildOrder([line], { customerId }));
      const payment = company.buildPayment(5, { customerId });
      const creditNote = company.buildReturn({ invoiceId: sale[1].payload.id, lineId: line.id }, 1);
      operations.push(...sale, buildOperation('payment.record', payment), buildOperation('return.record', creditNote));
    }
    return countQueries(() => company.rep.push(operations));
  }
  assert.equal(await countSaleQueries(15), await countSaleQueries(1));
  assert.equal((await company.listRecords('creditNotes')).length, 16);
});

test('the number of queries for posting a failed sale anyway does not grow with its lines', async () => {
  async function countPostQueries(lineCount) {
    const productIds = await Promise.all(Array.from({ length: lineCount }, () => company.addProduct()));
    const lines = productIds.map((id) => company.buildLine(id, 1));
    await company.rep.push(company.buildSale(company.buildOrder(lines, { taxRate: 0.5 })));
    const [item] = await company.listRecords('reviewItems', { where: "state = 'open'" });
    return countQueries(() => company.apply('review.post', { id: item.id }));
  }
  assert.equal(await countPostQueries(10), await countPostQueries(1));
});

test('a sale made before a stock count changes the difference of the count, not the level', async () => {
  const sale = company.buildSale(company.buildOrder([company.buildLine(productId, 4)]), {
    createdAt: new Date(Date.now() - 60_000).toISOString(),
  });
  const count = { id: randomUUID(), warehouseId: company.warehouseId, lines: [{ productId, qty: 996 }] };
  await company.apply('stock.count', count);
  await company.rep.push(sale);
  assert.equal(await getStock(), 996);
  assert.equal((await company.getRecord('stockDocuments', count.id)).lines[0].expectedQty, 996);
});

test('a checkpoint that this database never committed is refused and nothing is applied', async () => {
  const push = { deviceId: 'test', operations: buildSale(1), checkpoint: '2001-01-01T00:00:00.000Z' };
  const { status, body } = await company.rep.post('/sync/push', push);
  assert.deepEqual([status, body.error.code], [409, 'server_restored']);
  assert.equal(await getBalance(), 0);
});

test('an earlier commit is a valid checkpoint', async () => {
  const { timestamp: checkpoint } = await company.rep.push(buildSale(1));
  await company.rep.push(buildSale(1));
  await company.rep.post('/sync/push', { deviceId: 'test', operations: buildSale(1), checkpoint });
  assert.equal(await getBalance(), 30);
});
