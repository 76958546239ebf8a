import { formatCount, isManager, STOCK_DOCUMENT_LIST } from '@roadtill/core';
import { FlagPills, joinDetails, ListRow, SyncStatePill } from '../../components/index.js';
import { useNameLookup, useScreenLink } from '../../hooks/index.js';
import { DocumentListScreen, useDocumentTimeFormatter } from '../../lists/index.js';
import { useUser } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { StockKindPill } from './StockKindPill.js';
import { useWarehouseDescriber } from './useWarehouseDescriber.js';

const WAREHOUSE_FILTER = {
  name: 'warehouseId',
  collection: 'warehouses',
  label: 'Warehouse',
  allLabel: 'All warehouses',
  icon: 'cube',
};

const renderPills = ({ id, kind, flags }) => (
  <>
    <StockKindPill kind={kind} />
    <SyncStatePill collection="stockDocuments" id={id} />
    <FlagPills flags={flags} />
  </>
);

export function StockDocumentsScreen({ navigation }) {
  const user = useUser();
  const { isWide } = useTheme();
  const receiveStock = useScreenLink()('StockEditor');
  const getUserName = useNameLookup('users');
  const describeWarehouses = useWarehouseDescriber();
  const formatDocumentTime = useDocumentTimeFormatter();

  const columns = [
    { title: 'Document', flex: 1.2, isStrong: true, render: ({ number }) => number },
    { title: 'Type', flex: 1.3, render: renderPills },
    { title: 'Warehouse', flex: 1.8, render: describeWarehouses },
    { title: 'Note', flex: 2, render: ({ note }) => note },
    { title: 'By', flex: 1.3, render: ({ userId }) => getUserName(userId) },
    { title: 'When', render: formatDocumentTime },
    { title: 'Lines', width: 56, align: 'right', render: ({ lines }) => lines.length.toLocaleString() },
  ];

  const renderRow = (document) => (
    <ListRow
      title={describeWarehouses(document)}
      subtitle={joinDetails(document.number, formatDocumentTime(document), formatCount(document.lines.length, 'line'))}
      status={renderPills(document)}
    />
  );

  return (
    <DocumentListScreen
      list={STOCK_DOCUMENT_LIST}
      title={isWide ? undefined : 'Documents'}
      pluralNoun="stock documents"
      searchPlaceholder="Number or note"
      recordFilters={[isManager(user) && WAREHOUSE_FILTER]}
      columns={columns}
      renderRow={renderRow}
      onRowPress={({ id }) => navigation.navigate('StockDocument', { documentId: id })}
      empty={{
        icon: 'cube',
        message: 'Every receipt, transfer, count and write-off is kept here.',
        action: receiveStock && { title: 'Receive stock', icon: 'add', onPress: receiveStock },
      }}
    />
  );
}
