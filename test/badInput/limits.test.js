import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { ApiScenario } from '../support/api/ApiScenario.js';
import { OPERATION_ROWS } from '../support/api/operationRows.js';
import { startScenarioServer } from '../support/api/startScenarioServer.js';

// The limits of a push and of a signature are tested beside their code.

const server = await startScenarioServer();
after(() => server.stop());

/** Submits the row of `type` with `getChanges(payload, value)`, for a value just over a limit and one just under. */
async function checkLimit({ type, getChanges, under, over, expectedMessage }) {
  const scenario = await ApiScenario.create(server);
  const payload = await OPERATION_ROWS.find((row) => row.type === type).build(scenario, scenario.admin);
  const createdAt = server.clock.now().toISOString();
  const submit = (value) => scenario.admin.submit(type, { ...payload, ...getChanges(payload, value) }, { createdAt });
  assert.match((await submit(over)).error.message, expectedMessage);
  assert.equal((await submit(under)).error, undefined);
}

describe('a quantity of 1,000,000 is accepted and 0.001 more is refused', () => {
  const getChanges = ({ lines }, qty) => ({ lines: [{ ...lines[0], qty }] });
  for (const type of ['order.confirm', 'stock.receive', 'stock.count']) {
    it(type, () =>
      checkLimit({ type, getChanges, under: 1_000_000, over: 1_000_000.001, expectedMessage: /at most 1,000,000/ }),
    );
  }
});

describe('2,000 lines are accepted and 2,001 are refused', () => {
  const getChanges = ({ lines }, length) => ({
    lines: Array.from({ length }, () => ({ ...lines[0], id: randomUUID(), qty: 0.001 })),
  });
  for (const type of ['order.draft', 'return.record', 'stock.transfer']) {
    it(type, () => checkLimit({ type, getChanges, under: 2000, over: 2001, expectedMessage: /2,000 lines/ }));
  }
});

describe('an amount a cent below 10^12 is accepted and 10^12 is refused', () => {
  const limit = { under: 999_999_999_999.99, over: 1e12, expectedMessage: /below 1,000,000,000,000/ };
  const fieldsByType = {
    'opening.invoice': 'amount',
    'product.save': 'price',
    'customer.save': 'creditLimit',
    'dayClose.submit': 'countedCash',
  };
  for (const [type, field] of Object.entries(fieldsByType)) {
    it(type, () => checkLimit({ type, getChanges: (_payload, value) => ({ [field]: value }), ...limit }));
  }

  it('the total of an order', () => {
    const getChanges = ({ lines }, unitPrice) => ({
      lines: [
        { ...lines[0], qty: 1, unitPrice: 999_999_999_999 },
        { ...lines[1], qty: 1, unitPrice },
      ],
    });
    return checkLimit({ ...limit, type: 'order.draft', getChanges, under: 0.99, over: 1 });
  });
});
