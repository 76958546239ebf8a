import { REPORTS } from '@roadtill/core';
import { useNavigation } from '@react-navigation/native';
import { Banner, DataList, EmptyState, Text } from '../../components/index.js';
import { useFormatters, useSyncStatus } from '../../store/index.js';
import { REPORT_VIEWS } from './reportViews.js';
import { ReportRow } from './ReportRow.js';
import { ReportTotals } from './ReportTotals.js';
import { useReport } from './useReport.js';
import { useReportColumns } from './useReportColumns.js';

const NO_ROWS = [];

export function ReportList({ name, query, toolbar }) {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const { formatDateTime, formatQuantity } = useFormatters();
  const { data, dataUpdatedAt, error, isPending, refetch } = useReport(name, query);
  const report = REPORTS[name];
  const { icon, emptyTitle, note } = REPORT_VIEWS[name];
  const rows = data?.rows ?? NO_ROWS;
  const columns = useReportColumns(report, query.groupBy, rows);

  return (
    <DataList
      data={rows}
      keyExtractor={({ key }) => key}
      renderRow={(row) => <ReportRow report={report} groupBy={query.groupBy} row={row} />}
      columns={columns}
      onRowPress={query.groupBy === 'customer' && (({ key }) => navigation.navigate('Customer', { customerId: key }))}
      filterKey={JSON.stringify([name, query])}
      header={
        <>
          {toolbar}
          {(!isOnline || error) && data && (
            <Banner
              tone="attention"
              icon="cloud-offline"
              message={`Not up to date. As of ${formatDateTime(dataUpdatedAt)}.`}
            />
          )}
          {rows.length > 0 && <ReportTotals report={report} totals={data.totals} />}
          {data?.rowCount > rows.length && (
            <Banner
              message={`Showing the first ${formatQuantity(rows.length)} of ${formatQuantity(data.rowCount)} rows. The totals and the export cover them all.`}
            />
          )}
        </>
      }
      footer={rows.length > 0 && <Text variant="caption">{note}</Text>}
      empty={
        <EmptyState icon={icon} title={emptyTitle} message={report.hasPeriod && 'Choose other dates to see more.'} />
      }
      isLoading={isPending}
      error={error}
      onRetry={refetch}
    />
  );
}
