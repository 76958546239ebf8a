import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

const STORE_NAME = 'entries';

// By default a browser reports a commit before it reaches the disk, so a power cut could lose a confirmed sale.
function createDurableStore(databaseName) {
  const withStore = createStore(databaseName, STORE_NAME);
  return (mode, callback) =>
    withStore('readonly', ({ transaction: { db } }) =>
      callback(db.transaction(STORE_NAME, mode, { durability: 'strict' }).objectStore(STORE_NAME)),
    );
}

export function createStorage() {
  const store = createDurableStore('roadtill');
  // Asks the browser not to evict the queue when the disk runs low.
  navigator.storage.persist();
  return {
    get: async (key) => (await get(key, store)) ?? null,
    getMany: async (requestedKeys) => (await getMany(requestedKeys, store)).map((value) => value ?? null),
    set: (key, value) => set(key, value, store),
    remove: (removedKeys) => delMany(removedKeys, store),
    listKeys: () => keys(store),
  };
}

export function createSecrets() {
  const store = createDurableStore('roadtill-secrets');
  return {
    get: async (key) => (await get(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
  };
}
