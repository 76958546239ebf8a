import { IMPORT_KINDS } from './importKinds.js';

// A row is `{ rowNumber, label, values?, status?, message?, before?, after?, isApplied? }`. Reading a file gives it
// `values` or a final `status`; a preview gives it a `status` and the fields as they are `before` and `after`.

export const IMPORT_STATUSES = ['added', 'changed', 'unchanged', 'skipped', 'refused'];

export function isUnappliedImportRow({ status, isApplied }) {
  return !isApplied && (status === 'added' || status === 'changed');
}

export function countImportStatuses(rows) {
  const counts = Object.fromEntries(IMPORT_STATUSES.map((status) => [status, 0]));
  for (const { status } of rows) counts[status] += 1;
  return counts;
}

/**
 * Previews or applies `rows`, one batch at a time. Returns `{ rows, error }` with the results so far merged in, so
 * that a call that failed or was aborted is resumed by passing its rows again.
 *
 * @param {'preview'|'apply'} options.action
 * @param {Function} options.sendBatch Takes `[{ rowNumber, values }]` and resolves to `{ results }` in that order.
 */
export async function processImportRows(rows, { kind, action, sendBatch, onProgress, signal }) {
  const { batchSize } = IMPORT_KINDS[kind];
  const isApplied = action === 'apply';
  const pendingRows = rows.filter((row) => !row.status || (isApplied && isUnappliedImportRow(row)));
  const processedRows = new Map();
  let error;
  try {
    for (let start = 0; start < pendingRows.length && !signal?.aborted; start += batchSize) {
      onProgress?.({ doneCount: start, totalCount: pendingRows.length });
      const batch = pendingRows.slice(start, start + batchSize);
      const { results } = await sendBatch(batch.map(({ rowNumber, values }) => ({ rowNumber, values })));
      batch.forEach(({ rowNumber, label, values }, index) => {
        processedRows.set(rowNumber, { label, values, ...results[index], isApplied });
      });
    }
  } catch (cause) {
    error = cause;
  }
  return { rows: rows.map((row) => processedRows.get(row.rowNumber) ?? row), error };
}
