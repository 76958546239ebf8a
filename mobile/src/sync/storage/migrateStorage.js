import { getDeviceStorage } from './scopeStorage.js';

const VERSION_KEY = 'formatVersion';

/**
 * The function at index N upgrades the whole storage from format N + 1 to N + 2. The app can be killed during one, so
 * each must be safe to run again.
 */
const MIGRATIONS = [];

/** Brings `storage` to the current format. Refuses a later format, which this release might damage. */
export async function migrateStorage(storage, migrations = MIGRATIONS) {
  const deviceStorage = getDeviceStorage(storage);
  const currentVersion = migrations.length + 1;
  const storedVersion = await deviceStorage.get(VERSION_KEY);
  if (storedVersion === null) {
    await deviceStorage.set(VERSION_KEY, String(currentVersion));
    return;
  }
  if (Number(storedVersion) > currentVersion) {
    throw new Error('The data on this device was saved by a newer Roadtill. Update the app to open it.');
  }
  for (let version = Number(storedVersion); version < currentVersion; version += 1) {
    await migrations[version - 1](storage);
    await deviceStorage.set(VERSION_KEY, String(version + 1));
  }
}
