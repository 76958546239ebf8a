import { buildExportFileName } from '@roadtill/core';
import { useToast } from '../hooks/index.js';
import { useClient, useServices, useSyncStatus, useToday } from '../store/index.js';

const EXPORT_TIMEOUT_MS = 600_000;

/** Returns `exportCsv(name, params)`, which downloads GET /exports/:name and saves it as a file. */
export function useExport() {
  const client = useClient();
  const { files } = useServices();
  const { isOnline, pendingCount } = useSyncStatus();
  const today = useToday();
  const toast = useToast();

  return async function exportCsv(name, params = {}) {
    if (!isOnline) {
      toast.showInfo('Exporting needs a connection.');
      return;
    }
    // The server writes the file, so queued documents must reach it first.
    if (pendingCount > 0) await client.syncNow();
    const bytes = await client.api.getBytes(`/exports/${name}`, params, { timeoutMs: EXPORT_TIMEOUT_MS });
    const fileName = buildExportFileName(name, params, today);
    const isSaved = await files.save({ name: fileName, mimeType: 'text/csv', bytes });
    if (isSaved) toast.showSuccess(`Saved ${fileName}`);
  };
}
