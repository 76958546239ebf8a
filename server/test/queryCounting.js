import { mock } from 'node:test';
import pg from 'pg';

/** Returns the number of queries that this process sends to PostgreSQL while `action` is pending. */
export async function countQueries(action) {
  const querySpy = mock.method(pg.Client.prototype, 'query').mock;
  try {
    await action();
    return querySpy.callCount();
  } finally {
    querySpy.restore();
  }
}
