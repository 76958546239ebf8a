import { joinIndexKey } from '@roadtill/core';
import { getTable } from '../../models/index.js';

/*
 * A lookup tracks which keys of one access path are loaded. `request(key)` tells whether the key is loaded, and
 * queues it if not. `takeClauses(parameters)` returns the SQL `{ from, where }` that selects the queued keys, and marks
 * them loaded.
 */

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

// PostgreSQL rejects a malformed UUID, where a store in memory finds nothing.
export const isValidKey = (column, value) => column.sqlType !== 'uuid' || UUID_PATTERN.test(value);

export class CollectionLookup {
  isLoaded = false;

  constructor(collection) {
    this.table = getTable(collection);
  }

  request() {
    return this.isLoaded;
  }

  takeClauses() {
    this.isLoaded = true;
    return { from: this.table.name, where: 'TRUE' };
  }
}

export class IdLookup {
  loadedIds = new Set();
  queuedIds = new Set();

  constructor(collection) {
    this.table = getTable(collection);
  }

  request(id) {
    if (this.loadedIds.has(id)) return true;
    this.queuedIds.add(id);
    return false;
  }

  takeClauses(parameters) {
    const column = this.table.columnsByField.get('id');
    const ids = [...this.queuedIds].filter((id) => isValidKey(column, id));
    for (const id of this.queuedIds) this.loadedIds.add(id);
    this.queuedIds.clear();

    // With `id = ANY(…)` the planner scans every row of a company that its statistics do not know yet. Only the
    // primary key gives this range of one id in order, so the plan does not depend on statistics.
    const { name } = this.table;
    const from = `
      unnest(${parameters.add(ids, `${column.sqlType}[]`)}) requested_id, LATERAL (
        SELECT * FROM ${name} WHERE company_id = (SELECT $companyId::uuid) AND id BETWEEN requested_id AND requested_id
        ORDER BY id LIMIT 1
      ) ${name}`;
    return { from, where: 'TRUE' };
  }
}

/** Translates one of core's `defineIndex` declarations to SQL. */
export class IndexLookup {
  /** The lowest `minimumField` value loaded, by index key. The values are null for an index without that field. */
  loadedMinimums = new Map();
  queuedValues = new Map();
  queuedMinimum = null;

  constructor(index) {
    this.index = index;
    this.table = getTable(index.collection);
    this.columns = index.fields.map((field) => this.getColumn(field));
  }

  getColumn(field) {
    const column = this.table.columnsByField.get(field);
    if (!column) throw new TypeError(`Index field ${this.table.collection}.${field} has no column`);
    return column;
  }

  request(values) {
    const keyValues = values.slice(0, this.columns.length);
    if (keyValues.includes(null)) throw new TypeError(`Index lookup on ${this.table.collection} has a null key`);
    const key = joinIndexKey(keyValues);
    const minimum = this.index.minimumField ? values.at(-1) : null;
    if (this.loadedMinimums.has(key) && (minimum === null || this.loadedMinimums.get(key) <= minimum)) return true;
    this.queuedValues.set(key, keyValues);
    if (this.queuedMinimum === null || minimum < this.queuedMinimum) this.queuedMinimum = minimum;
    return false;
  }

  takeClauses(parameters) {
    const { where, positiveField, minimumField } = this.index;
    const buildComparison = (field, operator, value) => {
      const { name, sqlType } = this.getColumn(field);
      return value === null ? `${name} IS NULL` : `${name} ${operator} ${parameters.add(value, sqlType)}`;
    };
    const conditions = Object.entries(where).map(([field, value]) => buildComparison(field, '=', value));
    if (positiveField) conditions.push(buildComparison(positiveField, '>', 0));
    if (minimumField) conditions.push(buildComparison(minimumField, '>=', this.queuedMinimum));
    conditions.push(this.buildKeySql(parameters));

    for (const key of this.queuedValues.keys()) this.loadedMinimums.set(key, this.queuedMinimum);
    this.queuedValues.clear();
    this.queuedMinimum = null;
    return { from: this.table.name, where: conditions.join(' AND ') };
  }

  buildKeySql(parameters) {
    const { columns } = this;
    const tuples = [...this.queuedValues.values()].filter((tuple) =>
      columns.every((column, position) => isValidKey(column, tuple[position])),
    );
    const arrays = columns.map(({ sqlType }, position) => {
      const values = tuples.map((tuple) => tuple[position]);
      return parameters.add(values, `${sqlType}[]`);
    });
    if (columns.length === 1) return `${columns[0].name} = ANY(${arrays[0]})`;
    return `(${columns.map(({ name }) => name).join(', ')}) IN (SELECT * FROM unnest(${arrays.join(', ')}))`;
  }
}
