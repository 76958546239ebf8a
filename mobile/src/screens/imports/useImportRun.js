import { processImportRows } from '@roadtill/core';
import { useEffect, useRef, useState } from 'react';
import { useClient } from '../../store/index.js';

/** Previews a reading and applies it. `rows` is undefined until a preview is complete. */
export function useImportRun(kind, warehouseId) {
  const client = useClient();
  const [{ rows, countedAt, error }, setOutcome] = useState({});
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runAction(action, inputRows, readAt) {
    abortControllerRef.current = new AbortController();
    const outcome = await processImportRows(inputRows, {
      kind,
      action,
      signal: abortControllerRef.current.signal,
      sendBatch: (batch) =>
        client.api.post(`/imports/${kind}/${action}`, { rows: batch, warehouseId, countedAt: readAt }),
      onProgress: (counts) => setProgress({ action, ...counts }),
    });
    setProgress(null);
    const isPreviewed = outcome.rows.every(({ status }) => status);
    setOutcome({ rows: isPreviewed ? outcome.rows : undefined, countedAt: readAt, error: outcome.error });
  }

  return {
    rows,
    progress,
    error,
    async preview(reading) {
      // The server matches the rows, so this device's queued changes must reach it first.
      await client.syncNow();
      await runAction('preview', reading.rows, reading.readAt);
    },
    async apply() {
      await runAction('apply', rows, countedAt);
      client.syncNow();
    },
    stop: () => abortControllerRef.current.abort(),
    discardPreview: () => setOutcome({}),
  };
}
