import { getDistanceMeters, hasPin } from '../../common/geo.js';
import { MIN_GAIN_METERS } from './LocalSearch.js';
import { optimizePath } from './optimizePath.js';

// The work is a count and not a deadline, so a slow device gives the same answer as a fast one.
const ITERATIONS_PER_LOCATION = 10;
const MAX_ITERATIONS = 2000;
// A longer route is optimized in sections of this size, which keeps time and memory linear.
const MAX_SECTION_SIZE = 250;

/** Returns the straight-line length through the `stops` that have a pin. */
export function getRouteLengthMeters(stops, { roundTrip = false } = {}) {
  const points = stops.filter(hasPin);
  if (roundTrip && points.length > 0) points.push(points[0]);
  return points.slice(1).reduce((meters, point, index) => meters + getDistanceMeters(points[index], point), 0);
}

function groupByLocation(stops) {
  const locations = new Map();
  for (const stop of stops) {
    const { lat, lng } = stop;
    const key = `${lat},${lng}`;
    if (!locations.has(key)) locations.set(key, { lat, lng, stops: [] });
    locations.get(key).stops.push(stop);
  }
  return [...locations.values()];
}

/** Orders `locations` in bands that run east and west in turn, so that each section covers a compact area. */
function sortIntoBands(locations) {
  const bandCount = Math.ceil(Math.sqrt(locations.length / MAX_SECTION_SIZE));
  const bandSize = Math.ceil(locations.length / bandCount);
  const southToNorth = [...locations].sort((left, right) => left.lat - right.lat || left.lng - right.lng);
  return Array.from({ length: bandCount }, (_, bandIndex) => {
    const band = southToNorth.slice(bandIndex * bandSize, (bandIndex + 1) * bandSize);
    band.sort((left, right) => left.lng - right.lng || left.lat - right.lat);
    return bandIndex % 2 === 0 ? band : band.reverse();
  }).flat();
}

/** Returns `locations` in a short order from `start` to `end`. Either is null when that end is free. */
function orderLocations(start, locations, end) {
  const points = [start, ...sortIntoBands(locations), end];
  const sectionCount = Math.ceil(points.length / MAX_SECTION_SIZE);
  const iterationCount = Math.min(locations.length * ITERATIONS_PER_LOCATION, MAX_ITERATIONS) / sectionCount;
  for (let index = 0; index < points.length; index += MAX_SECTION_SIZE) {
    const section = points.slice(index, index + MAX_SECTION_SIZE + 1);
    points.splice(index, section.length, ...optimizePath(section, iterationCount));
  }
  return points.slice(1, -1);
}

/**
 * Returns the same `stops`, objects with `lat` and `lng`, in an order that is never longer. The first stays first,
 * and other stops without a pin go last. With `roundTrip` the way back to the start counts too.
 */
export function shortenRoute(stops, { roundTrip = false } = {}) {
  if (stops.length === 0) return [];
  const [firstStop, ...otherStops] = stops;
  const pinnedStops = stops.filter(hasPin);
  const locations = groupByLocation(pinnedStops);
  const start = hasPin(firstStop) || roundTrip ? locations.shift() : null;
  const orderedLocations = [start, ...orderLocations(start, locations, roundTrip ? start : null)];
  const reorderedStops = orderedLocations.flatMap((location) => location?.stops ?? []);

  const gain = getRouteLengthMeters(pinnedStops, { roundTrip }) - getRouteLengthMeters(reorderedStops, { roundTrip });
  return [
    ...(hasPin(firstStop) ? [] : [firstStop]),
    ...(gain >= MIN_GAIN_METERS ? reorderedStops : pinnedStops),
    ...otherStops.filter((stop) => !hasPin(stop)),
  ];
}
