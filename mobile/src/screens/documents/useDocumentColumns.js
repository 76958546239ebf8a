import { FlagPills, joinDetails, ListRow, Row, SyncStatePill } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { useDocumentTimeFormatter } from '../../lists/index.js';
import { useDocumentSyncState } from '../../store/index.js';

// A row has room for one pill, and a failed sync matters more than the document's state.
function RowStatus({ collection, id, children }) {
  return useDocumentSyncState(collection, id) === 'failed' ? (
    <SyncStatePill collection={collection} id={id} />
  ) : (
    children
  );
}

/**
 * Returns what the invoice, payment and return lists share: `leadingColumns`, `stateColumn`, and
 * `renderDocumentRow(record, rowProps)` for a phone. `noun` titles the number column.
 */
export function useDocumentColumns({ collection, noun, renderStatus }) {
  const getCustomerName = useNameLookup('customers');
  const getUserName = useNameLookup('users');
  const formatDocumentTime = useDocumentTimeFormatter();

  const renderPills = (record) => (
    <Row wrap gap={4}>
      {renderStatus(record)}
      <FlagPills flags={record.flags} />
      <SyncStatePill collection={collection} id={record.id} />
    </Row>
  );

  return {
    leadingColumns: [
      { title: noun, flex: 1.3, isStrong: true, render: ({ number }) => number },
      { title: 'Customer', flex: 2, render: ({ customerId }) => getCustomerName(customerId) },
      { title: 'Rep', flex: 1.3, render: ({ repId }) => getUserName(repId) },
      { title: 'Date', render: formatDocumentTime },
    ],
    stateColumn: { title: 'State', flex: 1.3, render: renderPills },
    renderDocumentRow: (record, rowProps) => (
      <ListRow
        title={getCustomerName(record.customerId)}
        subtitle={joinDetails(record.number, formatDocumentTime(record))}
        status={
          <RowStatus collection={collection} id={record.id}>
            {renderStatus(record)}
          </RowStatus>
        }
        {...rowProps}
      />
    ),
  };
}
