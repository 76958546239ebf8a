/** A phone runs one instance of the app, so locks are in-process and a broadcast has no recipient. */
export function createInstances() {
  const lastTasksByName = new Map();
  return {
    runExclusive(name, task) {
      const runTask = () => task();
      const result = Promise.resolve(lastTasksByName.get(name)).then(runTask, runTask);
      lastTasksByName.set(name, result);
      return result;
    },
    broadcast() {},
    subscribe: () => () => {},
  };
}
