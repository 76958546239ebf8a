import { useMemo } from 'react';

// About 500 m of latitude, so that a single pin is shown with its streets.
const MIN_SPAN_DEGREES = 0.005;
const MARGIN_FACTOR = 1.3;

function getPaddedRange(values) {
  if (values.length === 0) return [];
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const center = (min + max) / 2;
  const halfSpan = Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES) / 2;
  return [center - halfSpan, center + halfSpan];
}

/**
 * Returns `{ south, north, west, east }` around `pins`, or around `position` when there are none, or else null.
 * The object is stable while the area is, so reordering or recolouring pins does not undo the user's zoom.
 */
export function useMapBounds(pins, position) {
  const points = pins.length > 0 ? pins : [position].filter(Boolean);
  const [south, north] = getPaddedRange(points.map((point) => point.lat));
  const [west, east] = getPaddedRange(points.map((point) => point.lng));
  return useMemo(() => (south === undefined ? null : { south, north, west, east }), [south, north, west, east]);
}
