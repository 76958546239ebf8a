import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RouteScenario } from '../../test/RouteScenario.js';
import { listRepeatDates, MAX_ROUTE_STOPS } from './index.js';

test('a published route holds its stops in order', () => {
  assert.deepEqual(new RouteScenario().describeStops(), ['1 A planned', '2 B planned', '3 C planned']);
});

test('a rep cannot publish a route', () => {
  const scenario = new RouteScenario();
  const { repId, date } = scenario;
  assert.equal(scenario.submit(repId, 'route.publish', { repId, date, customerIds: [] }).error.code, 'forbidden');
});

const REFUSED_PLANS = [
  ['a past date', () => ({ date: '2027-03-09' }), /has passed/],
  ['a repeat beyond the planning horizon', () => ({ repeatDates: ['2028-03-11'] }), /366 days/],
  ['a user who is not a rep', ({ managerId }) => ({ repId: managerId }), /not an active Sales Rep/],
  ['an unknown customer', () => ({ customerIds: [randomUUID()] }), /not found/],
  [
    'too many stops',
    () => ({ customerIds: Array.from({ length: MAX_ROUTE_STOPS + 1 }, () => randomUUID()) }),
    /At most 200 stops/,
  ],
];

for (const [description, getFields, expectedMessage] of REFUSED_PLANS) {
  test(`a plan with ${description} is refused and changes nothing`, () => {
    const scenario = new RouteScenario();
    const routes = scenario.records.list('routes');
    assert.match(scenario.publish(['D'], getFields(scenario)).error.message, expectedMessage);
    assert.deepEqual(scenario.records.list('routes'), routes);
  });
}

test('fortnightly repeats include the end date', () => {
  assert.deepEqual(listRepeatDates('2027-03-10', { intervalDays: 14, untilDate: '2027-04-07' }), [
    '2027-03-24',
    '2027-04-07',
  ]);
});

test('a repeat copies the stops without the visits', () => {
  const scenario = new RouteScenario();
  scenario.checkIn('A');
  scenario.publish(['A', 'B'], { repeatDates: ['2027-03-17'] });
  assert.deepEqual(scenario.describeStops(scenario.repId, '2027-03-17'), ['1 A planned', '2 B planned']);
});

test('a repeated route notifies its rep once', () => {
  const scenario = new RouteScenario();
  scenario.publish(['A'], { repId: scenario.otherRepId, repeatDates: ['2027-03-17', '2027-03-24'] });
  const bodies = scenario.listNotifications(scenario.otherRepId).map(({ body }) => body);
  assert.deepEqual(bodies, ['manager planned 1 stop, repeated on 2 more days.']);
});

test('republishing keeps visited and skipped stops in their new order', () => {
  const scenario = new RouteScenario();
  scenario.checkIn('A');
  scenario.skip('B');
  scenario.publish(['D', 'B', 'A']);
  assert.deepEqual(scenario.describeStops(), ['1 D planned', '2 B skipped', '3 A visited']);
});

test('a plan that drops a stop and a check-in there give the same route in either order', () => {
  const steps = [(scenario) => scenario.checkIn('A'), (scenario) => scenario.publish(['C', 'B'])];
  for (const orderedSteps of [steps, steps.toReversed()]) {
    const scenario = new RouteScenario();
    for (const runStep of orderedSteps) runStep(scenario);
    assert.deepEqual(scenario.describeStops(), ['1 C planned', '2 B planned', '3 A visited unplanned']);
  }
});

test('a hand-over moves the remaining stops after those that the other rep has', () => {
  const scenario = new RouteScenario();
  scenario.publish(['D', 'C'], { repId: scenario.otherRepId });
  scenario.checkIn('A');
  scenario.handOver(scenario.repId, scenario.otherRepId);
  assert.deepEqual(scenario.describeStops(), ['1 A visited']);
  assert.deepEqual(scenario.describeStops(scenario.otherRepId), ['1 D planned', '2 C planned', '3 B planned']);
});

test('a route with no remaining stops cannot be handed over', () => {
  const scenario = new RouteScenario();
  assert.equal(scenario.handOver(scenario.otherRepId, scenario.repId).error.code, 'invalid_state');
});

test('a check-in that arrives after two hand-overs takes the stop off the last route', () => {
  const scenario = new RouteScenario();
  const thirdRepId = scenario.addUser('rep');
  scenario.handOver(scenario.repId, scenario.otherRepId);
  scenario.handOver(scenario.otherRepId, thirdRepId);
  scenario.checkIn('B');
  assert.deepEqual(scenario.describeStops(), ['1 B visited']);
  assert.deepEqual(scenario.describeStops(thirdRepId), ['1 A planned', '2 C planned']);
});

test('a route that is handed back no longer lists its hand-over', () => {
  const scenario = new RouteScenario();
  scenario.handOver(scenario.repId, scenario.otherRepId);
  scenario.handOver(scenario.otherRepId, scenario.repId);
  const route = scenario.records.list('routes').find(({ repId }) => repId === scenario.repId);
  assert.equal(route.stops.length, 3);
  assert.deepEqual(route.handedOver, []);
});
