import { formatCount, getStockLineKey, splitCountLines } from '@roadtill/core';
import {
  Card,
  DataList,
  Divider,
  FlagPills,
  KeyValueList,
  Row,
  Screen,
  SyncStatePill,
  Text,
} from '../../components/index.js';
import { useName } from '../../hooks/index.js';
import { useDocument, useFormatters } from '../../store/index.js';
import { UnloadedDocumentScreen } from '../documents/index.js';
import { DocumentLineRow } from './DocumentLineRow.js';
import { RefusalBoundary } from './RefusalBoundary.js';
import { StockKindPill } from './StockKindPill.js';
import { useWarehouseDescriber } from './useWarehouseDescriber.js';

function StockDocumentSummary({ document, differenceCount }) {
  const { id, number, tmpNumber, kind, flags, note, lines } = document;
  const { formatDateTime } = useFormatters();
  const describeWarehouses = useWarehouseDescriber();
  const userName = useName('users', document.userId);
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="title">{describeWarehouses(document)}</Text>
        <Row wrap>
          <StockKindPill kind={kind} />
          <SyncStatePill collection="stockDocuments" id={id} />
          <FlagPills flags={flags} />
        </Row>
      </Row>
      {note ? <Text tone="secondary">{note}</Text> : null}
      <Divider />
      <KeyValueList
        rows={[
          { label: 'When', value: formatDateTime(document.createdAt) },
          { label: 'Posted by', value: userName },
          tmpNumber && tmpNumber !== number && { label: 'Issued as', value: tmpNumber },
          { label: 'Lines', value: lines.length.toLocaleString() },
          kind === 'count' && {
            label: 'Result',
            value: differenceCount > 0 ? formatCount(differenceCount, 'difference') : 'No differences',
          },
        ]}
      />
    </Card>
  );
}

function StockDocumentDetail({ documentId }) {
  const query = useDocument('stockDocuments', documentId);
  const document = query.record;
  if (!document) return <UnloadedDocumentScreen noun="stock document" query={query} />;

  const count = document.kind === 'count' ? splitCountLines(document.lines) : undefined;
  return (
    <Screen title={document.number} scroll={false} width="form">
      <DataList
        data={count ? [...count.differingLines, ...count.matchingLines] : document.lines}
        keyExtractor={(line, index) => `${getStockLineKey(line)}:${index}`}
        header={<StockDocumentSummary document={document} differenceCount={count?.differingLines.length} />}
        renderRow={(line) => <DocumentLineRow line={line} />}
      />
    </Screen>
  );
}

export function StockDocumentScreen({ route }) {
  const { documentId } = route.params;
  return (
    <RefusalBoundary collection="stockDocuments" id={documentId}>
      <StockDocumentDetail documentId={documentId} />
    </RefusalBoundary>
  );
}
