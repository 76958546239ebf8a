import { renderDayCloseHtml } from '@roadtill/core';
import { useMemo } from 'react';
import { useCompany, useDocument, useFormatters } from '../../store/index.js';
import { DocumentViewer, UnloadedDocumentScreen } from '../documents/index.js';

export function DayCloseSummaryScreen({ route }) {
  const company = useCompany();
  const formatters = useFormatters();
  const query = useDocument('dayCloses', route.params.dayCloseId);
  const { record: dayClose, records } = query;

  const document = useMemo(
    () =>
      dayClose && {
        fileName: `Day close ${dayClose.number}`,
        renderHtml: (paper) => renderDayCloseHtml(dayClose, { records, company, formatters, paper }),
        serverPdf: { path: `/day-closes/${dayClose.id}/pdf` },
      },
    [dayClose, records, company, formatters],
  );

  if (!dayClose) return <UnloadedDocumentScreen noun="day close" query={query} />;
  return <DocumentViewer title="Day summary" document={document} />;
}
