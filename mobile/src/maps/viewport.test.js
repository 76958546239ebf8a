import { getDistanceMeters } from '@roadtill/core';
import { findPinAtPixel, fitViewport, getScaleBar, projectPoint, unprojectPixel } from './viewport.js';

const SIZE = { width: 360, height: 200 };
const PADDING = { top: 20, right: 70, bottom: 40, left: 20 };

describe.each([
  [
    'at a high latitude',
    [
      { lat: 69.65, lng: 18.9 },
      { lat: 69.66, lng: 19.05 },
    ],
  ],
  [
    'across the 180th meridian',
    [
      { lat: -16.8, lng: 179.98 },
      { lat: -16.85, lng: -179.97 },
    ],
  ],
])('two pins %s', (_description, pins) => {
  const viewport = fitViewport(pins, SIZE, PADDING);
  const [first, second] = pins.map((pin) => projectPoint(viewport, pin));

  test('are as far apart as the scale bar says', () => {
    const { meters, width } = getScaleBar(viewport);
    const drawnMeters = (Math.hypot(first.x - second.x, first.y - second.y) / width) * meters;
    expect(drawnMeters / getDistanceMeters(...pins)).toBeCloseTo(1, 2);
  });

  test('are centred inside the padding', () => {
    expect((first.x + second.x) / 2).toBeCloseTo(155, 0);
    expect((first.y + second.y) / 2).toBeCloseTo(90, 0);
  });

  test('are read back from their pixels', () => {
    expect(getDistanceMeters(unprojectPixel(viewport, second), pins[1])).toBeLessThan(0.01);
  });

  test('are hit only within the touch radius', () => {
    expect(findPinAtPixel(viewport, pins, { x: second.x + 20, y: second.y }, 22)).toBe(pins[1]);
    expect(findPinAtPixel(viewport, pins, { x: second.x + 24, y: second.y }, 22)).toBeUndefined();
  });
});
