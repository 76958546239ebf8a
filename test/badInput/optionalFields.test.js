import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { ApiScenario } from '../support/api/ApiScenario.js';
import { OPERATION_ROWS } from '../support/api/operationRows.js';
import { startScenarioServer } from '../support/api/startScenarioServer.js';

// The fields that docs/api.md marks with "?", at any depth of a payload.
const OPTIONAL_FIELDS = [
  ...['tmpNumber', 'accuracyM', 'otpRequestId', 'note', 'notes', 'reference', 'allocations', 'foc', 'promotionId'],
  ...['unsellable', 'phone', 'address', 'creditLimit', 'termsDays', 'active', 'csr', 'journalIds', 'warehouseIds'],
  ...['displayName', 'role', 'ownerUserId', 'productIds', 'sortOrder', 'dueDate', 'repeatDates', 'outcome', 'status'],
  ...['count', 'issuedNumbers', 'expectedCash'],
];
const OPTIONAL_FIELDS_BY_TYPE = {
  'customer.save': ['lat', 'lng'],
  'case.open': ['orderId', 'invoiceId'],
  'case.update': ['subject'],
  'order.confirm': ['position'],
  'payment.record': ['position'],
  'return.record': ['position'],
  'visit.checkIn': ['position'],
};

const server = await startScenarioServer();
after(() => server.stop());

for (const [description, emptyValue] of [
  ['left out', undefined],
  ['null', null],
]) {
  describe(`with every optional field ${description}`, () => {
    it('every operation applies', async () => {
      const scenario = await ApiScenario.create(server);
      const refusals = [];
      for (const { type, build } of OPERATION_ROWS) {
        const fields = [...OPTIONAL_FIELDS, ...(OPTIONAL_FIELDS_BY_TYPE[type] ?? [])];
        const clearOptional = (field, value) => (fields.includes(field) ? emptyValue : value);
        const payload = JSON.parse(JSON.stringify(await build(scenario, scenario.admin), clearOptional));
        const { results } = await scenario.admin.push([scenario.buildOperation(type, payload)]);
        if (results[0].error) refusals.push(`${type}: ${results[0].error.message}`);
      }
      assert.deepEqual(refusals, []);
    });

    it('a new user gets the defaults', async () => {
      const { admin, company } = await ApiScenario.create(server);
      const fields = { csr: emptyValue, journalIds: emptyValue, warehouseIds: emptyValue, password: emptyValue };
      const { body } = await admin.post('/users', {
        displayName: 'Ann',
        email: `ann@${company.id}.example`,
        role: 'manager',
        ...fields,
      });
      assert.deepEqual([body.user.csr, body.user.journalIds, body.user.warehouseIds], [false, [], []]);
    });
  });
}
