import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { OPERATION_DEFINITIONS } from '@roadtill/core';
import { OPERATION_ROWS } from '../support/api/operationRows.js';
import { startScenarioServer } from '../support/api/startScenarioServer.js';
import { checkSituation } from './checkSituation.js';
import { SITUATIONS } from './situations.js';

const server = await startScenarioServer();

function send(client, { row, request }, scenario) {
  return client.post('/sync/push', { deviceId: 'test', operations: [scenario.buildOperation(row.type, request)] });
}

function assertOutcome({ row, refusal, label, response: { body } }) {
  const error = body.error ?? body.results[0].error;
  const foreignCode = row.isSelfContained ? undefined : 'not_found';
  const expectedCode = refusal === 'foreign' ? foreignCode : refusal;
  assert.equal(error?.code, expectedCode, `${label} gave ${JSON.stringify(body)}, expected error code ${expectedCode}`);
}

describe('every operation', { concurrency: true }, () => {
  after(() => server.stop());

  it('has a row', () => {
    const listTypes = (items) => new Set(items.map(({ type }) => type));
    assert.deepEqual(listTypes(OPERATION_ROWS), listTypes(OPERATION_DEFINITIONS));
  });

  for (const situation of SITUATIONS) {
    it(`follows the table ${situation.name}`, () =>
      checkSituation(server, situation, { rows: OPERATION_ROWS, send, assertOutcome }));
  }
});
