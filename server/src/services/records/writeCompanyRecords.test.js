import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { defineIndex } from '@roadtill/core';
import { CompanyFixture, startTestServer } from '../../../test/index.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const buildGroup = (fields) => ({ id: randomUUID(), name: 'Drinks', productIds: [], sortOrder: 0, ...fields });

function putGroup(fields) {
  return company.write(({ records, timestamp }) => {
    records.put('listedGroups', buildGroup(fields));
    return timestamp;
  });
}

test('timestamps keep rising when the clock goes back', async (context) => {
  const firstTimestamp = await putGroup();
  server.clock.advance(-3_600_000);
  context.after(() => server.clock.advance(3_600_000));
  assert.equal(Date.parse(await putGroup()), Date.parse(firstTimestamp) + 1);
});

test('a write that changes nothing makes no commit', async () => {
  const timestamp = await putGroup();
  await company.write(() => {});
  assert.equal((await company.rep.pullAll()).timestamp, timestamp);
});

test('a field that has no column is rejected', async () => {
  await assert.rejects(putGroup({ colour: 'red' }), /listedGroups.colour has no column/);
});

test('NaN and Infinity are rejected at any depth', async () => {
  await assert.rejects(putGroup({ sortOrder: NaN }), /sortOrder .* holds NaN or Infinity/);
  await assert.rejects(putGroup({ productIds: [{ qty: Infinity }] }), /productIds .* holds NaN or Infinity/);
});

test('an error rolls back changes that were already flushed', async () => {
  const write = company.write(async ({ records, flush }) => {
    records.put('listedGroups', buildGroup());
    await flush();
    throw new Error('Stopped');
  });
  await assert.rejects(write, /Stopped/);
  assert.deepEqual(await company.listRecords('listedGroups'), []);
});

test('an error during a background flush stores none of its statements', async () => {
  const write = company.write(async (session) => {
    const checkedGroup = buildGroup();
    await session.run((records) => records.get('listedGroups', checkedGroup.id));
    for (const group of [buildGroup(), checkedGroup]) session.records.put('listedGroups', group);
    await session.startFlush();
    throw new Error('Stopped');
  });
  await assert.rejects(write, /Stopped/);
  await putGroup();
  assert.equal((await company.listRecords('listedGroups')).length, 1);
});

test('texts that resemble separators or null keep their own rows', async () => {
  const names = ['', 'NULL', 'a\nb', '"},{\\', ' ', '\n'];
  await company.write(({ records }) => {
    names.forEach((name, sortOrder) =>
      records.put('listedGroups', buildGroup({ name, productIds: [name], sortOrder })),
    );
  });
  const groups = await company.listRecords('listedGroups', { orderBy: 'sort_order' });
  assert.deepEqual(
    groups.map(({ name, productIds }) => [name, ...productIds]),
    names.map((name) => [name, name]),
  );
});

test('run keeps the changes of only its last attempt', async () => {
  const customer = await company.write(({ records, run }) =>
    run(() => {
      records.put('listedGroups', buildGroup());
      return records.get('customers', company.customerId);
    }),
  );
  assert.equal(customer.name, 'Corner Pantry');
  assert.equal((await company.listRecords('listedGroups')).length, 1);
});

test('a malformed id finds no record', async () => {
  assert.equal(await company.write(({ run }) => run((records) => records.get('customers', 'C-001'))), undefined);
});

test('an index lookup loads further rows when its minimum is lowered', async () => {
  const index = defineIndex({ collection: 'listedGroups', fields: ['name'], minimumField: 'sortOrder' });
  for (const sortOrder of [1, 5, 9]) await putGroup({ sortOrder });
  const countMatches = (records) => [9, 5, 6, 0].map((minimum) => records.find(index, 'Drinks', minimum).length);
  assert.deepEqual(await company.write(({ run }) => run(countMatches)), [1, 2, 1, 3]);
});

test('an index lookup matches on all of its fields', async () => {
  const index = defineIndex({ collection: 'listedGroups', fields: ['name', 'sortOrder'] });
  await putGroup({ name: 'A "{,}"', sortOrder: 1 });
  const countMatches = (records) => [1, 2].map((sortOrder) => records.find(index, 'A "{,}"', sortOrder).length);
  assert.deepEqual(await company.write(({ run }) => run(countMatches)), [1, 0]);
});
