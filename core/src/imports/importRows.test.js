import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormatters } from '../common/format.js';
import { describeImportRow, IMPORT_KINDS, isUnappliedImportRow, processImportRows } from './index.js';

const { batchSize } = IMPORT_KINDS.products;
const PREVIEWED_ROWS = Array.from({ length: batchSize + 1 }, (_, index) => ({
  rowNumber: index + 2,
  values: {},
  status: 'added',
}));

const acceptBatch = (rows) => ({ results: rows.map(({ rowNumber }) => ({ rowNumber, status: 'added' })) });
const applyRows = (rows, options) => processImportRows(rows, { kind: 'products', action: 'apply', ...options });

test('a failed run is resumed with only the rows that were not applied', async (context) => {
  const sendBatch = context.mock.fn(acceptBatch);
  sendBatch.mock.mockImplementationOnce(() => Promise.reject(new Error('Offline')), 1);
  const { rows, error } = await applyRows(PREVIEWED_ROWS, { sendBatch });
  await applyRows(rows, { sendBatch });
  assert.equal(error.message, 'Offline');
  assert.deepEqual(
    sendBatch.mock.calls.map((call) => call.arguments[0].length),
    [batchSize, 1, 1],
  );
});

test('an aborted run ends after the batch in flight', async () => {
  const controller = new AbortController();
  const { rows } = await applyRows(PREVIEWED_ROWS, {
    sendBatch: acceptBatch,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  assert.equal(rows.filter(isUnappliedImportRow).length, 1);
});

test('a change is described with its old and new values', () => {
  const formatters = createFormatters({ currency: 'USD', timeZone: 'UTC' }, 'en-US');
  const row = { before: { creditLimit: null }, after: { creditLimit: 1500 } };
  assert.equal(describeImportRow('customers', row, formatters), 'Credit limit: none → $1,500.00');
});
