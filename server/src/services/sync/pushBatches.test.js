import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { parseOperation } from '@roadtill/core';
import { buildOperation, CompanyFixture, startTestServer } from '../../../test/index.js';
import { commitPush } from './pushBatches.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
  await server.database.query('ALTER TABLE payments ADD CHECK (amount <> 13)');
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

/** Commits one push of payments for each list of amounts, all at once. */
function commitPayments(amountLists) {
  const buildPayment = (amount) => parseOperation(buildOperation('payment.record', company.buildPayment(amount)));
  const buildPush = (amounts) => ({
    actorId: company.rep.user.id,
    deviceId: 'test',
    operations: amounts.map(buildPayment),
  });
  return Promise.all(amountLists.map((amounts) => commitPush(server.dependencies, company.id, buildPush(amounts))));
}

const countCommits = (replies) => new Set(replies.map(({ timestamp }) => timestamp)).size;
const getBalance = async () => (await company.getRecord('customers', company.customerId)).balance;

test('pushes that wait for the lock share one commit and keep their own results', async () => {
  const replies = await commitPayments([[1], [2, 3]]);
  assert.equal(countCommits(replies), 1);
  assert.deepEqual(
    replies.map(({ results }) => results.map(({ number }) => number)),
    [['PAY-000001'], ['PAY-000002', 'PAY-000003']],
  );
});

test('a batch that is full leaves later pushes to the next commit', async () => {
  const replies = await commitPayments(Array(11).fill(Array(1000).fill(1)));
  assert.equal(countCommits(replies), 2);
  assert.equal(await getBalance(), -11_000);
});

test('a row rejected while the next push is being computed fails only its operation', async () => {
  const amounts = Array(250).fill(1);
  const replies = await commitPayments([[13, ...amounts], [1]]);
  assert.equal(replies[0].results[0].error.code, 'not_stored');
  assert.equal(replies[1].results[0].number, 'PAY-000251');
  assert.equal(await getBalance(), -251);
});
