import { UnreadableQueueError } from '../errors.js';
import { getUserStorage } from '../storage/scopeStorage.js';
import { QueueState } from './QueueState.js';

const GENERATION_KEY = 'generation';

const getEventKey = (generation, index) => `${generation}/${index}`;
const isKeyOfGeneration = (key, generation) => key.startsWith(`${generation}/`);

/**
 * A user's queue in storage, as an append-only list of events. Each event is one key, so every change is atomic and
 * costs the same however long the queue is. The caller holds the user's storage lock.
 */
export class QueueJournal {
  state = new QueueState();
  generation = null;
  eventCount = 0;

  constructor(storage, userId) {
    this.storage = getUserStorage(storage, userId, 'queue');
  }

  /** Reads the events that this instance has not seen. Returns whether there were any. */
  async refresh() {
    try {
      const nextKey = getEventKey(this.generation, this.eventCount);
      const [generationText, nextEventText] = await this.storage.getMany([GENERATION_KEY, nextKey]);
      const generation = JSON.parse(generationText ?? '0');
      if (generation === this.generation && nextEventText === null) return false;
      await this.readEvents(generation);
      return true;
    } catch (cause) {
      // The state may hold only some of the events, so the next attempt starts over.
      this.generation = null;
      throw new UnreadableQueueError(cause);
    }
  }

  async append(event) {
    await this.storage.set(getEventKey(this.generation, this.eventCount), JSON.stringify(event));
    this.eventCount += 1;
    this.state.applyEvent(event);
  }

  /** Replaces the journal by a snapshot with `overrides`. Writing the generation key switches to it atomically. */
  async rewrite(overrides) {
    const events = this.state.toSnapshotEvents(overrides);
    const generation = this.generation + 1;
    await this.removeOtherGenerations();
    try {
      for (const [index, event] of events.entries()) {
        await this.storage.set(getEventKey(generation, index), JSON.stringify(event));
      }
      await this.storage.set(GENERATION_KEY, JSON.stringify(generation));
    } finally {
      // Storage decides which generation is current, also after a failed write.
      await this.refresh();
      await this.removeOtherGenerations();
    }
  }

  async readEvents(generation) {
    const storedKeys = await this.storage.listKeys();
    const eventCount = storedKeys.filter((key) => isKeyOfGeneration(key, generation)).length;
    if (eventCount === 0 && storedKeys.length > 0) throw new Error(`Queue generation ${generation} has no events`);

    const isContinuation = generation === this.generation;
    const allKeys = Array.from({ length: eventCount }, (_, index) => getEventKey(generation, index));
    const texts = await this.storage.getMany(allKeys.slice(isContinuation ? this.eventCount : 0));
    if (texts.includes(null)) throw new Error(`Queue generation ${generation} is missing an event`);

    const state = isContinuation ? this.state : new QueueState();
    for (const text of texts) state.applyEvent(JSON.parse(text));
    Object.assign(this, { state, generation, eventCount });
  }

  async removeOtherGenerations() {
    const keys = await this.storage.listKeys();
    await this.storage.remove(keys.filter((key) => key !== GENERATION_KEY && !isKeyOfGeneration(key, this.generation)));
  }
}
