/** Runs the tasks of each key one at a time, in the order in which they were added. */
export class KeyedQueue {
  tailsByKey = new Map();

  async add(key, task) {
    const previous = this.tailsByKey.get(key) ?? Promise.resolve();
    const current = previous.then(task, task);
    this.tailsByKey.set(key, current);
    try {
      return await current;
    } finally {
      if (this.tailsByKey.get(key) === current) this.tailsByKey.delete(key);
    }
  }
}
