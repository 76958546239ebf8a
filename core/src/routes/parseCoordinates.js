import { positionSchema } from '../common/schemas.js';
import { normalizeDigits } from '../common/text.js';

const MAX_LINK_LENGTH = 2000;
const MAX_PAIR_LENGTH = 100;
// About a centimetre.
const COORDINATE_DECIMALS = 7;

const UNREADABLE = { error: 'Enter the latitude and then the longitude, such as 51.5072, -0.1276.' };
const LINK_WITHOUT_COORDINATES = {
  error: 'This link has no coordinates in it. Open it, hold your finger on the shop, and copy the numbers shown.',
};

// In order of preference: "@" in a Google Maps link is only the centre of the view.
const LINK_PATTERNS = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|daddr|destination|coordinate)=(?:loc:)?(-?[\d.]+),[+ ]?(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /\/(?:place|search)\/(-?[\d.]+),[+ ]?(-?[\d.]+)/,
  /(?:[?&]ll=|\/@|^geo:(?!0,0\?))(-?[\d.]+),(-?[\d.]+)/,
];

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE_PATTERN = new RegExp(
  String.raw`^(?:(lat|lon|lng)[a-z]* ?[:=]? ?)?([nsew])? ?([-+])?(${NUMBER})` +
    String.raw`(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)? ?([nsew])?$`,
);
const AXES_BY_MARK = { lat: 'lat', n: 'lat', s: 'lat', lon: 'lng', lng: 'lng', e: 'lng', w: 'lng' };

function normalizeSymbols(text) {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/\u060c|%2c/g, ',')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/(?:[\s()[\]]|%20)+/g, ' ')
    .trim();
}

/** Returns `{ degrees, axis }`, where `axis` is undefined unless the text names it, or null for other text. */
function parseAngle(text) {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, label, prefix, sign, degreesText, minutesText = '0', secondsText = '0', suffix] = match;
  const [degrees, minutes, seconds] = [degreesText, minutesText, secondsText].map((part) =>
    Number(part.replace(',', '.')),
  );
  if ([prefix, sign, suffix].filter(Boolean).length > 1 || minutes >= 60 || seconds > 60) return null;
  const hemisphere = prefix ?? suffix;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = ['-', 's', 'w'].includes(sign ?? hemisphere);
  return { degrees: isNegative ? -magnitude : magnitude, axis: AXES_BY_MARK[label ?? hemisphere] };
}

/** A comma may be a decimal mark or the separator, so each possible separator is tried. */
function listReadings(text) {
  return [...text.matchAll(/ ?[,;/] ?| /g)]
    .map(({ 0: separator, index }) => [text.slice(0, index), text.slice(index + separator.length)].map(parseAngle))
    .filter(([first, second]) => first && second)
    .map(([first, second]) => (first.axis === 'lng' || second.axis === 'lat' ? [second, first] : [first, second]))
    .filter(([lat, lng]) => lat.axis !== 'lng' && lng.axis !== 'lat')
    .map((angles) => angles.map(({ degrees }) => degrees));
}

function validatePoint(coordinates) {
  const [lat, lng] = coordinates.map((degrees) => Number(Number(degrees).toFixed(COORDINATE_DECIMALS)));
  const { data, error } = positionSchema.safeParse({ lat, lng });
  return error ? { error: error.issues[0].message } : { point: data };
}

/**
 * Parses decimal degrees, degrees with minutes and seconds, or a map app's link.
 * Returns `{ point: { lat, lng } }`, or `{ error }` with a message for the person who pasted `text`.
 */
export function parseCoordinates(text) {
  if (text.length > MAX_LINK_LENGTH) return UNREADABLE;
  const cleanText = normalizeSymbols(text);
  if (/https?:\/\/|^geo:/.test(cleanText)) {
    const match = LINK_PATTERNS.map((pattern) => pattern.exec(cleanText)).find(Boolean);
    return match ? validatePoint(match.slice(1)) : LINK_WITHOUT_COORDINATES;
  }
  // "51,50" is more likely half of a pair than a point at whole degrees.
  if (cleanText.length > MAX_PAIR_LENGTH || /^-?\d+,\d+$/.test(cleanText)) return UNREADABLE;
  const readings = listReadings(cleanText);
  return readings.length === 1 ? validatePoint(readings[0]) : UNREADABLE;
}

export function formatCoordinates({ lat, lng }) {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}
