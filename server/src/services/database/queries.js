import { QueryTypes, Transaction } from 'sequelize';

/** Runs `sql`, whose `$name` placeholders take their values from `bind`, and returns its rows. */
export function selectRows(database, sql, bind, transaction) {
  return database.query(sql, { bind, transaction, type: QueryTypes.SELECT });
}

/** Calls `read(transaction)` in a transaction whose queries all see the same committed state. */
export function readSnapshot(database, read) {
  return database.transaction({ isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ }, read);
}

/** Collects the bind values of a statement that is assembled from parts. */
export class BindParameters {
  count = 0;

  constructor(namedValues) {
    this.values = { ...namedValues };
  }

  /** Returns the placeholder of `value`, cast to `sqlType`. */
  add(value, sqlType) {
    this.count += 1;
    this.values[`parameter${this.count}`] = value;
    return `$parameter${this.count}::${sqlType}`;
  }
}
