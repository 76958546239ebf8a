/** A key-value store with the limits of AsyncStorage on Android. Sizes are in characters. */
export class MemoryStorage {
  values = new Map();
  size = 0;
  capacity = Infinity;
  /** A larger value is stored, but reading it fails. */
  maxReadableSize = 2 * 1024 * 1024;

  async get(key) {
    const value = this.values.get(key) ?? null;
    if (value?.length > this.maxReadableSize) throw new Error(`Value of key "${key}" is too large to read`);
    return value;
  }

  getMany(keys) {
    return Promise.all(keys.map((key) => this.get(key)));
  }

  async set(key, value) {
    const growth = value.length - (this.values.get(key)?.length ?? 0);
    if (growth > 0 && this.size + growth > this.capacity) throw new Error('Storage is full');
    this.values.set(key, value);
    this.size += growth;
  }

  async remove(keys) {
    for (const key of keys) {
      this.size -= this.values.get(key)?.length ?? 0;
      this.values.delete(key);
    }
  }

  async listKeys() {
    return [...this.values.keys()];
  }

  findKeys(pattern) {
    return [...this.values.keys()].filter((key) => pattern.test(key));
  }
}
