import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createInstances } from './instances.js';

test('tasks under one name run one at a time', async () => {
  const { runExclusive } = createInstances();
  const events = [];
  async function runTask() {
    events.push('start');
    await waitForNextTask();
    events.push('end');
  }

  await Promise.all([runExclusive('sync', runTask), runExclusive('sync', runTask)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a task can take a lock with another name', async () => {
  const { runExclusive } = createInstances();

  expect(await runExclusive('sync', () => runExclusive('queue', () => 'done'))).toBe('done');
});

test('a failed task releases its lock', async () => {
  const { runExclusive } = createInstances();

  await expect(runExclusive('sync', () => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
  expect(await runExclusive('sync', () => 'done')).toBe('done');
});
