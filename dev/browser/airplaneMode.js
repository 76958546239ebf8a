import { useSettings } from './settings.js';

const isAirplaneMode = () => useSettings.getState().isAirplaneMode;

function subscribeToAirplaneMode(listener) {
  return useSettings.subscribe((settings, previous) => {
    if (settings.isAirplaneMode !== previous.isAirplaneMode) listener();
  });
}

function assertConnected() {
  if (isAirplaneMode()) throw new TypeError('Failed to fetch: airplane mode is on');
}

/** Wraps `http` and `network` in a switch that cuts the app off while the page itself can still be reloaded. */
export function withAirplaneMode({ http, network }) {
  const isOnline = () => network.isOnline() && !isAirplaneMode();

  return {
    http: {
      ...http,

      async fetch(url, init) {
        assertConnected();
        const response = await http.fetch(url, init);
        // A request in flight reaches the server and loses its response, as on a phone.
        assertConnected();
        return response;
      },

      createWebSocket(url) {
        const socket = http.createWebSocket(url);
        const closeIfOffline = () => isAirplaneMode() && socket.close();
        socket.addEventListener('close', subscribeToAirplaneMode(closeIfOffline));
        closeIfOffline();
        return socket;
      },
    },

    network: {
      isOnline,

      subscribe(listener) {
        const notify = () => listener(isOnline());
        const subscriptions = [network.subscribe(notify), subscribeToAirplaneMode(notify)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}
