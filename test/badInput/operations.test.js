import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { parseOperation } from '@roadtill/core';
import { parsePushedOperation } from '../../server/src/services/sync/parsePushedOperation.js';
import { ApiScenario } from '../support/api/ApiScenario.js';
import { OPERATION_ROWS } from '../support/api/operationRows.js';
import { startScenarioServer } from '../support/api/startScenarioServer.js';
import { sampleMutations, SCALE, SEED } from './mutations.js';

// Some operations apply once per prepared record, so each row is prepared several times.
const PREPARATION_COUNT = 2 * SCALE;
const MUTATIONS_PER_PREPARATION = 40;
const READ_PATHS = ['/sync/pull', '/activity', '/reports/sales?groupBy=product', '/reports/agedReceivables'];

const server = await startScenarioServer();

async function buildMutatedPushes(scenario, caller, { type, name, build }) {
  const pushes = [];
  for (let index = 0; index < PREPARATION_COUNT; index += 1) {
    const { createdAt, ...operation } = scenario.buildOperation(type, await build(scenario, caller));
    const input = { ...operation, id: scenario.createId(), createdAt, seenAt: createdAt, previousNumber: undefined };
    pushes.push(sampleMutations(scenario, input, { count: MUTATIONS_PER_PREPARATION, label: `${name} ${index}` }));
  }
  return pushes;
}

describe(`a mutated operation is applied or clearly refused (FUZZ_SEED=${SEED})`, { concurrency: 4 }, () => {
  after(() => server.stop());

  for (const row of OPERATION_ROWS) {
    it(row.name, async () => {
      const scenario = await ApiScenario.create(server);
      const caller = scenario[row.roles[0]];
      for (const operations of await buildMutatedPushes(scenario, caller, row)) {
        const { results } = await caller.push(operations);
        const failedOperations = operations.filter((_, index) =>
          ['internal', 'not_stored'].includes(results[index].error?.code),
        );
        const loggedErrors = server.logEntries.filter(
          ({ operationId }) => operationId && results.some(({ id }) => id === operationId),
        );
        const message = `${loggedErrors[0]?.err.message}: ${JSON.stringify(failedOperations[0])}`;
        assert.equal(failedOperations.length + loggedErrors.length, 0, message);
      }
      for (const path of READ_PATHS) assert.equal((await scenario.admin.get(path)).status, 200, path);
    });
  }

  it('the server’s compiled schemas give the same result as a device’s', async () => {
    for (const row of OPERATION_ROWS) {
      const scenario = await ApiScenario.create(server);
      for (const operation of (await buildMutatedPushes(scenario, scenario[row.roles[0]], row)).flat()) {
        assert.deepEqual(parsePushedOperation(operation), parseOperation(operation));
      }
    }
  });
});
