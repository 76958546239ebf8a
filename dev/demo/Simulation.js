import { randomUUID } from 'node:crypto';
import { getDateInZone, parseOperation, PushProcessor, RecordOverlay, RecordStore } from '@roadtill/core';
import { listTables, selectStoredRecords, writeCompanyRecords } from '@roadtill/server';
import { TmpNumbers } from './TmpNumbers.js';

const DEVICE_ID = 'demo';

// Append-only logs, which the simulated operations never read back.
const LOG_COLLECTIONS = ['operations', 'stockMovements'];

function rethrowError(error) {
  throw error;
}

/**
 * Runs operations through the server's own PushProcessor on a copy of the company in memory, and stores many days of
 * them in one commit. One push for each sale would take minutes for a year.
 */
export class Simulation {
  /** Operations that were skipped because the rules refused them, as after a user turns a feature off. */
  refusals = [];

  static async load(dependencies, companyId) {
    const storedRecords = new RecordStore();
    for (const { collection } of listTables()) {
      if (LOG_COLLECTIONS.includes(collection)) continue;
      const records = await selectStoredRecords(dependencies.database, { companyId, collection });
      for (const record of records) storedRecords.put(collection, record);
    }
    return new Simulation(dependencies, companyId, storedRecords);
  }

  constructor(dependencies, companyId, storedRecords) {
    this.dependencies = dependencies;
    this.companyId = companyId;
    this.records = new RecordOverlay(storedRecords);
    this.tmpNumbers = new TmpNumbers(storedRecords);
  }

  get company() {
    return this.records.get('companies', this.companyId);
  }

  /** Returns the date of the last simulated operation, or undefined if there is none. */
  async findLastDate() {
    const [operation] = await selectStoredRecords(this.dependencies.database, {
      companyId: this.companyId,
      collection: 'operations',
      where: 'device_id = $deviceId',
      bind: { deviceId: DEVICE_ID },
      orderBy: 'created_at DESC',
      limit: 1,
    });
    return operation && getDateInZone(operation.createdAt, this.company.timeZone);
  }

  /** Applies all of the `[type, payload]` pairs in `operations` as `actor` at `time`, or none. Returns whether it did. */
  submit(time, actor, operations, { isFailureExpected = false } = {}) {
    const records = new RecordOverlay(this.records);
    const environment = { records, actorId: actor.id, deviceId: DEVICE_ID, timestamp: time };
    const processor = new PushProcessor({ ...environment, createId: randomUUID, onUnexpectedError: rethrowError });
    const numberedOperations = this.tmpNumbers.numberOperations(records, actor, operations);
    for (const [sequence, [type, payload]] of numberedOperations.entries()) {
      const { error } = processor.process(
        parseOperation({ id: randomUUID(), sequence, type, createdAt: time, payload }),
      );
      if (error && !isFailureExpected) {
        this.refusals.push({ time, type, message: error.message });
        return false;
      }
    }
    records.commit();
    this.lastOperationTime = time;
    return true;
  }

  /** Stores the changes so far, on a clock set to the time of the last operation. */
  async commit() {
    const { changed, base } = this.records;
    if (changed.listCollections().length === 0) return;
    const clock = { now: () => new Date(this.lastOperationTime) };
    await writeCompanyRecords({ ...this.dependencies, clock }, this.companyId, ({ records }) => {
      for (const collection of changed.listCollections()) {
        for (const record of changed.list(collection)) records.put(collection, record);
      }
    });
    this.records.commit();
    this.records = new RecordOverlay(base);
  }
}
