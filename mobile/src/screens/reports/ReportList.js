import { listReportMeasures, REPORTS } from '@roadtill/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Banner, DataList, EmptyState, joinDetails, ListRow, Text } from '../../components/index.js';
import { useFormatters, useServerQuery, useSyncStatus } from '../../store/index.js';
import { REPORT_VIEWS } from './reportViews.js';
import { ReportTotals } from './ReportTotals.js';
import { useReportColumns } from './useReportColumns.js';
import { useReportFormatters } from './useReportFormatters.js';

const NO_ROWS = [];

export function ReportList({ name, query, toolbar }) {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const { formatDateTime, formatQuantity } = useFormatters();
  const { formatRowName, formatMeasure } = useReportFormatters(query.groupBy);
  const isFocused = useIsFocused();
  const { data, dataUpdatedAt, error, isPending, refetch } = useServerQuery(`/reports/${name}`, query, {
    enabled: isFocused,
  });
  const report = REPORTS[name];
  const { icon, emptyTitle, note } = REPORT_VIEWS[name];
  const rows = data?.rows ?? NO_ROWS;
  const columns = useReportColumns(report, query.groupBy, rows);

  function renderRow(row) {
    const measures = listReportMeasures(report, query.groupBy);
    const details = measures
      .filter(({ key }) => key !== report.mainMeasure && row[key] !== 0)
      // No-break spaces keep each figure on the line of its label.
      .map((measure) => `${measure.label} ${formatMeasure(row, measure)}`.replaceAll(' ', '\u00a0'));
    return (
      <ListRow
        title={formatRowName(row)}
        subtitle={joinDetails(...details)}
        subtitleLineCount={measures.length}
        value={formatMeasure(row, { key: report.mainMeasure })}
      />
    );
  }

  return (
    <DataList
      data={rows}
      keyExtractor={({ key }) => key}
      renderRow={renderRow}
      columns={columns}
      onRowPress={query.groupBy === 'customer' && (({ key }) => navigation.navigate('Customer', { customerId: key }))}
      filterKey={JSON.stringify([name, query])}
      header={
        <>
          {toolbar}
          {!isOnline && data && (
            <Banner
              tone="attention"
              icon="cloud-offline"
              message={`Offline. As of ${formatDateTime(dataUpdatedAt)}.`}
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
