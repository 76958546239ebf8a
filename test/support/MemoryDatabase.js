import { addDaysToDate, COLLECTIONS, RecordStore } from '@roadtill/core';
import { TestCompany } from '../../core/test/TestCompany.js';

const SYNCED_COLLECTIONS = Object.keys(COLLECTIONS).filter((name) => !COLLECTIONS[name].isServerOnly);
const DOCUMENT_COLLECTIONS = ['orders', 'invoices', 'creditNotes', 'payments', 'paymentReversals'];
const HISTORY_DAYS = 400;
const RECENT_DAYS = 14;
const MILLISECONDS_PER_DAY = 86_400_000;

function groupByCollection(rows) {
  const changes = {};
  for (const { collection, record } of rows) (changes[collection] ??= []).push(record);
  return changes;
}

/** The in-memory server's company. Writes run core's PushProcessor. */
export class MemoryDatabase extends TestCompany {
  signaturesByUrl = new Map();
  /** The `{ after, until }` timestamp ranges whose commits a restore has undone. */
  lostRanges = [];

  advanceDays(dayCount) {
    this.time += dayCount * MILLISECONDS_PER_DAY;
  }

  isKnownCommit(timestamp) {
    return !this.lostRanges.some(({ after, until }) => timestamp > after && timestamp <= until);
  }

  createBackup() {
    const rows = this.selectRows(Object.keys(COLLECTIONS), () => true);
    return { timestamp: this.timestamp, rows, signatures: [...this.signaturesByUrl] };
  }

  restore({ timestamp, rows, signatures }) {
    this.lostRanges.push({ after: timestamp, until: this.timestamp });
    this.time += 1000;
    this.records = new RecordStore();
    for (const { collection, record } of rows) this.records.put(collection, record);
    this.signaturesByUrl = new Map(signatures);
  }

  saveSignature(userId, id, bytes) {
    const signatureUrl = `/media/signatures/${id}`;
    this.time += 1000;
    this.signaturesByUrl.set(signatureUrl, bytes);
    this.records.put('users', { ...this.records.get('users', userId), signatureUrl, updatedAt: this.timestamp });
    return signatureUrl;
  }

  /** Pages by offset, so a test must not write between the pages of one pull. */
  pull({ since, page = 0 }, pageSize) {
    const { timestamp } = this;
    const isSelected = since ? (record) => record.updatedAt > since : (record) => this.isInWorkingSet(record);
    const rows = this.selectRows(SYNCED_COLLECTIONS, isSelected);
    const end = Math.min(Number(page) + pageSize, rows.length);
    return {
      timestamp,
      serverTime: timestamp,
      nextPage: end < rows.length ? String(end) : null,
      progress: since ? undefined : end / rows.length,
      changes: groupByCollection(rows.slice(Number(page), end)),
      removed: {},
    };
  }

  readHistory(customerIds) {
    const from = addDaysToDate(this.timestamp.slice(0, 10), -HISTORY_DAYS);
    const isSelected = ({ customerId, date }) => date >= from && customerIds.includes(customerId);
    return {
      timestamp: this.timestamp,
      histories: customerIds.map((customerId) => ({ customerId, from })),
      changes: groupByCollection(this.selectRows(DOCUMENT_COLLECTIONS, isSelected)),
    };
  }

  readRelatedDocuments(collection, id) {
    const { customerId } = this.records.get(collection, id);
    return groupByCollection(this.selectRows(DOCUMENT_COLLECTIONS, (record) => record.customerId === customerId));
  }

  isInWorkingSet({ date, state, residual, unallocated, updatedAt }) {
    const isOpen = ['draft', 'confirmed'].includes(state) || residual > 0 || unallocated > 0;
    return !date || isOpen || Date.parse(updatedAt) >= this.time - RECENT_DAYS * MILLISECONDS_PER_DAY;
  }

  selectRows(collections, isSelected) {
    return collections.flatMap((collection) =>
      this.records
        .list(collection)
        .filter(isSelected)
        .map((record) => ({ collection, record })),
    );
  }
}
