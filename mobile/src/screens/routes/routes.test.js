import { addDaysToDate, getRoute, listPlannedCustomerIds } from '@roadtill/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../../test/support/MemoryServer.js';
import { renderApp, settleRenders } from '../../../test/renderApp.js';
import { MapView } from '../../device/MapView.js';

const DEGREES_PER_KILOMETER = 1 / 111.195;

/** Opens `screenName` for a company whose rep has the route A, D, B, C through shops 1 km apart in a line. */
async function renderWithRoute(userKey, screenName) {
  const server = new MemoryServer();
  const { company } = server;
  const { managerId, repId } = company;
  const date = company.timestamp.slice(0, 10);
  const customerIds = [0, 3, 1, 2].map((index) =>
    company.addCustomer({ name: 'ABCD'[index], lat: index * DEGREES_PER_KILOMETER, lng: 9 }),
  );
  company.submit(managerId, 'route.publish', { repId, date, customerIds });
  const app = await renderApp({ server, userId: company[userKey], screenName, params: { repId } });

  async function getSyncedPlan(planRepId, planDate) {
    await act(() => app.client.syncNow());
    return listPlannedCustomerIds(getRoute(company.records, planRepId, planDate));
  }
  return { ...app, company, date, customerIds, getSyncedPlan };
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleRenders();
}

const listMapPins = () => screen.UNSAFE_getByType(MapView).props.pins.map(({ label, title }) => `${label}${title}`);

describe('planning', () => {
  test('Shorten reorders the stops and shows the distance saved', async () => {
    await renderWithRoute('managerId', 'RoutePlanner');
    await pressControl('Shorten');
    expect(await screen.findByText('3 km saved')).toBeOnTheScreen();
    expect(listMapPins()).toEqual(['1A', '2B', '3C', '4D']);
  });

  test('Undo restores the order before Shorten', async () => {
    await renderWithRoute('managerId', 'RoutePlanner');
    await pressControl('Shorten');
    await pressControl('Undo');
    expect(listMapPins()).toEqual(['1A', '2D', '3B', '4C']);
  });

  test('a week is filled from the week before', async () => {
    const { company, date, customerIds, getSyncedPlan } = await renderWithRoute('managerId', 'Routes');
    await pressControl('Next week');
    await pressControl('Copy the week before');
    await pressControl('Publish 1 route');
    expect(await getSyncedPlan(company.repId, addDaysToDate(date, 7))).toEqual(customerIds);
  });

  test('a route is handed to another rep', async () => {
    const { company, date, customerIds, getSyncedPlan } = await renderWithRoute('managerId', 'Route');
    await pressControl('Hand over');
    await pressControl(/of their own/, 'radio');
    await pressControl('Hand over 4 stops');
    expect(await getSyncedPlan(company.otherRepId, date)).toEqual(customerIds);
  });
});

describe('the map', () => {
  const querySketch = () => screen.queryByLabelText('Map of stops: 1 A, 2 D, 3 B, 4 C');

  function layOutSketch() {
    fireEvent(screen.getByTestId('map-sketch'), 'layout', { nativeEvent: { layout: { width: 358, height: 168 } } });
  }

  async function renderLoadedMap() {
    const app = await renderWithRoute('repId', 'Today');
    layOutSketch();
    expect(querySketch()).toBeOnTheScreen();
    act(() => screen.UNSAFE_getByType(MapView).props.onLoad());
    return app;
  }

  test('replaces the sketch once it has loaded', async () => {
    await renderLoadedMap();
    expect(querySketch()).toBeNull();
  });

  test.each([
    ['it fails', () => screen.UNSAFE_getByType(MapView).props.onError(new Error('Key refused'))],
    ['the signal is lost', ({ device }) => device.setOnline(false)],
  ])('gives way to the sketch when %s', async (_cause, breakMap) => {
    const app = await renderLoadedMap();
    await act(async () => breakMap(app));
    layOutSketch();
    expect(querySketch()).toBeOnTheScreen();
  });

  test('hands the next stop to the maps app', async () => {
    const { services } = await renderWithRoute('repId', 'Today');
    await pressControl('Open in maps');
    expect(services.links.openMaps).toHaveBeenCalledWith({ lat: 0, lng: 9, label: 'A', address: '' });
  });
});

test('a customer picker lists the visited customer first, then the remaining stops in route order', async () => {
  const { client, company, customerIds, services } = await renderWithRoute('repId', 'Today');
  company.submit(company.repId, 'visit.checkIn', { id: services.createId(), customerId: customerIds[2] });
  await act(() => client.syncNow());

  await pressControl('New order');

  expect(screen.getAllByText(/^[A-D]$/).map(({ props }) => props.children)).toEqual(['B', 'A', 'D', 'C']);
});
