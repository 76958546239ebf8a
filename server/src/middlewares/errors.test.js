import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { buildOperation, CompanyFixture, startTestServer } from '../../test/index.js';
import { executeMaintenanceSql } from '../../test/testDatabase.js';

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const getRefusal = ({ status, body }) => [status, body.error.code];

/** Makes each insert of a payment run the PL/pgSQL `statement`. Returns a function that undoes this. */
async function addPaymentTrigger(statement) {
  await server.database.query(`
    CREATE FUNCTION disturb_insert() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN ${statement}; RETURN NEW; END $$;
    CREATE TRIGGER disturb_insert BEFORE INSERT ON payments FOR EACH ROW EXECUTE FUNCTION disturb_insert()`);
  return () => server.database.query('DROP FUNCTION disturb_insert CASCADE');
}

test('an unknown path gives a JSON 404', async () => {
  assert.deepEqual(getRefusal(await server.api.get('/nothing')), [404, 'not_found']);
  assert.deepEqual(getRefusal(await server.api.get('/sync/nothing')), [404, 'not_found']);
});

test('malformed JSON gives 400', async () => {
  const response = await company.rep.request('/sync/push', { method: 'POST', body: '{"deviceId":' });
  assert.deepEqual(getRefusal(response), [400, 'invalid_json']);
});

test('a malformed URL gives 400', async () => {
  assert.deepEqual(getRefusal(await company.rep.get('/records/orders/%E0%A4%A')), [400, 'bad_request']);
});

test('a missing field gives 400 and is named', async () => {
  const { status, body } = await company.rep.request('/sync/push', { method: 'POST' });
  assert.deepEqual([status, body.error.details.field], [400, 'deviceId']);
});

test('sync and record endpoints need a token', async () => {
  const { api } = server;
  const responses = await Promise.all([
    api.get('/sync/pull'),
    api.post('/sync/push', {}),
    api.post('/sync/history', {}),
    api.get(`/records/customers/${company.customerId}`),
  ]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [401, 401, 401, 401],
  );
});

test('a connection lost during a push gives 503, and the repeated push posts once', async () => {
  const operations = [buildOperation('payment.record', company.buildPayment(5))];
  const removeTrigger = await addPaymentTrigger('PERFORM pg_terminate_backend(pg_backend_pid())');
  const response = await company.rep.post('/sync/push', { deviceId: 'test', operations });
  await removeTrigger();
  assert.deepEqual(getRefusal(response), [503, 'unavailable']);
  assert.equal((await company.rep.push(operations)).results[0].number, 'PAY-000001');
  assert.equal((await company.getRecord('customers', company.customerId)).balance, -5);
});

test('an unexpected error gives 500 and is logged without the token or the data', async (context) => {
  context.after(await addPaymentTrigger("RAISE 'Unexpected fault'"));
  const operations = [buildOperation('payment.record', company.buildPayment(5, { reference: 'Cheque 4417' }))];
  const response = await company.rep.post('/sync/push', { deviceId: 'test', operations });
  assert.deepEqual(getRefusal(response), [500, 'internal']);
  const log = JSON.stringify(server.logEntries);
  assert.match(log, /Unexpected fault/);
  assert.ok(!log.includes('Cheque 4417') && !log.includes(company.rep.accessToken));
});

test('health gives 503 while the database is unreachable, then recovers', async () => {
  const name = server.database.getDatabaseName();
  await executeMaintenanceSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await executeMaintenanceSql(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
  );
  const response = await server.api.get('/health');
  await executeMaintenanceSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  assert.deepEqual(getRefusal(response), [503, 'unavailable']);
  assert.deepEqual((await server.api.get('/health')).body, { status: 'ok' });
});
