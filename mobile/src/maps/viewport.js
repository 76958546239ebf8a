import { getDistanceMeters } from '@roadtill/core';

// A viewport is `{ center: { lat, lng }, metersPerPixel, width, height }`, in an equirectangular projection.

const METERS_PER_DEGREE = getDistanceMeters({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
const MIN_FITTED_METERS_PER_PIXEL = 1.5;
const METERS_PER_PIXEL_RANGE = [0.05, 100_000];
// Longitude has no scale at a pole.
const LATITUDE_RANGE = [-89.9, 89.9];
const MAX_SCALE_BAR_WIDTH = 80;

const clamp = (value, [min, max]) => Math.min(max, Math.max(min, value));
const wrapLongitude = (degrees) => degrees - 360 * Math.round(degrees / 360);
const getLongitudeScale = ({ lat }) => Math.cos((lat * Math.PI) / 180);
const normalizePoint = (lat, lng) => ({ lat: clamp(lat, LATITUDE_RANGE), lng: wrapLongitude(lng) });

export function projectPoint({ center, metersPerPixel, width, height }, { lat, lng }) {
  const pixelsPerDegree = METERS_PER_DEGREE / metersPerPixel;
  return {
    x: width / 2 + wrapLongitude(lng - center.lng) * getLongitudeScale(center) * pixelsPerDegree,
    y: height / 2 - (lat - center.lat) * pixelsPerDegree,
  };
}

export function unprojectPixel({ center, metersPerPixel, width, height }, { x, y }) {
  const degreesPerPixel = metersPerPixel / METERS_PER_DEGREE;
  return normalizePoint(
    center.lat - (y - height / 2) * degreesPerPixel,
    center.lng + ((x - width / 2) * degreesPerPixel) / getLongitudeScale(center),
  );
}

/** Moves the content by `changeX` and `changeY` pixels. */
export function panViewport(viewport, { changeX, changeY }) {
  const center = unprojectPixel(viewport, { x: viewport.width / 2 - changeX, y: viewport.height / 2 - changeY });
  return { ...viewport, center };
}

export function zoomViewport(viewport, factor) {
  return { ...viewport, metersPerPixel: clamp(viewport.metersPerPixel / factor, METERS_PER_PIXEL_RANGE) };
}

/** Returns the viewport that shows all of `points`, of which there is at least one, inside `padding`. */
export function fitViewport(points, { width, height }, { top, right, bottom, left }) {
  const latitudes = points.map(({ lat }) => lat);
  // Offsets from one point keep a route that crosses the 180th meridian in one piece.
  const offsets = points.map(({ lng }) => wrapLongitude(lng - points[0].lng));
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...offsets), Math.max(...offsets)];
  const center = normalizePoint((south + north) / 2, points[0].lng + (west + east) / 2);
  const metersPerPixel = Math.max(
    ((north - south) * METERS_PER_DEGREE) / (height - top - bottom),
    ((east - west) * METERS_PER_DEGREE * getLongitudeScale(center)) / (width - left - right),
    MIN_FITTED_METERS_PER_PIXEL,
  );
  return panViewport(
    { center, metersPerPixel, width, height },
    { changeX: (left - right) / 2, changeY: (top - bottom) / 2 },
  );
}

/** Returns the pin nearest to `pixel` within `radius` pixels, or undefined. */
export function findPinAtPixel(viewport, pins, pixel, radius) {
  let nearestPin;
  let nearestDistance = radius;
  for (const pin of pins) {
    const { x, y } = projectPoint(viewport, pin);
    const distance = Math.hypot(x - pixel.x, y - pixel.y);
    if (distance < nearestDistance) [nearestPin, nearestDistance] = [pin, distance];
  }
  return nearestPin;
}

/** Returns a round distance and its width in pixels. */
export function getScaleBar({ metersPerPixel }) {
  const maxMeters = metersPerPixel * MAX_SCALE_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * ([5, 2].find((step) => step * magnitude <= maxMeters) ?? 1);
  return { meters, width: meters / metersPerPixel };
}
