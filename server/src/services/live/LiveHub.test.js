import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { after, before, beforeEach, test } from 'node:test';
import WebSocket from 'ws';
import { buildOperation, CompanyFixture, startTestServer } from '../../../test/index.js';
import { selectRows } from '../database/queries.js';

const TIMEOUT_MS = 15_000;

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const waitForEvent = (socket, name) => once(socket, name, { signal: AbortSignal.timeout(TIMEOUT_MS) });
const pushPayment = (fixture) => fixture.manager.push([buildOperation('payment.record', fixture.buildPayment(1))]);

async function openSocket(url = server.url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/sync/live`);
  await waitForEvent(socket, 'open');
  return socket;
}

/** Returns an authenticated socket and its first message. */
async function subscribe(url) {
  const socket = await openSocket(url);
  socket.send(JSON.stringify({ accessToken: company.rep.accessToken }));
  const [message] = await waitForEvent(socket, 'message');
  return { socket, firstMessage: JSON.parse(message) };
}

/** Runs `push`, and returns its timestamp and the timestamps received up to the nudge for it. */
async function collectNudges(socket, push) {
  const messages = on(socket, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
  const { timestamp } = await push();
  const receivedTimestamps = [];
  for await (const [message] of messages) {
    receivedTimestamps.push(JSON.parse(message).timestamp);
    if (receivedTimestamps.at(-1) >= timestamp) break;
  }
  return { timestamp, receivedTimestamps };
}

test('a new socket receives the current timestamp', async () => {
  const { timestamp } = await company.rep.pullAll();
  assert.deepEqual((await subscribe()).firstMessage, { timestamp });
});

test('a commit on one server nudges a socket on another', async (context) => {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  context.after(() => secondServer.stop());
  const { socket } = await subscribe(secondServer.url);
  const { timestamp, receivedTimestamps } = await collectNudges(socket, () => pushPayment(company));
  assert.equal(receivedTimestamps.at(-1), timestamp);
});

test('a commit of another company nudges nobody here', async () => {
  // The other company's timestamps stay a minute ahead, so a leaked one could not be coalesced away.
  server.clock.advance(60_000);
  const otherCompany = await CompanyFixture.create(server);
  server.clock.advance(-60_000);
  const { socket } = await subscribe();
  const pushInBoth = () => pushPayment(otherCompany).then(() => pushPayment(company));
  const { timestamp, receivedTimestamps } = await collectNudges(socket, pushInBoth);
  assert.equal(receivedTimestamps.at(-1), timestamp);
});

test('a commit made while the listener is disconnected is announced after it reconnects', async () => {
  const { socket } = await subscribe();
  const sql =
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'";
  assert.equal((await selectRows(server.database, sql)).length, 1);
  const { timestamp, receivedTimestamps } = await collectNudges(socket, () => pushPayment(company));
  assert.equal(receivedTimestamps.at(-1), timestamp);
});

for (const message of ['{"accessToken":"wrong"}', 'not JSON']) {
  test(`the first message ${message} closes the socket with 4401`, async () => {
    const socket = await openSocket();
    socket.send(message);
    assert.equal((await waitForEvent(socket, 'close'))[0], 4401);
  });
}

test('deactivating a user closes their socket', async () => {
  const { socket } = await subscribe();
  const closeEvent = waitForEvent(socket, 'close');
  await company.apply('user.update', { id: company.rep.user.id, active: false });
  assert.equal((await closeEvent)[0], 4401);
});

test('the heartbeat closes a socket whose token has expired', async (context) => {
  context.mock.timers.enable({ apis: ['setInterval'] });
  const { socket } = await subscribe();
  server.clock.advance(86_400_000);
  context.mock.timers.tick(30_000);
  assert.equal((await waitForEvent(socket, 'close'))[0], 4401);
});
