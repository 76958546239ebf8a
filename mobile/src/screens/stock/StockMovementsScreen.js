import { useNavigation } from '@react-navigation/native';
import { formatCount, STOCK_DOCUMENT_LABELS, STOCK_MOVEMENT_LABELS } from '@roadtill/core';
import {
  Banner,
  DataList,
  DateRangeFilter,
  EmptyState,
  FilterBar,
  joinDetails,
  ListRow,
  Screen,
  Text,
} from '../../components/index.js';
import { useNameLookup, useScreenLink } from '../../hooks/index.js';
import { ExportButton, useDateRangeParams } from '../../lists/index.js';
import { useFormatters, useRecord, useSyncStatus } from '../../store/index.js';
import { NoWarehouses } from './NoWarehouses.js';
import { ProductLevelCard } from './ProductLevelCard.js';
import { useStockMovements } from './useStockMovements.js';
import { useWarehouseParam } from './useWarehouseParam.js';
import { WarehouseField } from './WarehouseField.js';

function getDocumentLink({ kind, documentId }) {
  if (Object.hasOwn(STOCK_DOCUMENT_LABELS, kind)) return ['StockDocument', { documentId }];
  return kind === 'return' ? ['CreditNote', { creditNoteId: documentId }] : ['Order', { orderId: documentId }];
}

/** Returns "3 lines in", "2 lines out", or both. */
function describeDirections({ lines }) {
  const inCount = lines.filter(({ qty }) => qty > 0).length;
  const outCount = lines.filter(({ qty }) => qty < 0).length;
  const parts = [
    inCount > 0 && `${formatCount(inCount, 'line')} in`,
    outCount > 0 && `${formatCount(outCount, 'line')} out`,
  ];
  return joinDetails(...parts) || 'No change';
}

function MovementList({ warehouses, warehouse, selectWarehouse, product }) {
  const navigation = useNavigation();
  const linkTo = useScreenLink();
  const getUserName = useNameLookup('users');
  const { formatDateTime, formatQuantity } = useFormatters();
  const { pendingCount } = useSyncStatus();
  const [range, setRange] = useDateRangeParams('all');
  const query = { warehouseId: warehouse.id, productId: product?.id, from: range.from, to: range.to };
  const movements = useStockMovements(query);

  function formatChange({ lines }, isUnsellable) {
    const line = lines.find(({ unsellable = false }) => unsellable === isUnsellable);
    return line && `${line.qty > 0 ? '+' : ''}${formatQuantity(line.qty)}`;
  }

  const productColumns = [
    { title: 'Unsellable', align: 'right', render: (movement) => formatChange(movement, true) ?? '—' },
    { title: 'Sellable', align: 'right', isStrong: true, render: (movement) => formatChange(movement, false) ?? '—' },
    { title: 'Left', align: 'right', render: ({ balance }) => formatQuantity(balance) },
  ];
  const columns = [
    { title: 'Document', flex: 1.3, isStrong: true, render: ({ number }) => number },
    { title: 'Type', flex: 1.3, render: ({ kind }) => STOCK_MOVEMENT_LABELS[kind] },
    { title: 'When', flex: 2, render: ({ occurredAt }) => formatDateTime(occurredAt) },
    { title: 'By', flex: 1.5, render: ({ userId }) => getUserName(userId) },
    ...(product ? productColumns : [{ title: 'Moved', flex: 2, align: 'right', render: describeDirections }]),
  ];

  function renderRow(movement) {
    const title = joinDetails(STOCK_MOVEMENT_LABELS[movement.kind], movement.number);
    const time = formatDateTime(movement.occurredAt);
    if (!product)
      return <ListRow title={title} subtitle={joinDetails(time, describeDirections(movement))} hasChevron />;
    const unsellableChange = formatChange(movement, true);
    return (
      <ListRow
        title={title}
        subtitle={time}
        value={formatChange(movement, false) ?? '—'}
        valueCaption={`${formatQuantity(movement.balance)} left`}
      >
        {unsellableChange && <Text variant="captionStrong" tone="attention">{`${unsellableChange} unsellable`}</Text>}
      </ListRow>
    );
  }

  const showAllProducts = () => navigation.setParams({ productId: undefined });
  return (
    <Screen scroll={false} actions={<ExportButton name="stockMovements" params={query} />}>
      <DataList
        {...movements}
        columns={columns}
        renderRow={renderRow}
        onRowPress={(movement) => linkTo(...getDocumentLink(movement))?.()}
        filterKey={JSON.stringify(query)}
        header={[
          product && <ProductLevelCard key="level" product={product} warehouse={warehouse} onClear={showAllProducts} />,
          pendingCount > 0 && movements.data && (
            <Banner key="pending" tone="neutral" icon="sync" message="What is waiting to sync is not listed yet." />
          ),
        ]}
        toolbar={
          <FilterBar>
            {warehouses.length > 1 && (
              <WarehouseField
                isLabelHidden
                size="small"
                icon="cube"
                warehouses={warehouses}
                value={warehouse.id}
                onChange={selectWarehouse}
              />
            )}
            <DateRangeFilter value={range} onChange={setRange} />
          </FilterBar>
        }
        empty={
          <EmptyState
            icon="swap-vertical"
            tone="neutral"
            title="No movements"
            message="Try other dates or another warehouse."
          />
        }
      />
    </Screen>
  );
}

/** Params, all optional: `warehouseId`, `productId`, and a date range. */
export function StockMovementsScreen({ route }) {
  const warehouseParam = useWarehouseParam();
  const product = useRecord('products', route.params?.productId);
  return warehouseParam.warehouse ? <MovementList {...warehouseParam} product={product} /> : <NoWarehouses />;
}
