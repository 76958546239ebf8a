import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { enqueuePasswordCheck, MAX_QUEUED_CHECKS_PER_IP } from './passwordCheckQueue.js';

const FLOODING_IP = '192.0.2.1';

let finishFlood;

beforeEach(() => {
  let unblockChecks;
  const blocker = new Promise((resolve) => {
    unblockChecks = resolve;
  });
  const checks = Array.from({ length: MAX_QUEUED_CHECKS_PER_IP }, () =>
    enqueuePasswordCheck(FLOODING_IP, () => blocker),
  );
  finishFlood = () => {
    unblockChecks();
    return Promise.all(checks);
  };
});
afterEach(() => finishFlood());

test('a flood from one IP address does not hold up another', async () => {
  assert.equal(await enqueuePasswordCheck('192.0.2.2', () => 'checked'), 'checked');
});

test('a full queue refuses at once, and accepts again when it has drained', async () => {
  await assert.rejects(
    enqueuePasswordCheck(FLOODING_IP, () => 'checked'),
    { status: 429 },
  );
  await finishFlood();
  assert.equal(await enqueuePasswordCheck(FLOODING_IP, () => 'checked'), 'checked');
});
