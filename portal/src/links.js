import { buildTelephoneUrl, encodeDestination } from '@roadtill/mobile/src/device/linkUrls.js';

export const links = {
  async openMaps(place) {
    window.open(`https://www.google.com/maps/search/?api=1&query=${encodeDestination(place)}`, '_blank', 'noreferrer');
  },

  async call(phone) {
    window.location.assign(buildTelephoneUrl(phone));
  },
};
