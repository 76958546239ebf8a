import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { MemoryServer, TEST_PASSWORD } from '../../../../test/support/MemoryServer.js';
import { TestDevice } from '../../../../test/support/TestDevice.js';
import { fillField, pressButton } from '../../../test/interactions.js';
import { renderApp } from '../../../test/renderApp.js';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0KGgo=' }));

async function signInAtAddress(server, serverAddress) {
  const services = { defaultServerUrl: '', isServerUrlEditable: true };
  const { client } = await renderApp({ device: new TestDevice(server), services });
  await fillField('Server address', serverAddress);
  await fillField('E-mail', server.company.records.get('users', server.company.repId).email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  return client.store.getState().session;
}

function drawStroke(points) {
  act(() => fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, points));
}

test('a phone built without a server address asks for it and signs in there', async () => {
  const server = new MemoryServer();

  expect(await signInAtAddress(server, ` ${server.url}/portal/ `)).toMatchObject({
    status: 'ready',
    serverUrl: server.url,
  });
});

test('a blank server address is explained beside its field', async () => {
  await signInAtAddress(new MemoryServer(), '');

  expect(screen.getByText('Enter the server address that your Admin gave you.')).toBeOnTheScreen();
});

test('a stray tap cannot be saved as a signature', async () => {
  await renderApp({ screenName: 'Signature' });

  drawStroke([{ x: 50, y: 50 }]);

  expect(screen.getByRole('button', { name: 'Clear' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Save signature' })).toBeDisabled();
});

test('a signature redone offline shows on Profile at once', async () => {
  const { device } = await renderApp({ screenName: 'Profile' });
  act(() => device.setOnline(false));

  await pressButton('Sign again');
  drawStroke([10, 40, 80, 120, 160].map((x) => ({ x, y: 50 })));
  await pressButton('Save signature');

  expect(await screen.findByLabelText('Signature')).toHaveProp('source', { uri: 'data:image/png;base64,iVBORw0KGgo=' });
});
