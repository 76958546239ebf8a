import { parseJsonOrUndefined } from './storage/json.js';
import { getUserStorage } from './storage/scopeStorage.js';

/**
 * A user's half-typed forms. A commit names the revision of the draft that it consumes, so a saved sale never comes
 * back as a draft, even when the app is killed before the draft's key is removed.
 */
export class Drafts {
  constructor(replica) {
    this.replica = replica;
    this.storage = getUserStorage(replica.services.storage, replica.userId, 'drafts');
  }

  /** Resolves with the saved value, or undefined. */
  async load(key) {
    const draft = await this.read(key);
    return draft && !this.isDiscarded(draft) ? draft.value : undefined;
  }

  save(key, value) {
    const text = JSON.stringify({ revision: this.replica.services.createId(), value });
    return this.replica.transact(() => this.replica.writeWithEviction(() => this.storage.set(key, text)));
  }

  remove(key) {
    return this.replica.transact(() => this.storage.remove([key]));
  }

  /** Resolves with `{ key, revision }` of the stored draft, or undefined. */
  async identify(key) {
    const draft = await this.read(key);
    return draft && { key, revision: draft.revision };
  }

  async removeDiscarded() {
    const { discardedDraft } = this.replica.queue;
    try {
      const draft = discardedDraft && (await this.read(discardedDraft.key));
      if (draft && this.isDiscarded(draft)) await this.storage.remove([discardedDraft.key]);
    } catch {
      // The commit is durable and must not be reported as failed. `load` hides the draft.
    }
  }

  isDiscarded({ revision }) {
    return revision === this.replica.queue.discardedDraft?.revision;
  }

  async read(key) {
    return parseJsonOrUndefined(await this.storage.get(key));
  }
}
