import { LocationError } from '@roadtill/mobile/src/device/LocationError.js';
import { useSettings } from './settings.js';

const STALE_FIX_AGE_MS = 15 * 60_000;
const ACCURACY_METERS = 8;

export const GPS_MODE_LABELS = {
  fix: 'Good fix',
  stale: '15 minutes old',
  mocked: 'Faked by an app',
  silent: 'Never answers',
  unavailable: 'Location is off',
  denied: 'Permission denied',
};

/** The `location` service, driven by the drawer. */
export const gps = {
  async getPosition() {
    const { gpsMode, gpsPosition } = useSettings.getState();
    if (gpsMode === 'denied') throw new LocationError('permission_denied');
    if (gpsMode === 'unavailable') throw new LocationError('unavailable');
    if (gpsMode === 'silent') return new Promise(() => {});
    return {
      lat: gpsPosition.lat,
      lng: gpsPosition.lng,
      accuracyM: ACCURACY_METERS,
      timestamp: Date.now() - (gpsMode === 'stale' ? STALE_FIX_AGE_MS : 0),
      isMocked: gpsMode === 'mocked',
    };
  },

  hasPermission: async () => useSettings.getState().gpsMode !== 'denied',
};
