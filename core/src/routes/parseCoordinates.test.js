import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCoordinates, parseCoordinates } from './parseCoordinates.js';

const POINT = { lat: 44.0425, lng: -123.0925 };

const READABLE_TEXTS = [
  '44.0425, -123.0925',
  '44.0425,-123.0925',
  ' 44.0425\t−123.0925\n',
  '(44.04250000000001, -123.09250000000002)',
  '44,0425, -123,0925',
  '44,0425; -123,0925',
  '44,0425,-123,0925',
  '44.0425° N, 123.0925° W',
  '123.0925W 44.0425N',
  `44°02'33.0"N 123°05'33.0"W`,
  '44° 2′ 33″ N, 123° 5′ 33″ W',
  `N 44° 2.55' W 123° 5.55'`,
  'Longitude: -123.0925, Latitude: 44.0425',
  '٤٤٫٠٤٢٥، -١٢٣٫٠٩٢٥',
  'geo:44.0425,-123.0925;u=10',
  'geo:0,0?q=44.0425,-123.0925(7-Eleven)',
  'https://www.google.com/maps/@44.0425,-123.0925,17z',
  'https://www.google.com/maps/place/Shop/@44.1,-123.2,15z/data=!4m6!8m2!3d44.0425!4d-123.0925!16s',
  'Corner Pantry https://maps.google.com/?q=44.0425%2C-123.0925',
  'https://maps.apple.com/?ll=44.0425,-123.0925&q=Dropped%20Pin',
  'https://www.openstreetmap.org/?mlat=44.0425&mlon=-123.0925#map=17/44.1/-123.2',
];

for (const text of READABLE_TEXTS) {
  test(`reads ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseCoordinates(text), { point: POINT });
  });
}

const REFUSED_TEXTS = [
  ['44.0425', /latitude and then the longitude/],
  ['44,04', /latitude and then the longitude/],
  ['44,04,12', /latitude and then the longitude/],
  ['44.04 N, 12.09 S', /latitude and then the longitude/],
  ['-44.04 S, 12.09 E', /latitude and then the longitude/],
  [`44°72'N 12°05'E`, /latitude and then the longitude/],
  ['14 Quay Road', /latitude and then the longitude/],
  ['-123.0925, 44.0425', /Latitude must be/],
  ['44.0425, 223.0925', /Longitude must be/],
  ['https://maps.app.goo.gl/AbCdEf123', /link has no coordinates/],
  ['geo:0,0?q=Quay+Road', /link has no coordinates/],
];

for (const [text, expectedMessage] of REFUSED_TEXTS) {
  test(`refuses ${JSON.stringify(text)}`, () => {
    assert.match(parseCoordinates(text).error, expectedMessage);
  });
}

test('formatted coordinates read back as the same point', () => {
  const point = { lat: -0.000001, lng: 179.999999 };
  assert.deepEqual(parseCoordinates(formatCoordinates(point)), { point });
});
