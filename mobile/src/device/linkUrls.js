import { hasPin, normalizeDigits } from '@roadtill/core';

/** Returns the URL-encoded coordinates of `place`, or its address when it has no pin. */
export function encodeDestination(place) {
  return hasPin(place) ? `${place.lat},${place.lng}` : encodeURIComponent(place.address);
}

/** Dials the first number in `phone`: what follows a letter, slash or comma is an extension or another number. */
export function buildTelephoneUrl(phone) {
  const [firstNumber = ''] = normalizeDigits(phone).match(/\+?[\s(]*\d[\d\s().\u2010-\u2015-]*/) ?? [];
  // "(0)" after a country code is a trunk prefix, which an international call omits.
  return `tel:${firstNumber.replace(/^(\+[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
