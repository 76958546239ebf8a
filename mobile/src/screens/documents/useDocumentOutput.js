import { PAPERS } from '@roadtill/core';
import { isNetworkError } from '../../components/index.js';
import { useToast } from '../../hooks/index.js';
import { useClient, useServices, useSyncStatus } from '../../store/index.js';

const getDeviceLocale = () => new Intl.NumberFormat().resolvedOptions().locale;

/** Returns the share, download and print actions for the `document` of a DocumentViewer, rendered as `html`. */
export function useDocumentOutput(document, { html, paper }) {
  const client = useClient();
  const toast = useToast();
  const { files, print, share } = useServices();
  const { isOnline, pendingCount } = useSyncStatus();
  const printJob = { html, page: PAPERS[paper] };

  /** Resolves with the PDF's bytes, or with null when the server cannot provide them. */
  async function fetchServerPdf() {
    if (!document.serverPdf || !isOnline) return null;
    // The preview includes queued work, so the server must have it too.
    if (pendingCount > 0) await client.syncNow();
    const { path, params } = document.serverPdf;
    try {
      return await client.api.getBytes(path, { ...params, paper, locale: getDeviceLocale() });
    } catch (error) {
      if (isNetworkError(error) || error.status === 404 || error.status >= 500) return null;
      throw error;
    }
  }

  async function outputPdf(sendFile) {
    await document.onBeforeOutput?.();
    const bytes = print.createPdf ? await print.createPdf(printJob) : await fetchServerPdf();
    if (bytes) return sendFile({ name: `${document.fileName}.pdf`, mimeType: 'application/pdf', bytes });
    toast.showInfo('Choose “Save as PDF” in the print dialog.');
    await print.printHtml(printJob);
    return false;
  }

  return {
    sharePdf: () => outputPdf(share.shareFile),
    async downloadPdf() {
      if (await outputPdf(files.save)) toast.showSuccess('PDF saved');
    },
    async printDocument() {
      await document.onBeforeOutput?.();
      await print.printHtml(printJob);
    },
  };
}
