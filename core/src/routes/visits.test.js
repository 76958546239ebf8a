import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RouteScenario } from '../../test/RouteScenario.js';
import { getVisitMinutes } from './index.js';

const NEAR_SHOP = { lat: 44.001, lng: 9, accuracyM: 8 };

const sellToShop = (scenario, name, total) =>
  scenario.sell({ ...scenario.buildOrderWithTotal(total), customerId: scenario.shopIds[name] });

test('a check-in stores its time and position on the stop', () => {
  const scenario = new RouteScenario();
  const checkInAt = scenario.timestamp;
  scenario.checkIn('B', { position: NEAR_SHOP });
  assert.deepEqual(scenario.getStops()[1], {
    customerId: scenario.shopIds.B,
    seq: 2,
    state: 'visited',
    checkInAt,
    lat: 44.001,
    lng: 9,
    outcome: null,
    isUnplanned: false,
  });
});

test('a visit stores its distance from the pin', () => {
  assert.equal(new RouteScenario().checkIn('A', { position: NEAR_SHOP }).distanceM, 111);
});

test('with the geofence off, a check-in without a fix is kept with no position', () => {
  const { state, position, distanceM } = new RouteScenario().checkIn('A');
  assert.deepEqual({ state, position, distanceM }, { state: 'in_progress', position: null, distanceM: null });
});

test('with the geofence on, a check-in needs a fix', () => {
  const scenario = new RouteScenario({ geofenceEnabled: true });
  const { error } = scenario.submit(scenario.repId, 'visit.checkIn', {
    id: randomUUID(),
    customerId: scenario.shopIds.A,
  });
  assert.equal(error.message, 'Location needed for this customer');
});

test('a check-in without a fix is kept if the phone did not know that the geofence was on', () => {
  const scenario = new RouteScenario();
  const seenAt = scenario.timestamp;
  scenario.submit(scenario.adminId, 'company.update', { geofenceEnabled: true });
  assert.equal(scenario.checkIn('A', {}, { seenAt }).state, 'in_progress');
});

test('a visit to a customer who is not on the route is added as unplanned', () => {
  const scenario = new RouteScenario();
  assert.equal(scenario.checkIn('D').isUnplanned, true);
  assert.equal(scenario.describeStops().at(-1), '4 D visited unplanned');
});

test('a check-in that syncs the next day belongs to the day it was made', () => {
  const scenario = new RouteScenario();
  const createdAt = scenario.timestamp;
  scenario.time += 86_400_000;
  assert.equal(scenario.checkIn('A', {}, { createdAt }).date, scenario.date);
  assert.equal(scenario.describeStops()[0], '1 A visited');
});

test('a check-out stores the length, the chosen outcome and the note', () => {
  const scenario = new RouteScenario();
  const openVisit = scenario.checkIn('A');
  scenario.time += 12 * 60_000;
  const visit = scenario.checkOut(openVisit, { outcome: 'buyerAway', note: 'Back at noon' });
  assert.deepEqual(
    [getVisitMinutes(visit), visit.note, scenario.getStops()[0].outcome],
    [12, 'Back at noon', 'buyerAway'],
  );
});

test('a visit counts only the sales to its own customer', () => {
  const scenario = new RouteScenario();
  const visit = scenario.checkIn('A');
  sellToShop(scenario, 'A', 45.1);
  sellToShop(scenario, 'B', 20);
  const { outcome, salesTotal } = scenario.checkOut(visit);
  assert.deepEqual({ outcome, salesTotal }, { outcome: 'sold', salesTotal: 45.1 });
});

test('a second visit does not count the sale of the first', () => {
  const scenario = new RouteScenario();
  sellToShop(scenario, 'A', 45);
  scenario.checkOut(scenario.checkIn('A'));
  const secondVisit = scenario.checkIn('A');
  scenario.submit(scenario.repId, 'payment.record', scenario.buildPayment(30, { customerId: scenario.shopIds.A }));
  const { outcome, salesTotal, collectedTotal } = scenario.checkOut(secondVisit);
  assert.deepEqual({ outcome, salesTotal, collectedTotal }, { outcome: 'paid', salesTotal: 0, collectedTotal: 30 });
});

test('a check-in completes a forgotten visit with its sales and no length', () => {
  const scenario = new RouteScenario();
  const { id } = scenario.checkIn('A');
  sellToShop(scenario, 'A', 45);
  scenario.checkIn('B');
  const { state, salesTotal, checkOutAt } = scenario.records.get('visits', id);
  assert.deepEqual({ state, salesTotal, checkOutAt }, { state: 'completed', salesTotal: 45, checkOutAt: null });
});

test('a rep cannot check out of the visit of another', () => {
  const scenario = new RouteScenario();
  const { id } = scenario.checkIn('A');
  assert.equal(scenario.submit(scenario.otherRepId, 'visit.checkOut', { id }).error.code, 'forbidden');
});

test('a check-in cannot overwrite another visit', () => {
  const scenario = new RouteScenario();
  const { id, customerId } = scenario.checkIn('A');
  assert.equal(scenario.submit(scenario.otherRepId, 'visit.checkIn', { id, customerId }).error.code, 'duplicate');
});

test('a skipped stop can still be visited', () => {
  const scenario = new RouteScenario();
  scenario.skip('A');
  scenario.checkIn('A');
  assert.equal(scenario.describeStops()[0], '1 A visited');
});

test('a skip does not undo a visit', () => {
  const scenario = new RouteScenario();
  scenario.checkIn('A');
  scenario.skip('A');
  assert.equal(scenario.describeStops()[0], '1 A visited');
});

test('a second pin request replaces the first', () => {
  const scenario = new RouteScenario();
  const { repId, customerId } = scenario;
  scenario.submit(repId, 'pin.request', { customerId, position: { lat: 1, lng: 1 } });
  scenario.submit(repId, 'pin.request', { customerId, position: NEAR_SHOP });
  const openItems = scenario.records.list('reviewItems').filter(({ state }) => state === 'open');
  assert.deepEqual(
    openItems.map(({ position }) => position),
    [NEAR_SHOP],
  );
});
