import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, it } from 'node:test';
import { CompanyFixture } from '@roadtill/server/test';
import { startScenarioServer } from '../support/api/startScenarioServer.js';

// Other languages' libraries write the same values differently from JavaScript's.

const server = await startScenarioServer();
const company = await CompanyFixture.create(server);
after(() => server.stop());

for (const createdAt of [
  '2031-03-10T10:00:00+0400',
  '2031-03-10T01:00:00-05',
  '2031-03-10T06:00Z',
  '2031-03-10T06:00:00.000000+00:00',
]) {
  it(`the time ${createdAt} is understood`, async () => {
    const payment = company.buildPayment(1);
    await company.rep.submit('payment.record', payment, { createdAt });
    assert.equal((await company.getRecord('payments', payment.id))?.createdAt, '2031-03-10T06:00:00.000Z');
  });
}

it('a time without a zone is refused, and the message says why', async () => {
  const { error } = await company.rep.submit('payment.record', company.buildPayment(1), {
    createdAt: '2031-03-10T06:00:00',
  });
  assert.match(error.message, /with its zone/);
});

it('a result has its operation’s id in the letter case that was sent', async () => {
  const id = randomUUID().toUpperCase();
  const result = await company.rep.submit('payment.record', company.buildPayment(1), { id });
  assert.deepEqual([result.id, result.error], [id, undefined]);
});

it('a payment sent again with null for the fields that it left out gives its first number', async () => {
  const payment = company.buildPayment(1);
  const { number } = await company.rep.submit('payment.record', payment);
  const result = await company.rep.submit('payment.record', { ...payment, reference: null, allocations: null });
  assert.deepEqual([result.error, result.number], [undefined, number]);
});
