import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { getRouteId } from '@roadtill/core';
import { buildOperation, CompanyFixture, startTestServer } from '../../test/index.js';

const DATE = '2031-03-10';
const SHOP_PIN = { lat: 44, lng: 9 };

let server;
let company;
let shopIds;

const atTime = (clockTime) => ({ createdAt: `${DATE}T${clockTime}:00.000Z` });

async function publishRoute(shopIndexes) {
  const payload = { repId: company.rep.user.id, date: DATE, customerIds: shopIndexes.map((index) => shopIds[index]) };
  assert.equal((await company.manager.submit('route.publish', payload, atTime('07:00'))).status, 'applied');
}

/** Returns the operations of a 15-minute visit. */
function buildVisit(shopIndex, { position = SHOP_PIN, note } = {}) {
  const id = randomUUID();
  const hour = 10 + shopIndex;
  return [
    buildOperation('visit.checkIn', { id, customerId: shopIds[shopIndex], position }, atTime(`${hour}:00`)),
    buildOperation('visit.checkOut', { id, note }, atTime(`${hour}:15`)),
  ];
}

async function listStops({ user }) {
  const { stops } = await company.getRecord('routes', getRouteId(user.id, DATE));
  return stops.map(({ customerId, state }) => `${shopIds.indexOf(customerId)} ${state}`);
}

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

beforeEach(async () => {
  server.clock.set(`${DATE}T18:00:00Z`);
  company = await CompanyFixture.create(server);
  shopIds = [];
  for (const index of [0, 1, 2, 3])
    shopIds.push(await company.addCustomer({ name: `Shop ${index}`, code: `S${index}`, ...SHOP_PIN }));
  await publishRoute([0, 1, 2]);
});

const ARRIVAL_ORDERS = {
  before: (republish, pushVisits) => republish().then(pushVisits),
  after: (republish, pushVisits) => pushVisits().then(republish),
  'together with': (republish, pushVisits) => Promise.all([republish(), pushVisits(), republish(), pushVisits()]),
};

for (const [order, runRequests] of Object.entries(ARRIVAL_ORDERS)) {
  test(`a republish that arrives ${order} offline check-ins loses none`, async () => {
    const operations = [...buildVisit(0), ...buildVisit(1)];
    await runRequests(
      () => publishRoute([3, 1]),
      () => company.rep.push(operations),
    );
    assert.deepEqual(await listStops(company.rep), ['3 planned', '1 visited', '0 visited']);
    assert.deepEqual(
      (await company.listRecords('visits')).map(({ state }) => state),
      ['completed', 'completed'],
    );
  });

  test(`a hand-over that arrives ${order} an offline check-in leaves that stop with its visitor`, async () => {
    const operations = buildVisit(1);
    const payload = { repId: company.rep.user.id, date: DATE, toRepId: company.otherRep.user.id };
    await runRequests(
      () => company.manager.submit('route.handOver', payload, atTime('12:00')),
      () => company.rep.push(operations),
    );
    assert.deepEqual(await listStops(company.rep), ['1 visited']);
    assert.deepEqual(await listStops(company.otherRep), ['0 planned', '2 planned']);
  });
}

for (const collection of ['routes', 'visits']) {
  test(`a rep pulls and lists no other user's ${collection}`, async () => {
    await company.rep.push(buildVisit(0));
    async function countVisible(client) {
      const { records } = await client.pullAll();
      return [records.list(collection).length, (await client.get(`/lists/${collection}`)).body.records.length];
    }
    assert.deepEqual(await countVisible(company.rep), [1, 1]);
    assert.deepEqual(await countVisible(company.manager), [1, 1]);
    assert.deepEqual(await countVisible(company.otherRep), [0, 0]);
  });
}

test('a route that has left the working set is read with its visits', async () => {
  await company.rep.push(buildVisit(0));
  await company.advanceDays(30);
  assert.deepEqual((await company.manager.pullAll()).records.list('routes'), []);
  const { body } = await company.manager.get(`/records/routes/${getRouteId(company.rep.user.id, DATE)}`);
  assert.deepEqual([body.changes.routes.length, body.changes.visits.length], [1, 1]);
});

for (const [state, expectedShopIndex] of [
  ['farFromPin', 1],
  ['noPosition', 2],
]) {
  test(`the visit list filters by ${state}`, async () => {
    await company.rep.push([
      ...buildVisit(0),
      ...buildVisit(1, { position: { lat: 44.01, lng: 9 } }),
      ...buildVisit(2, { position: null }),
    ]);
    const { body } = await company.manager.get('/lists/visits', { state });
    assert.deepEqual(
      body.records.map(({ customerId }) => customerId),
      [shopIds[expectedShopIndex]],
    );
  });
}

test('the visit export has the length, distance, outcome and note', async () => {
  await company.rep.push(buildVisit(0, { position: { lat: 44.001, lng: 9 }, note: '=Call back' }));
  const { body } = await company.manager.get('/exports/visits');
  assert.match(body, /,S0,Shop 0,.*,15,111,44\.001,9,No,No order,0\.00,0\.00,"?'=Call back/);
});

test('the route export counts the stops by state', async () => {
  await company.rep.push(buildVisit(0));
  const { body } = await company.manager.get('/exports/routes');
  assert.equal(body.split('\r\n')[1], `${DATE},rep,3,1,0`);
});
