import { renderStatementHtml, statementRangeSchema } from '@roadtill/core';
import { useMemo, useState } from 'react';
import {
  DateRangeField,
  EmptyState,
  ErrorState,
  getPresetRange,
  MissingRecordScreen,
  SkeletonList,
} from '../../components/index.js';
import { useCompany, useFormatters, useRecord, useSyncStatus, useToday } from '../../store/index.js';
import { DocumentViewer } from '../documents/index.js';
import { MissingHistory } from './MissingHistory.js';
import { StatementNotice } from './StatementNotice.js';
import { useStatement } from './useStatement.js';

const PRESETS = ['thisMonth', 'lastMonth', 'last90Days'];

export function StatementScreen({ route }) {
  const { customerId } = route.params;
  const company = useCompany();
  const formatters = useFormatters();
  const customer = useRecord('customers', customerId);
  const { lastSyncAt } = useSyncStatus();
  const today = useToday();
  const [range, setRange] = useState(() => getPresetRange('thisMonth', today));
  const { from, to } = range;
  const rangeError = statementRangeSchema.safeParse(range).error?.issues[0].message;
  const { statement, isFromDevice, historyFrom, error, refetch } = useStatement({ customerId, from, to }, !rangeError);
  const syncedAt = isFromDevice ? lastSyncAt : undefined;

  const document = useMemo(
    () =>
      statement && {
        fileName: `Statement ${customer.code} ${from} to ${to}`,
        renderHtml: (paper) => renderStatementHtml(statement, { company, customer, formatters, paper, syncedAt }),
        serverPdf: isFromDevice
          ? undefined
          : { path: '/statements/pdf', params: { customerId: customer.id, from, to } },
      },
    [statement, company, customer, formatters, from, to, isFromDevice, syncedAt],
  );
  if (!customer) return <MissingRecordScreen noun="customer" />;

  function renderPlaceholder() {
    if (rangeError) return <EmptyState icon="calendar" tone="neutral" title="Choose other dates" />;
    if (isFromDevice) return <MissingHistory historyFrom={historyFrom} range={range} onChangeRange={setRange} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />;
  }

  return (
    <DocumentViewer title="Statement" document={document} placeholder={renderPlaceholder()}>
      <DateRangeField value={range} onChange={setRange} presets={PRESETS} error={rangeError} />
      {statement && <StatementNotice statement={statement} syncedAt={syncedAt} />}
    </DocumentViewer>
  );
}
