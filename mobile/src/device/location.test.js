import * as Location from 'expo-location';
import { location } from './location.js';

jest.mock('expo-location');

const FIX = { coords: { latitude: 51.5, longitude: -0.12, accuracy: 6 }, timestamp: 1_800_000_000_000 };

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
});

test('getPosition returns the fix with its own timestamp', async () => {
  const expected = { lat: 51.5, lng: -0.12, accuracyM: 6, timestamp: FIX.timestamp, isMocked: false };

  expect(await location.getPosition()).toEqual(expected);
});

test('getPosition reports a mocked fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ ...FIX, mocked: true });

  expect(await location.getPosition()).toMatchObject({ isMocked: true });
});

test('getPosition rejects with permission_denied when the user refuses', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location.getPosition()).rejects.toMatchObject({ code: 'permission_denied' });
});

test('getPosition rejects with unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(location.getPosition()).rejects.toMatchObject({ code: 'unavailable' });
});

test('getPosition opens no system dialog once it has permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  await location.getPosition();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('hasPermission does not prompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
