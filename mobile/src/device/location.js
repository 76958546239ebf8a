import * as Location from 'expo-location';
import { LocationError } from './LocationError.js';

const POSITION_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // On Android, this is the greatest age of a cached fix that may be returned.
  timeInterval: 0,
  // Declining Android's dialog would return the app to the foreground, where screens locate again and reopen it.
  mayShowUserSettingsDialog: false,
};

const hasPermission = async () => (await Location.getForegroundPermissionsAsync()).granted;

export const location = {
  async getPosition() {
    // Android pauses the app even to request a granted permission, which would make screens locate in a loop.
    const isGranted = (await hasPermission()) || (await Location.requestForegroundPermissionsAsync()).granted;
    if (!isGranted) throw new LocationError('permission_denied');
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

  hasPermission,
};
