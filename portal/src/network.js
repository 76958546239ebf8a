import { createFile } from './files.js';
import { subscribeToEvents } from './subscribeToEvents.js';

export const http = {
  fetch: (url, init) => fetch(url, init),
  createWebSocket: (url) => new WebSocket(url),
  createFilePart: async (content) => createFile(content),
};

export const network = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) => subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
};

export const lifecycle = {
  subscribeToForeground: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => {
      if (document.visibilityState === 'visible') listener();
    }),
};
