import { getAvailableQuantity, getStockLineKey, listEnteredLines, sumUndeliveredQuantities } from '@roadtill/core';
import { useMemo } from 'react';
import { DataList, EmptyState, FilterBar } from '../../../components/index.js';
import { useRecordView } from '../../../store/index.js';
import { useTheme } from '../../../theme/index.js';
import { DOCUMENT_KINDS } from './documentKinds.js';
import { CountLineRow, MovementLineRow } from './StockLineRow.js';
import { useLineItems } from './useLineItems.js';

const EMPTY_STATES = {
  search: { icon: 'search', title: 'No product matches', message: 'Try part of the name or the SKU.' },
  all: { icon: 'pricetags', title: 'No products yet', message: 'Add or import them under Products first.' },
  held: { icon: 'cube', title: 'Nothing in stock here', message: 'Look under All, or choose another warehouse.' },
  entered: { icon: 'create', title: 'Nothing entered yet', message: 'Find a product and give it a quantity.' },
};

/** Every product with its quantity on `draft` (`{ warehouseId, toWarehouseId?, lines }`). */
export function StockLineList({ kind, draft, filter, header, onFilterChange, onLineChange }) {
  const records = useRecordView();
  const { isWide } = useTheme();
  const { warehouseId, lines } = draft;
  const { takesStock } = DOCUMENT_KINDS[kind];
  const qtyByKey = new Map(lines.map((line) => [getStockLineKey(line), line.qty]));
  const { query, setQuery, items } = useLineItems({ warehouseId, hasUnsellableLines: takesStock, filter, qtyByKey });
  const undeliveredQtyByProduct = useMemo(() => sumUndeliveredQuantities(records, warehouseId), [records, warehouseId]);
  const LineRow = kind === 'count' ? CountLineRow : MovementLineRow;

  const filters = [
    { value: 'held', label: 'In stock' },
    { value: 'all', label: 'All' },
    { value: 'entered', label: `Entered (${listEnteredLines(kind, lines).length})` },
  ];

  function selectFilter(value) {
    setQuery('');
    onFilterChange(value);
  }

  function changeLine({ productId, unsellable }, qty) {
    const seenQty = getAvailableQuantity(records, warehouseId, { productId, unsellable });
    onLineChange({ productId, unsellable, qty, seenQty });
  }

  const renderRow = (item) => (
    <LineRow
      item={item}
      qty={qtyByKey.get(item.id)}
      records={records}
      draft={draft}
      takesStock={takesStock}
      undeliveredQty={undeliveredQtyByProduct.get(item.productId)}
      onChange={(qty) => changeLine(item, qty)}
    />
  );

  return (
    <DataList
      data={items}
      renderRow={renderRow}
      filterKey={`${filter}:${query}`}
      header={(isWide || !query) && header}
      toolbar={
        <FilterBar
          search={{ value: query, onChange: setQuery, placeholder: 'Name or SKU' }}
          pills={{ label: 'Products shown', options: filters, value: query ? 'all' : filter, onChange: selectFilter }}
        />
      }
      empty={<EmptyState tone="neutral" {...EMPTY_STATES[query ? 'search' : filter]} />}
    />
  );
}
