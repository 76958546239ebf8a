import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getDistanceMeters, getRouteLengthMeters, hasPin, shortenRoute } from '../../index.js';

const TOLERANCE_METERS = 0.01;

const createStopArbitrary = (cellCount) =>
  fc
    .tuple(fc.nat(cellCount), fc.nat(cellCount))
    .map(([row, column]) => ({ lat: 44 + (0.2 * row) / cellCount, lng: 9 + (0.2 * column) / cellCount }));
const unpinnedStopArbitrary = fc.record({ lat: fc.constant(null), lng: fc.constant(null) });
const mixedStopsArbitrary = fc.array(
  fc.oneof(createStopArbitrary(3), createStopArbitrary(1000), unpinnedStopArbitrary),
  { minLength: 1, maxLength: 30, size: 'max' },
);

function assertProperty(stopsArbitrary, check) {
  fc.assert(fc.property(stopsArbitrary, fc.record({ roundTrip: fc.boolean() }), check), { seed: 4, numRuns: 60 });
}

const sampleStops = (count) => fc.sample(fc.noBias(createStopArbitrary(100_000)), { seed: 7, numRuns: count });

function shuffleAfterFirst([first, ...others]) {
  const [shuffled] = fc.sample(fc.shuffledSubarray(others, { minLength: others.length }), { seed: 11, numRuns: 1 });
  return [first, ...shuffled];
}

/** The Held-Karp dynamic program, which is exact. */
function computeOptimalLength([first, ...others], { roundTrip }) {
  const lengths = Array.from({ length: 2 ** others.length }, () => others.map(() => Infinity));
  for (let subset = 1; subset < lengths.length; subset++) {
    others.forEach((stop, last) => {
      const rest = subset & ~(1 << last);
      if (rest === subset) return;
      const candidates = lengths[rest].map((length, previous) => length + getDistanceMeters(others[previous], stop));
      lengths[subset][last] = rest === 0 ? getDistanceMeters(first, stop) : Math.min(...candidates);
    });
  }
  return Math.min(
    ...lengths.at(-1).map((length, last) => length + (roundTrip ? getDistanceMeters(others[last], first) : 0)),
  );
}

for (const count of [0, 1, 2]) {
  test(`a route of ${count} stops keeps its order`, () => {
    const stops = sampleStops(2).slice(0, count);
    assert.deepEqual(shortenRoute(stops), stops);
    assert.deepEqual(shortenRoute(stops, { roundTrip: true }), stops);
  });
}

test('the result holds the same objects, the first still first', () => {
  assertProperty(mixedStopsArbitrary, (stops, options) => {
    const result = shortenRoute(Object.freeze(stops), options);
    assert.equal(result[0], stops[0]);
    assert.equal(result.length, stops.length);
    assert.ok(stops.every((stop) => result.includes(stop)));
  });
});

test('stops without a pin go last in their given order', () => {
  assertProperty(mixedStopsArbitrary, (stops, options) => {
    const unpinnedStops = stops.slice(1).filter((stop) => !hasPin(stop));
    const lastStops = shortenRoute(stops, options).slice(stops.length - unpinnedStops.length);
    assert.ok(unpinnedStops.every((stop, index) => lastStops[index] === stop));
  });
});

test('the result is never longer than the input', () => {
  assertProperty(mixedStopsArbitrary, (stops, options) => {
    assert.ok(getRouteLengthMeters(shortenRoute(stops, options), options) <= getRouteLengthMeters(stops, options));
  });
});

test('routes of up to 11 stops reach the exact optimum', () => {
  assertProperty(fc.array(fc.noBias(createStopArbitrary(1000)), { minLength: 3, maxLength: 11 }), (stops, options) => {
    const length = getRouteLengthMeters(shortenRoute(stops, options), options);
    assert.ok(Math.abs(length - computeOptimalLength(stops, options)) < TOLERANCE_METERS);
  });
});

const GRID_STEP_DEGREES = 0.01;
const GRID_STEP_METERS = getDistanceMeters({ lat: 0, lng: 0 }, { lat: GRID_STEP_DEGREES, lng: 0 });
const GRID = Array.from({ length: 100 }, (_, index) => ({
  lat: Math.floor(index / 10) * GRID_STEP_DEGREES,
  lng: (index % 10) * GRID_STEP_DEGREES,
}));

for (const [roundTrip, legCount] of [
  [false, 99],
  [true, 100],
]) {
  test(`a shuffled 10 by 10 grid ends within 1% of ${legCount} unit steps when roundTrip is ${roundTrip}`, () => {
    const length = getRouteLengthMeters(shortenRoute(shuffleAfterFirst(GRID), { roundTrip }), { roundTrip });
    assert.ok(length < 1.01 * legCount * GRID_STEP_METERS);
  });
}

test('a round trip through 100 shuffled stops on a circle follows the circle', () => {
  const angles = Array.from({ length: 100 }, (_, index) => (index * Math.PI) / 50);
  const circle = angles.map((angle) => ({ lat: 0.1 * Math.sin(angle), lng: 0.1 * Math.cos(angle) }));
  const options = { roundTrip: true };
  const length = getRouteLengthMeters(shortenRoute(shuffleAfterFirst(circle), options), options);
  assert.ok(Math.abs(length - getRouteLengthMeters(circle, options)) < TOLERANCE_METERS);
});

test('stops across the 180th meridian are neighbors', () => {
  const stops = [179.8, -179.8, 179.9, -179.9].map((lng) => ({ lat: -16.8, lng }));
  assert.deepEqual(
    shortenRoute(stops).map(({ lng }) => lng),
    [179.8, 179.9, -179.9, -179.8],
  );
});

test('the same stops give the same result in any input order', () => {
  const stops = sampleStops(80);
  assert.deepEqual(shortenRoute(shuffleAfterFirst(stops)), shortenRoute(stops));
});

test('a route of several sections keeps every stop and loses nine tenths of a random length', () => {
  const stops = sampleStops(2000);
  const result = shortenRoute(stops);
  assert.equal(new Set(result).size, stops.length);
  assert.ok(getRouteLengthMeters(result) < getRouteLengthMeters(stops) / 10);
});
