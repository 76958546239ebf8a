import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { writeOutgoingFile } from './outgoingFiles.js';

export const http = {
  fetch: (url, init) => fetch(url, init),
  createWebSocket: (url) => new WebSocket(url),
  // Expo's fetch rejects React Native's `{ uri }` parts. It reads an expo-file-system File.
  createFilePart: async (content) => writeOutgoingFile(content),
};

export const lifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

export function createNetwork() {
  const isOnlineStore = createStore(() => true);
  // `isConnected` is false on a network of unknown type, and `isInternetReachable` on a LAN that does reach the server.
  const applyNetworkState = ({ type }) => isOnlineStore.setState(type !== NetworkStateType.NONE);
  const readNetworkState = () => getNetworkStateAsync().then(applyNetworkState, () => isOnlineStore.setState(true));

  addNetworkStateListener(applyNetworkState);
  // A suspended app misses network events.
  lifecycle.subscribeToForeground(readNetworkState);
  readNetworkState();

  return {
    isOnline: isOnlineStore.getState,
    subscribe: (listener) => isOnlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
