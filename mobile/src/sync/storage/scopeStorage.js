import { StorageFullError } from '../errors.js';

/** Returns the part of `storage` whose keys start with `prefix`. A rejected write becomes a StorageFullError. */
export function scopeStorage(storage, prefix) {
  const addPrefix = (key) => prefix + key;
  return {
    get: (key) => storage.get(addPrefix(key)),
    getMany: async (keys) => (keys.length > 0 ? storage.getMany(keys.map(addPrefix)) : []),
    async set(key, value) {
      try {
        await storage.set(addPrefix(key), value);
      } catch (cause) {
        throw new StorageFullError(cause);
      }
    },
    async remove(keys) {
      if (keys.length > 0) await storage.remove(keys.map(addPrefix));
    },
    async listKeys() {
      const keys = await storage.listKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export function getDeviceStorage(storage) {
  return scopeStorage(storage, 'device/');
}

/** `area` is "queue", "archive", "cache", "drafts" or "signatures". */
export function getUserStorage(storage, userId, area) {
  return scopeStorage(storage, `users/${userId}/${area}/`);
}
