import { LocationError } from '@roadtill/mobile/src/device/LocationError.js';

export const location = {
  getPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords, timestamp }) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            timestamp,
            isMocked: false,
          }),
        (cause) =>
          reject(
            new LocationError(cause.code === cause.PERMISSION_DENIED ? 'permission_denied' : 'unavailable', { cause }),
          ),
        { enableHighAccuracy: true, maximumAge: 0 },
      );
    }),

  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted';
  },
};
