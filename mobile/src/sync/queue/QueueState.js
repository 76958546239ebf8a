import { packJsonArrays } from '../storage/json.js';
import { getLatestTime } from '../time.js';
import { getEntryDefinition, getEntryId } from './entries.js';

const SNAPSHOT_PART_LENGTH = 250_000;

function getResultFields({ status, number, error }, timestamp) {
  if (status !== 'failed') return { status: 'applied', appliedAt: timestamp, number };
  // The entry is not at fault. It goes again when the failure that holds it up is resolved.
  return error.code === 'dependency_failed' ? { status: 'pending' } : { status: 'failed', error };
}

/** A user's queue in memory: the result of applying the journal's events in order. */
export class QueueState {
  /** In queue order. Entries are immutable. */
  entriesById = new Map();
  /** `{ operation, commitId, number, summary, settledAt }` of what has posted and is not yet in the archive. */
  settledEntries = [];
  issuedByNumber = new Map();
  lastRunningNumber = 0;
  /** `{ key, revision }` of the draft that a commit last consumed. */
  discardedDraft = null;
  /** The newest timestamp that a push returned. */
  checkpoint = null;
  /** How many server restores this queue has seen. */
  epoch = 0;

  listEntries() {
    return [...this.entriesById.values()];
  }

  applyEvent(event) {
    switch (event.type) {
      case 'snapshot':
        return this.applySnapshot(event);
      case 'commit':
        return this.applyCommit(event);
      case 'update':
        return event.ids.forEach((id) => this.updateEntry(id, event.fields));
      case 'results':
        this.checkpoint = getLatestTime(this.checkpoint, event.timestamp);
        return event.results.forEach((result) => this.updateEntry(result.id, getResultFields(result, event.timestamp)));
      case 'settle':
        return this.applySettlement(event);
      case 'discard':
        return event.ids.forEach((id) => this.withdrawEntry(id));
      default:
        throw new Error(`Unknown queue event type "${event.type}"`);
    }
  }

  /** Returns the events that rebuild this state with `overrides`, leaving out `settledEntries`. */
  toSnapshotEvents(overrides) {
    const { entries = this.listEntries(), issuedNumbers = [...this.issuedByNumber.values()], ...fields } = overrides;
    const { lastRunningNumber, discardedDraft, checkpoint, epoch } = this;
    const splitList = (name, list) =>
      packJsonArrays(list, SNAPSHOT_PART_LENGTH).map(({ items }) => ({ [name]: items }));
    return [
      { fields: { lastRunningNumber, discardedDraft, checkpoint, epoch, ...fields } },
      ...splitList('entries', entries),
      ...splitList('issuedNumbers', issuedNumbers),
    ].map((part) => ({ type: 'snapshot', ...part }));
  }

  applySnapshot({ fields, entries = [], issuedNumbers = [] }) {
    Object.assign(this, fields);
    for (const entry of entries) this.entriesById.set(getEntryId(entry), entry);
    for (const issued of issuedNumbers) this.issuedByNumber.set(issued.tmpNumber, issued);
  }

  /** An addition with `positionId` takes the position of that removed entry; the others go last. */
  applyCommit({ additions, removedIds = [], retriedIds = [], lastRunningNumber, discardedDraft }) {
    const previousIds = additions.some(({ positionId }) => positionId) ? [...this.entriesById.keys()] : null;
    for (const id of removedIds) this.withdrawEntry(id);
    for (const id of retriedIds) this.updateEntry(id, { status: 'pending' });
    for (const { entry } of additions) this.addEntry(entry);
    if (previousIds) this.restorePositions(previousIds, additions);
    this.lastRunningNumber = lastRunningNumber ?? this.lastRunningNumber;
    this.discardedDraft = discardedDraft ?? this.discardedDraft;
  }

  restorePositions(previousIds, additions) {
    const listAddedAt = (id) => additions.filter(({ positionId }) => positionId === id).map(({ entry }) => entry);
    const entries = previousIds.flatMap((id) => this.entriesById.get(id) ?? listAddedAt(id));
    this.entriesById = new Map(entries.map((entry) => [getEntryId(entry), entry]));
  }

  applySettlement({ postedIds, droppedIds, numbersById = {}, settledAt }) {
    for (const id of postedIds) {
      const { operation, commitId, number = numbersById[id], summary } = this.entriesById.get(id);
      this.settledEntries.push({ operation, commitId, number, summary, settledAt });
    }
    for (const id of [...postedIds, ...droppedIds]) this.entriesById.delete(id);
  }

  addEntry(entry) {
    this.entriesById.set(getEntryId(entry), entry);
    this.recordIssuedNumber(entry, { isWithdrawn: false });
  }

  updateEntry(id, fields) {
    this.entriesById.set(id, { ...this.entriesById.get(id), ...fields });
  }

  withdrawEntry(id) {
    this.recordIssuedNumber(this.entriesById.get(id), { isWithdrawn: true });
    this.entriesById.delete(id);
  }

  recordIssuedNumber(entry, { isWithdrawn }) {
    if (!entry.ownsNumber) return;
    const { tmpNumber, id } = entry.operation.payload;
    const { collection } = getEntryDefinition(entry);
    this.issuedByNumber.set(tmpNumber, { tmpNumber, collection, id, issuedAt: entry.operation.createdAt, isWithdrawn });
  }
}
