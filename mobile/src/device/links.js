import { hasPin } from '@roadtill/core';
import { Linking, Platform } from 'react-native';
import { buildTelephoneUrl, encodeDestination } from './linkUrls.js';

function buildAppleMapsUrl(place) {
  const destination = encodeDestination(place);
  return hasPin(place) ? `maps://?ll=${destination}&q=${encodeURIComponent(place.label)}` : `maps://?q=${destination}`;
}

function buildGeoUrl(place) {
  // Parentheses delimit the label, so it cannot contain any.
  const label = hasPin(place) ? `(${encodeURIComponent(place.label.replace(/[()]/g, ''))})` : '';
  return `geo:0,0?q=${encodeDestination(place)}${label}`;
}

export const links = {
  openMaps: (place) => Linking.openURL(Platform.OS === 'ios' ? buildAppleMapsUrl(place) : buildGeoUrl(place)),
  call: (phone) => Linking.openURL(buildTelephoneUrl(phone)),
};
