import pLimit from 'p-limit';

/** Starts the tasks of each key in the order in which they were added, at most `concurrency` at a time. */
export class KeyedQueue {
  queuesByKey = new Map();

  constructor({ concurrency = 1 } = {}) {
    this.concurrency = concurrency;
  }

  async add(key, task) {
    if (!this.queuesByKey.has(key)) this.queuesByKey.set(key, { runLimited: pLimit(this.concurrency), taskCount: 0 });
    const queue = this.queuesByKey.get(key);
    queue.taskCount += 1;
    try {
      return await queue.runLimited(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) this.queuesByKey.delete(key);
    }
  }
}
