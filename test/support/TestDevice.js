import { EventEmitter } from 'node:events';
import { MemoryStorage } from './MemoryStorage.js';
import { TestApp } from './TestApp.js';

/** A phone or a browser in Node: what outlives the app, and what its tabs share. */
export class TestDevice {
  storage = new MemoryStorage();
  secrets = new MemoryStorage();
  events = new EventEmitter();
  lockQueues = new Map();
  runningApps = new Set();
  isOnline = true;
  clockOffsetMs = 0;

  /** `server` is `{ url, clock, fetch, createWebSocket }`. */
  constructor(server) {
    this.server = server;
  }

  /** Starts the app. While one is running, a second is another tab. */
  async launch() {
    const app = new TestApp(this);
    this.runningApps.add(app);
    await app.client.start();
    return app;
  }

  async restart() {
    await this.shutDown();
    return this.launch();
  }

  async shutDown() {
    await Promise.all([...this.runningApps].map((app) => app.kill()));
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.events.emit('network', isOnline);
  }

  bringToForeground() {
    this.events.emit('foreground');
  }

  getTime() {
    return new Date(this.server.clock.now().getTime() + this.clockOffsetMs);
  }

  subscribe(eventName, listener) {
    this.events.on(eventName, listener);
    return () => this.events.off(eventName, listener);
  }

  runExclusive(name, task) {
    const result = (this.lockQueues.get(name) ?? Promise.resolve()).then(() => task());
    this.lockQueues.set(name, Promise.allSettled([result]));
    return result;
  }
}
