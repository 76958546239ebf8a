import { randomUUID } from 'node:crypto';
import { createClient } from '../../mobile/src/sync/index.js';

/** One run of the app on a TestDevice: the real client on Node services, which stop working when it is killed. */
export class TestApp {
  isKilled = false;
  /** The app is killed when it attempts a storage write after this many more. */
  remainingWriteCount = Infinity;
  /** Called with `(key, value)` after each successful `set`. */
  onWrite = () => {};

  constructor(device) {
    this.device = device;
    this.client = createClient(this.createServices());
  }

  get state() {
    return this.client.store.getState();
  }

  get view() {
    return this.state.view;
  }

  kill() {
    this.isKilled = true;
    this.device.runningApps.delete(this);
    return this.client.stop();
  }

  assertRunning() {
    if (this.isKilled) throw new Error('The app has been killed');
  }

  createStorage(storage) {
    const read = async (method, ...methodArguments) => {
      this.assertRunning();
      return storage[method](...methodArguments);
    };
    const countWrite = () => {
      if (this.remainingWriteCount === 0) this.kill();
      this.remainingWriteCount -= 1;
      this.assertRunning();
    };
    return {
      get: (key) => read('get', key),
      getMany: (keys) => read('getMany', keys),
      listKeys: () => read('listKeys'),
      set: async (key, value) => {
        countWrite();
        await storage.set(key, value);
        this.onWrite(key, value);
      },
      // Only a single key changes atomically on every platform.
      remove: async (keys) => {
        for (const key of keys) {
          countWrite();
          await storage.remove([key]);
        }
      },
    };
  }

  createServices() {
    const { device } = this;
    const secrets = this.createStorage(device.secrets);
    return {
      defaultServerUrl: device.server.url,
      isServerUrlEditable: true,
      deviceName: 'Test phone',
      createId: randomUUID,
      clock: { now: () => device.getTime() },
      storage: this.createStorage(device.storage),
      secrets: { ...secrets, remove: (key) => secrets.remove([key]) },
      http: {
        fetch: async (url, init) => {
          this.assertRunning();
          if (!device.isOnline) throw new TypeError('Network request failed');
          return device.server.fetch(url, init);
        },
        createWebSocket: (url) => device.server.createWebSocket(url),
        createFilePart: async ({ name, mimeType, bytes }) => new File([bytes], name, { type: mimeType }),
      },
      network: { isOnline: () => device.isOnline, subscribe: (listener) => device.subscribe('network', listener) },
      lifecycle: { subscribeToForeground: (listener) => device.subscribe('foreground', listener) },
      instances: {
        runExclusive: (name, task) => device.runExclusive(name, task),
        broadcast: (message) => setImmediate(() => device.events.emit('message', message, this)),
        subscribe: (listener) => device.subscribe('message', (message, sender) => sender !== this && listener(message)),
      },
    };
  }
}
