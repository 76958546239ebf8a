import { DOCUMENT_TEMPLATES, renderDocumentHtml } from '@roadtill/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { Banner, MissingRecordScreen, SkeletonList } from '../../components/index.js';
import { useClient, useCompany, useDocument, useDocumentSyncState, useFormatters } from '../../store/index.js';
import { DocumentViewer } from './DocumentViewer.js';
import { SyncFailureBanner } from './SyncFailureBanner.js';
import { UnloadedDocumentScreen } from './UnloadedDocumentScreen.js';
import { UnloadedLines } from './UnloadedLines.js';

function PrintableDocument({ collection, id, template }) {
  const client = useClient();
  const company = useCompany();
  const formatters = useFormatters();
  const query = useDocument(collection, id);
  const { record, records } = query;
  const hasFailed = useDocumentSyncState(collection, id) === 'failed';
  const hasRelatedRecords = Boolean(record) && template.hasRelatedRecords(record, records);
  const signatureUrl = record && template.getSignatureUrl(record, records);
  const { data: signatureImage, isFetched } = useQuery({
    queryKey: ['documentSignature', signatureUrl],
    queryFn: () => client.loadSignatureImage(signatureUrl),
    enabled: Boolean(signatureUrl),
  });
  const isReady = hasRelatedRecords && (!signatureUrl || isFetched);

  const document = useMemo(() => {
    if (!isReady) return undefined;
    const options = { records, company, formatters, signatureImage };
    return {
      fileName: `${template.title} ${record.number}`,
      renderHtml: (paper) => renderDocumentHtml(collection, record, { ...options, paper }),
      serverPdf: hasFailed ? undefined : { path: `/documents/${collection}/${record.id}/pdf` },
      onBeforeOutput: () => client.markShared(collection, record.id),
    };
  }, [isReady, template, collection, record, records, company, formatters, signatureImage, hasFailed, client]);

  if (!record) return <UnloadedDocumentScreen noun={template.title.toLowerCase()} query={query} />;
  return (
    <DocumentViewer
      title={template.title}
      document={document}
      placeholder={hasRelatedRecords ? <SkeletonList /> : <UnloadedLines />}
    >
      <SyncFailureBanner collection={collection} id={id} />
      {document && signatureUrl && !signatureImage && (
        <Banner tone="attention" message="The signature is not on this device. Connect to include it." />
      )}
    </DocumentViewer>
  );
}

export function DocumentScreen({ route }) {
  const { collection, id } = route.params;
  const template = DOCUMENT_TEMPLATES.get(collection);
  if (!template) return <MissingRecordScreen noun="document" />;
  return <PrintableDocument collection={collection} id={id} template={template} />;
}
