import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { ApiScenario } from '../support/api/ApiScenario.js';
import { callEndpoint } from '../support/api/callEndpoint.js';
import { addListedRecords, ENDPOINT_ROWS } from '../support/api/endpointRows.js';
import { startScenarioServer } from '../support/api/startScenarioServer.js';
import { sampleMutations, SCALE, SEED } from './mutations.js';

// A valid request to these hashes a password or starts a process.
const SLOW_ROUTE_PATTERN = /password|sign-in|\/read$/;

const server = await startScenarioServer();
const scenario = await ApiScenario.create(server);
await addListedRecords(scenario);
after(() => server.stop());

function assertClearReply({ status, body }, request) {
  const cause = status >= 500 && server.logEntries.findLast(({ err }) => err).err.message;
  const message = `${status} (${cause}) for ${JSON.stringify(request).slice(0, 500)}`;
  assert.ok(status < 500, message);
  if (status >= 400) assert.ok(body.error?.code && body.error.message, message);
}

describe(`a mutated request is answered or clearly refused (FUZZ_SEED=${SEED})`, { concurrency: 4 }, () => {
  for (const { name, route, build } of ENDPOINT_ROWS) {
    it(name, async () => {
      const { file, params, query, body } = await build(scenario, scenario.admin);
      const count = (SLOW_ROUTE_PATTERN.test(route) ? 3 : 10) * SCALE;
      const input = { ...params, ...(body ? { body } : { query }) };
      for (const mutation of sampleMutations(scenario, input, { count, label: name })) {
        assertClearReply(await callEndpoint(scenario.admin, route, { ...mutation, params: mutation, file }), mutation);
      }
    });
  }
});

describe('every POST endpoint answers or clearly refuses', () => {
  const BODIES = {
    'no body': [undefined, 'application/json'],
    'JSON that is not an object': ['[null]', 'application/json'],
    'truncated JSON': ['{"id":', 'application/json'],
    'an unknown character set': ['{}', 'application/json; charset=unknown'],
    'a truncated form': [
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
      'multipart/form-data; boundary=b',
    ],
  };
  const postNames = ENDPOINT_ROWS.map(({ name }) => name).filter((name) => name.startsWith('POST'));

  for (const [description, [body, contentType]] of Object.entries(BODIES)) {
    it(description, async () => {
      for (const name of postNames) {
        const path = name.split(' ')[1].replace(':id', scenario.otherRep.user.id);
        const init = { method: 'POST', body, headers: { 'content-type': contentType } };
        assertClearReply(await scenario.admin.request(path, init), name);
      }
    });
  }
});
