import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { KeyedQueue } from './KeyedQueue.js';

/** Adds a task that never ends for each of `keys`, and returns the indexes of those that started. */
async function listStartedTasks(queue, keys) {
  const startedIndexes = [];
  keys.forEach((key, index) => queue.add(key, () => new Promise(() => startedIndexes.push(index))));
  await setImmediate();
  return startedIndexes;
}

test('a key runs at most `concurrency` tasks at a time', async () => {
  assert.deepEqual(await listStartedTasks(new KeyedQueue({ concurrency: 2 }), ['a', 'a', 'a']), [0, 1]);
});

test('a busy key does not delay another', async () => {
  assert.deepEqual(await listStartedTasks(new KeyedQueue(), ['a', 'a', 'b']), [0, 2]);
});

test('a task that rejects does not stop the next', async () => {
  const queue = new KeyedQueue();
  const failure = queue.add('a', () => Promise.reject(new Error('Stopped')));
  const success = queue.add('a', () => 'done');
  await assert.rejects(failure, /Stopped/);
  assert.equal(await success, 'done');
});
