import { describeImportRow } from '@roadtill/core';
import { useMemo, useState } from 'react';
import { DataList, FilterPills, ListRow, Row, StatusPill, Text } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';
import { createStyles } from '../../theme/index.js';
import { getStatusLabel, STATUS_DETAILS } from './labels.js';

const getRowKey = ({ rowNumber }) => String(rowNumber);

function renderStatus({ status, isApplied }) {
  return <StatusPill tone={STATUS_DETAILS[status].tone} label={getStatusLabel(status, isApplied)} />;
}

/** Lists a file's rows with their outcome. It opens on the refused ones, if there are any. */
export function RowList({ kind, rows, labelCounts, header }) {
  const styles = useStyles();
  const formatters = useFormatters();
  const [filter, setFilter] = useState(labelCounts.find(({ status }) => status === 'refused')?.label ?? 'all');
  const visibleRows = useMemo(
    () => rows.filter(({ status, isApplied }) => filter === 'all' || getStatusLabel(status, isApplied) === filter),
    [rows, filter],
  );
  const describeRow = (row) => describeImportRow(kind, row, formatters);

  const statusOptions = labelCounts.map(({ label, count }) => ({
    value: label,
    label: `${label} (${count.toLocaleString()})`,
  }));
  const columns = [
    { title: 'Row', width: 60, render: getRowKey },
    { title: 'Item', flex: 2, isStrong: true, render: ({ label }) => label },
    { title: 'Result', width: 104, render: renderStatus },
    {
      title: 'Details',
      flex: 4,
      render: (row) => (
        <Text variant="small" style={styles.details}>
          {describeRow(row)}
        </Text>
      ),
    },
  ];

  function renderRow(row) {
    const details = describeRow(row);
    return (
      <ListRow title={row.label || 'No name'}>
        {details !== '' && <Text variant="caption">{details}</Text>}
        <Row justify="space-between" style={styles.rowFooter}>
          <Text variant="captionStrong">{`Row ${row.rowNumber}`}</Text>
          {renderStatus(row)}
        </Row>
      </ListRow>
    );
  }

  return (
    <DataList
      data={visibleRows}
      keyExtractor={getRowKey}
      columns={columns}
      renderRow={renderRow}
      filterKey={filter}
      header={
        <>
          {header}

          <FilterPills
            wrap
            options={[{ value: 'all', label: 'All' }, ...statusOptions]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    />
  );
}

const useStyles = createStyles(() => ({
  details: { flexShrink: 1, paddingVertical: 6 },
  rowFooter: { marginTop: 6 },
}));
