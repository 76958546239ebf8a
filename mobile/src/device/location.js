import * as Location from 'expo-location';
import { LocationError } from './LocationError.js';

// On Android, `timeInterval` is the greatest age of a cached fix that may be returned.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 0 };

export const location = {
  async getPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new LocationError('permission_denied');
    try {
      const { coords, timestamp, mocked } = await Location.getCurrentPositionAsync(POSITION_OPTIONS);
      return {
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestamp,
        isMocked: mocked === true,
      };
    } catch (cause) {
      throw new LocationError('unavailable', { cause });
    }
  },

  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
};
