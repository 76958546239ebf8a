import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { IMPORT_KINDS } from '@roadtill/core';
import { importDirectory } from '@roadtill/server';
import { EXPORT_DEFINITIONS } from '../../server/src/services/exports/definitions/index.js';
import { LIST_DEFINITIONS } from '../../server/src/services/lists/definitions/index.js';
import { REPORT_DEFINITIONS } from '../../server/src/services/reports/definitions/index.js';
import { callEndpoint } from '../support/api/callEndpoint.js';
import { addListedRecords, ENDPOINT_ROWS } from '../support/api/endpointRows.js';
import { startScenarioServer } from '../support/api/startScenarioServer.js';
import { checkSituation } from './checkSituation.js';
import { SITUATIONS } from './situations.js';

const routeModules = await importDirectory(new URL('../../server/src/routes/', import.meta.url));
const server = await startScenarioServer();

const send = (client, { row, request }) => callEndpoint(client, row.route, request);

function listExpectedStatuses({ row, refusal }) {
  if (refusal === 'foreign') return row.isSelfContained ? [200] : [400, 404, 422];
  const statuses = {
    forbidden: row.refusalStatus,
    feature_disabled: 403,
    unauthenticated: 401,
    account_deactivated: 401,
  };
  return [refusal ? statuses[refusal] : 200];
}

function assertOutcome(cell) {
  const { status, body } = cell.response;
  const message = `${cell.label} gave ${status} ${JSON.stringify(body.error)}`;
  assert.ok(listExpectedStatuses(cell).includes(status), message);
  if ([401, 403].includes(status)) assert.equal(body.error.code, cell.refusal, message);
}

describe('every endpoint', { concurrency: true }, () => {
  after(() => server.stop());

  it('has a row', () => {
    const routes = routeModules.flatMap((module) => module.routes);
    const expected = new Set(routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`));
    assert.deepEqual(new Set(ENDPOINT_ROWS.map(({ route }) => route)), expected);
  });

  it('has a row for each list, report, export and import that it serves', () => {
    const expectedNames = [
      ...LIST_DEFINITIONS.map(({ name }) => `GET /lists/${name}`),
      ...REPORT_DEFINITIONS.map(({ name }) => `GET /reports/${name}`),
      ...EXPORT_DEFINITIONS.map(({ name }) => `GET /exports/${name}`),
      ...Object.keys(IMPORT_KINDS).map((kind) => `POST /imports/${kind}/apply`),
    ];
    const missingNames = expectedNames.filter((name) => !ENDPOINT_ROWS.some((row) => row.name === name));
    assert.deepEqual(missingNames, []);
  });

  for (const situation of SITUATIONS) {
    it(`follows the table ${situation.name}`, () =>
      checkSituation(server, situation, { rows: ENDPOINT_ROWS, populate: addListedRecords, send, assertOutcome }));
  }
});
