import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { createEmptyDatabase } from '../../test/testDatabase.js';
import { isUnavailableError } from '../services/database/errors.js';
import { connectDatabase } from './database.js';

test('a connection that is cut as it opens fails as unavailable, without an uncaught error', async (context) => {
  const { url, drop } = await createEmptyDatabase();
  context.after(drop);
  const { connect } = pg.Client.prototype;
  function connectAndFail(callback) {
    connect.call(this, (error) => {
      callback(error);
      this.connection.stream.destroy(new Error('read ECONNRESET'));
    });
  }
  context.mock.method(pg.Client.prototype, 'connect', connectAndFail, { times: 1 });
  await assert.rejects(connectDatabase(url), isUnavailableError);
});
