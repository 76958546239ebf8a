import { getDateInZone } from '../common/dates.js';
import { createFormatters } from '../common/format.js';
import { RuleError } from '../common/RuleError.js';
import { COLLECTIONS } from './collections.js';

const formattersByCompany = new WeakMap();

/** Clamps the device's time between `seenAt` and `timestamp`, so a wrong clock cannot move a document far. */
function getOccurredAt({ createdAt, seenAt }, timestamp) {
  const earliest = seenAt && seenAt > createdAt ? seenAt : createdAt;
  return earliest < timestamp ? earliest : timestamp;
}

/** Everything an operation's `apply` may read or change. See `applyOperation` for the environment's fields. */
export class OperationContext {
  /** The reason for each flag raised, by flag name. */
  flagMessages = new Map();

  constructor(operation, { records, actorId, timestamp, isServer = false, isOverride = false, createId, applyNested }) {
    this.operation = operation;
    this.records = records;
    this.timestamp = timestamp;
    this.isServer = isServer;
    this.isOverride = isOverride;
    this.createId = createId;
    this.applyNested = applyNested;
    this.actor = records.get('users', actorId);
    /** When the user performed the operation. */
    this.occurredAt = getOccurredAt(operation, timestamp);
    /** The company's date at `occurredAt`. */
    this.date = getDateInZone(this.occurredAt, this.company.timeZone);
  }

  get company() {
    return this.records.get('companies', this.actor.companyId);
  }

  get formatters() {
    const { company } = this;
    if (!formattersByCompany.has(company)) formattersByCompany.set(company, createFormatters(company));
    return formattersByCompany.get(company);
  }

  getRequired(collection, id) {
    const record = this.records.get(collection, id);
    if (!record) throw new RuleError('not_found', `That ${COLLECTIONS[collection].label} was not found.`);
    return record;
  }

  /** Stamps and stores `record`, which must be a new object: stored records are immutable. */
  save(collection, record) {
    record.updatedAt = this.timestamp;
    if (this.isServer || !COLLECTIONS[collection].isServerOnly) this.records.put(collection, record);
    return record;
  }

  /** Refuses the operation unless rules are overridden. Rules that nothing may waive throw RuleError directly. */
  refuseUnlessOverridden(code, message, details) {
    if (!this.isOverride) throw new RuleError(code, message, details);
  }

  /** Accepts the operation but marks its document for a Manager's review. */
  addFlag(flag, message) {
    if (!this.flagMessages.has(flag)) this.flagMessages.set(flag, message);
  }

  /** Tells whether a change committed at `changedAt` was unknown to the device that made the operation. */
  isUnseenChange(changedAt) {
    const { seenAt } = this.operation;
    return Boolean(this.isServer && seenAt && changedAt && changedAt > seenAt);
  }
}
