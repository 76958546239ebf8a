import { getDateInZone, searchProducts, STOCK_LEVELS_BY_WAREHOUSE } from '@roadtill/core';
import { useMemo, useState } from 'react';
import {
  Banner,
  Button,
  ButtonRow,
  DataList,
  EmptyState,
  FilterBar,
  ListRow,
  Screen,
  SelectField,
  StatusPill,
  Text,
} from '../../components/index.js';
import { useScreenLink, useSearch, useSortedRecords } from '../../hooks/index.js';
import { ExportButton } from '../../lists/index.js';
import { useCompany, useFormatters, useIndexedRecords, useSyncStatus } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { NoWarehouses } from './NoWarehouses.js';
import { StockActions } from './StockActions.js';
import { useWarehouseParam } from './useWarehouseParam.js';
import { WarehouseField } from './WarehouseField.js';

const FILTERS = {
  all: { label: 'All stock', isMatch: () => true },
  soldOut: { label: 'Sold out', isMatch: ({ qty }) => qty <= 0, emptyTitle: 'Nothing is sold out' },
  unsellable: {
    label: 'Unsellable',
    isMatch: ({ unsellableQty }) => unsellableQty !== 0,
    emptyTitle: 'No unsellable stock',
  },
};
const FILTER_OPTIONS = Object.entries(FILTERS).map(([value, { label }]) => ({ value, label }));

const getQuantityTone = (qty) => (qty > 0 ? 'default' : 'danger');

/** Returns the search, and the warehouse's levels that match it and `filter`, each with its `product`, by name. */
function useLevelRows(warehouseId, filter) {
  const levels = useIndexedRecords(STOCK_LEVELS_BY_WAREHOUSE, warehouseId);
  const { query, setQuery, results: products } = useSearch(useSortedRecords('products'), searchProducts);
  const rows = useMemo(() => {
    const levelsByProduct = new Map(levels.filter(FILTERS[filter].isMatch).map((level) => [level.productId, level]));
    return products
      .filter(({ id }) => levelsByProduct.has(id))
      .map((product) => ({ ...levelsByProduct.get(product.id), product }));
  }, [levels, products, filter]);
  return { query, setQuery, rows };
}

function NoLevels({ warehouse, query, filter }) {
  const receiveStock = useScreenLink()('StockEditor', { kind: 'receipt', warehouseId: warehouse.id });
  const title = query ? `No match in ${warehouse.name}` : FILTERS[filter].emptyTitle;
  if (title) return <EmptyState icon="search" tone="neutral" title={title} message="Try another search or filter." />;
  return (
    <EmptyState
      icon="cube"
      title={`${warehouse.name} is empty`}
      message={receiveStock ? 'Receive goods into it to start selling.' : 'Stock appears here once a Manager loads it.'}
      action={receiveStock && { title: 'Receive stock', icon: 'add', onPress: receiveStock }}
    />
  );
}

export function StockScreen({ navigation }) {
  const { isWide } = useTheme();
  const linkTo = useScreenLink();
  const { timeZone } = useCompany();
  const { formatDate, formatDateTime, formatQuantity } = useFormatters();
  const { isOnline, lastSyncAt } = useSyncStatus();
  const { warehouses, warehouse, selectWarehouse } = useWarehouseParam();
  const [filter, setFilter] = useState('all');
  const { query, setQuery, rows } = useLevelRows(warehouse?.id, filter);
  if (!warehouse) return <NoWarehouses />;

  const warehouseId = warehouse.id;
  const hasSeveralWarehouses = warehouses.length > 1;
  const hasFilterPills = isWide || !hasSeveralWarehouses;
  const filterProps = { label: 'Stock shown', options: FILTER_OPTIONS, value: filter, onChange: setFilter };
  const describeUnsellable = ({ unsellableQty }) => `${formatQuantity(unsellableQty)} unsellable`;
  const historyButtons = [
    { icon: 'swap-vertical', title: 'Movements', onPress: linkTo('StockMovements', { warehouseId }) },
    { icon: 'documents', title: 'Documents', onPress: linkTo('StockDocuments', { warehouseId }) },
  ].map((link) => <Button key={link.title} kind="secondary" size="small" {...link} />);

  const columns = [
    { title: 'Product', flex: 3, isStrong: true, render: ({ product }) => product.name },
    { title: 'SKU', flex: 1.3, render: ({ product }) => product.sku },
    { title: 'Unit', render: ({ product }) => product.uom },
    {
      title: 'Last counted',
      flex: 1.3,
      render: ({ countedAt }) => (countedAt ? formatDate(getDateInZone(countedAt, timeZone)) : '—'),
    },
    {
      title: 'Unsellable',
      align: 'right',
      render: ({ unsellableQty }) =>
        unsellableQty === 0 ? '—' : <StatusPill tone="attention" label={formatQuantity(unsellableQty)} />,
    },
    {
      title: 'Sellable',
      align: 'right',
      render: ({ qty }) => (
        <Text variant="amount" tone={getQuantityTone(qty)}>
          {formatQuantity(qty)}
        </Text>
      ),
    },
  ];

  const renderRow = (row) => (
    <ListRow
      title={row.product.name}
      subtitle={row.product.sku}
      value={formatQuantity(row.qty)}
      valueTone={getQuantityTone(row.qty)}
      valueCaption={row.product.uom}
    >
      {row.unsellableQty !== 0 && (
        <Text variant="captionStrong" tone="attention">
          {describeUnsellable(row)}
        </Text>
      )}
    </ListRow>
  );

  const header = (isWide || !query) && (
    <>
      {!isOnline && lastSyncAt && (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          message={`As of ${formatDateTime(lastSyncAt)}, with this device’s changes since.`}
        />
      )}
      <StockActions warehouse={warehouse} canTransfer={hasSeveralWarehouses} />
      {!isWide && <ButtonRow>{historyButtons}</ButtonRow>}
    </>
  );

  return (
    <Screen
      scroll={false}
      actions={
        <>
          {isWide && historyButtons}
          <ExportButton name="stockLevels" params={{ warehouseId }} />
        </>
      }
    >
      <DataList
        data={rows}
        renderRow={renderRow}
        columns={columns}
        onRowPress={({ productId }) => navigation.navigate('StockMovements', { warehouseId, productId })}
        filterKey={`${warehouseId}:${filter}:${query}`}
        header={header}
        toolbar={
          <FilterBar
            search={{ value: query, onChange: setQuery, placeholder: `Search ${warehouse.name}` }}
            pills={hasFilterPills && filterProps}
          >
            {hasSeveralWarehouses && (
              <WarehouseField
                isLabelHidden
                size="small"
                icon="cube"
                warehouses={warehouses}
                value={warehouseId}
                onChange={selectWarehouse}
              />
            )}
            {!hasFilterPills && <SelectField isLabelHidden size="small" icon="funnel" {...filterProps} />}
          </FilterBar>
        }
        empty={<NoLevels warehouse={warehouse} query={query} filter={filter} />}
      />
    </Screen>
  );
}
