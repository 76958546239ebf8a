import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createNetwork, http } from './network.js';

jest.mock('expo-network');

async function startNetwork(state) {
  getNetworkStateAsync.mockResolvedValue(state);
  const network = createNetwork();
  await waitForNextTask();
  return network;
}

test('a phone that starts in airplane mode is offline', async () => {
  expect((await startNetwork({ type: 'NONE' })).isOnline()).toBe(false);
});

test('a network of unknown type without internet access counts as online', async () => {
  const network = await startNetwork({ type: 'UNKNOWN', isConnected: false, isInternetReachable: false });

  expect(network.isOnline()).toBe(true);
});

test('a subscriber is called only when the phone goes offline or online', async () => {
  const listener = jest.fn();
  (await startNetwork({ type: 'WIFI' })).subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  for (const type of ['CELLULAR', 'NONE', 'NONE', 'WIFI']) emitState({ type });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the state is read again when the app comes to the foreground', async () => {
  const network = await startNetwork({ type: 'NONE' });
  getNetworkStateAsync.mockResolvedValue({ type: 'WIFI' });
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');
  await waitForNextTask();

  expect(network.isOnline()).toBe(true);
});

test('an upload part has the name and bytes() that Expo’s fetch reads', async () => {
  const part = await http.createFilePart({
    name: 'signature.png',
    mimeType: 'image/png',
    bytes: Uint8Array.of(137, 80),
  });

  expect(part.name).toBe('signature.png');
  expect([...(await part.bytes())]).toEqual([137, 80]);
});
