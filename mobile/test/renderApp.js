import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { act, render } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { MemoryServer, TEST_PASSWORD } from '../../test/support/MemoryServer.js';
import { TestDevice } from '../../test/support/TestDevice.js';
import { App } from '../src/App.js';
import { createAddressCodec } from '../src/navigation/linking.js';
import { SCREENS } from '../src/navigation/screens.js';
import { useClient } from '../src/store/index.js';
import { createTestServices } from './testServices.js';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Start-up is a chain of renders and asynchronous steps: fonts, the cache, the link, then the screen's own queries.
const SETTLE_ROUNDS = 8;

/** Lets pending promises and the renders that they cause run. */
export async function settleRenders() {
  for (let round = 0; round < SETTLE_ROUNDS; round += 1) await act(() => waitForNextTask());
}

/** Returns a TestDevice on which the user has signed in and the app has then been closed. */
export async function createSignedInDevice(server, userId = server.company.repId) {
  const device = new TestDevice(server);
  const { client } = await device.launch();
  await client.signIn({ email: server.company.records.get('users', userId).email, password: TEST_PASSWORD });
  await client.syncNow();
  await device.shutDown();
  return device;
}

/**
 * Renders the whole app at phone size on the real client, and opens `screenName` by its link.
 * Pass `server` and `userId` (default: the rep), or a prepared `device`. `services` replace the defaults.
 */
export async function renderApp({ server = new MemoryServer(), userId, device, screenName, params, services } = {}) {
  const app = { device: device ?? (await createSignedInDevice(server, userId)) };
  app.services = { ...createTestServices(app.device), ...services };

  function ClientProbe() {
    app.client = useClient();
    return null;
  }

  const address = screenName && createAddressCodec(SCREENS, '').formatAddress({ name: screenName, params });
  Linking.getInitialURL.mockResolvedValue(address ? `roadtill:/${address}` : null);
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  render(
    <App services={app.services}>
      <ClientProbe />
    </App>,
  );
  await settleRenders();
  return app;
}
