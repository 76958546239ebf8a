import { act, fireEvent, screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../test/support/MemoryServer.js';
import { renderApp, settleRenders } from '../../test/renderApp.js';
import { TEST_POSITION } from '../../test/testServices.js';
import { LocationError } from '../device/LocationError.js';
import { GeofenceNotice } from './GeofenceNotice.js';

const DISTANT_PIN = { ...TEST_POSITION, lat: TEST_POSITION.lat + 0.009 };

async function renderGeofencedEditor(screenName, pin, services) {
  const server = new MemoryServer();
  const { company } = server;
  const customerId = company.addCustomer({ name: 'Hilltop Stores', ...pin });
  const invoiceId = company.sell({ ...company.buildOrderWithTotal(20), customerId });
  company.submit(company.adminId, 'company.update', { geofenceEnabled: true });
  const app = await renderApp({ server, screenName, params: { customerId, invoiceId }, services });
  return { ...app, company };
}

test.each(['OrderEditor', 'PaymentEditor', 'ReturnEditor'])(
  '%s shows the distance to a shop out of range',
  async (screenName) => {
    await renderGeofencedEditor(screenName, DISTANT_PIN);
    expect(screen.getByText('You are 1 km from Hilltop Stores. You need to be within 200 m.')).toBeOnTheScreen();
  },
);

test('denied permission blocks the action', async () => {
  const location = {
    getPosition: () => Promise.reject(new LocationError('permission_denied')),
    hasPermission: async () => false,
  };
  await renderGeofencedEditor('PaymentEditor', TEST_POSITION, { location });
  expect(screen.getByText('Location needed for this customer')).toBeOnTheScreen();
});

test('a shop with no pin is unblocked once a Manager accepts the requested pin', async () => {
  const { client, company } = await renderGeofencedEditor('PaymentEditor');
  fireEvent.press(screen.getByRole('button', { name: 'Set the pin here' }));
  await settleRenders();
  await act(() => client.syncNow());
  expect(screen.getByText('Pin requested')).toBeOnTheScreen();

  company.submit(company.managerId, 'review.accept', { id: company.records.list('reviewItems')[0].id });
  await act(() => client.syncNow());
  await settleRenders();
  expect(screen.UNSAFE_queryByType(GeofenceNotice)).toBeNull();
});
