import { subscribeToEvents } from './subscribeToEvents.js';

/** Coordinates the tabs that share one IndexedDB. A broadcast reaches every tab except its sender. */
export function createInstances() {
  const channel = new BroadcastChannel('roadtill');
  return {
    runExclusive: (name, task) => navigator.locks.request(`roadtill:${name}`, () => task()),
    broadcast: (message) => channel.postMessage(message),
    subscribe: (listener) => subscribeToEvents(channel, ['message'], (event) => listener(event.data)),
  };
}
