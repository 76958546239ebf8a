import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { CompanyFixture, startTestServer } from '../../../test/index.js';

const DISTANT_PAST = '2001-01-01T00:00:00.000Z';

let server;
let company;
let depotId;
let vanLevelId;
let depotLevelId;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
  depotId = await company.addWarehouse();
  vanLevelId = `${company.warehouseId}:${await company.addProduct()}`;
  depotLevelId = `${depotId}:${await company.addProduct({ warehouseId: depotId })}`;
});

const listIds = (records, collection) => records.list(collection).map(({ id }) => id);
const listEmails = (records) => records.list('users').flatMap((user) => ('email' in user ? [user.email] : []));

async function pullAfterUserUpdates(client, ...updates) {
  const { timestamp, records } = await client.pullAll();
  for (const changes of updates) await company.apply('user.update', { id: client.user.id, ...changes });
  return client.pullAll(timestamp, { records });
}

function putOtpRequest(id, { user }) {
  const request = { id, requesterId: user.id, action: 'orderCancel', targetId: id, state: 'issued', codeHash: 'hash' };
  return company.write(({ records, timestamp }) => records.put('otpRequests', { ...request, createdAt: timestamp }));
}

for (const [kind, since] of [
  ['first download', undefined],
  ['delta', DISTANT_PAST],
]) {
  test(`a rep's ${kind} has stock of assigned warehouses only`, async () => {
    const { records } = await company.rep.pullAll(since);
    assert.deepEqual(listIds(records, 'stockLevels'), [vanLevelId]);
    assert.deepEqual(
      records.list('stockDocuments').map(({ warehouseId }) => warehouseId),
      [company.warehouseId],
    );
  });

  test(`a rep's ${kind} has no other user's e-mail`, async () => {
    const { records } = await company.rep.pullAll(since);
    assert.equal(records.list('users').length, 4);
    assert.deepEqual(listEmails(records), [company.rep.user.email]);
  });

  test(`an Admin's ${kind} has no server-only field or collection`, async () => {
    await company.sell(await company.addProduct(), 1);
    await putOtpRequest(randomUUID(), company.rep);
    const text = JSON.stringify((await company.admin.pullAll(since)).pages);
    assert.match(text, /"orders":.*"otpRequests":/);
    assert.doesNotMatch(
      text,
      /codeHash|History|ChangedAt|debtIncreases|removedLines|stockMovements|counters|operations/,
    );
  });

  test(`a ${kind} has nothing of another company`, async () => {
    const otherCompany = await CompanyFixture.create(server);
    const { records } = await otherCompany.admin.pullAll(since);
    assert.deepEqual(listIds(records, 'companies'), [otherCompany.id]);
    assert.deepEqual(listIds(records, 'customers'), [otherCompany.customerId]);
    assert.deepEqual(listIds(records, 'stockLevels'), []);
  });
}

test('saving a record with the id of another company’s record leaves that record alone', async () => {
  const otherCompany = await CompanyFixture.create(server);
  await otherCompany.addCustomer({ id: company.customerId, name: 'Other' });
  assert.equal((await company.getRecord('customers', company.customerId)).name, 'Corner Pantry');
});

test('a review item reaches its author and the Managers only', async () => {
  await company.rep.submit('customer.save', { id: randomUUID(), code: 'N', name: 'New shop' });
  const pulls = await Promise.all([company.rep, company.manager, company.otherRep].map((client) => client.pullAll()));
  assert.deepEqual(
    pulls.map(({ records }) => records.list('reviewItems').length),
    [1, 1, 0],
  );
});

test('a Manager receives only their own notifications', async () => {
  await company.rep.submit('customer.save', { id: randomUUID(), code: 'N', name: 'New shop' });
  const { records } = await company.manager.pullAll();
  assert.deepEqual(
    records.list('notifications').map(({ userId }) => userId),
    [company.manager.user.id],
  );
});

test('a change of warehouse sends the new stock and removes the old', async () => {
  const { records } = await pullAfterUserUpdates(company.rep, { warehouseIds: [depotId] });
  assert.deepEqual(listIds(records, 'stockLevels'), [depotLevelId]);
  assert.deepEqual(
    records.list('stockDocuments').map(({ warehouseId }) => warehouseId),
    [depotId],
  );
});

test('losing a warehouse names no record that the rep could never see', async () => {
  const { pages } = await pullAfterUserUpdates(company.rep, { warehouseIds: [] });
  assert.deepEqual(pages[0].removed.stockLevels, [vanLevelId]);
});

test('a warehouse that is taken away and given back is not removed', async () => {
  const { records } = await pullAfterUserUpdates(
    company.rep,
    { warehouseIds: [] },
    { warehouseIds: [company.warehouseId] },
  );
  assert.deepEqual(listIds(records, 'stockLevels'), [vanLevelId]);
});

test('a rep who becomes a Manager receives all stock and e-mails', async () => {
  const { records } = await pullAfterUserUpdates(company.rep, { role: 'manager' });
  assert.deepEqual(listIds(records, 'stockLevels'), [vanLevelId, depotLevelId]);
  assert.equal(listEmails(records).length, 4);
});

test('a Manager who becomes a rep loses other stock and e-mails', async () => {
  const { records } = await pullAfterUserUpdates(company.manager, { role: 'rep' });
  assert.deepEqual(listIds(records, 'stockLevels'), [vanLevelId]);
  assert.deepEqual(listEmails(records), [company.manager.user.email]);
});

test('a record that changes owner is removed for its previous owner only', async () => {
  const id = randomUUID();
  const thirdRep = await company.addUser('rep');
  await putOtpRequest(id, company.rep);
  const { timestamp: since } = await company.rep.pullAll();
  await putOtpRequest(id, company.otherRep);
  const clients = [company.rep, company.otherRep, company.manager, thirdRep];
  const pages = await Promise.all(clients.map((client) => client.pullPage({ since })));
  assert.deepEqual(
    pages.map(({ removed }) => removed),
    [{ otpRequests: [id] }, {}, {}, {}],
  );
  assert.deepEqual(
    pages.map(({ changes }) => changes.otpRequests?.[0].id),
    [undefined, id, id, undefined],
  );
});
