import { packJsonArrays, parseJsonOrUndefined } from '../storage/json.js';
import { getUserStorage } from '../storage/scopeStorage.js';

const PART_LENGTH = 250_000;

function parseKey(key) {
  const [index, settledAt] = key.split('/');
  return { key, index: Number(index), settledAt };
}

/** Operations that have posted, kept to be sent again if the server is restored from an older backup. */
export class OperationArchive {
  constructor(storage, userId) {
    this.storage = getUserStorage(storage, userId, 'archive');
  }

  async append(settledEntries) {
    let index = (await this.listParts()).at(-1)?.index ?? 0;
    for (const { items, text } of packJsonArrays(settledEntries, PART_LENGTH)) {
      index += 1;
      await this.storage.set(`${index}/${items.at(-1).settledAt}`, text);
    }
  }

  /** Returns the entries in the order they posted. An unreadable part does not keep the others from being resent. */
  async readEntries() {
    const texts = await this.storage.getMany((await this.listParts()).map(({ key }) => key));
    return texts.flatMap((text) => parseJsonOrUndefined(text) ?? []);
  }

  async removeBefore(time) {
    const expiredParts = (await this.listParts()).filter(({ settledAt }) => settledAt < time);
    await this.storage.remove(expiredParts.map(({ key }) => key));
  }

  async clear() {
    await this.storage.remove(await this.storage.listKeys());
  }

  async listParts() {
    return (await this.storage.listKeys()).map(parseKey).sort((left, right) => left.index - right.index);
  }
}
