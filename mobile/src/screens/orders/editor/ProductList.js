import { setProductQuantity } from '@roadtill/core';
import { DataList, EmptyState, FilterBar, ListRow } from '../../../components/index.js';
import { useFormatters, useServices } from '../../../store/index.js';
import { QuantityStepper } from './QuantityStepper.js';
import { StockNote } from './StockNote.js';
import { useProductLists } from './useProductLists.js';

const NO_MATCH = {
  icon: 'search',
  tone: 'neutral',
  title: 'No product matches',
  message: 'Try part of the name or the SKU.',
};
const NO_PRODUCTS = {
  icon: 'pricetags',
  title: 'No products yet',
  message: 'They appear here once a Manager adds them.',
};

export function ProductList({ editor, header }) {
  const { cart, pricing, warehouse, updateCart } = editor;
  const { createId } = useServices();
  const { formatPrice } = useFormatters();
  const { lists, listValue, selectList, query, setQuery, products } = useProductLists(editor);
  const paidQtyByProduct = new Map(cart.lines.filter(({ foc }) => !foc).map(({ productId, qty }) => [productId, qty]));
  const orderedProductIds = new Set(pricing.lines.map(({ productId }) => productId));

  function renderRow({ id: productId, name, price, uom }) {
    const qty = paidQtyByProduct.get(productId) ?? 0;
    const setQuantity = (nextQty) =>
      updateCart((current) => setProductQuantity(current, { id: createId(), productId, qty: nextQty, foc: false }));
    return (
      <ListRow
        title={name}
        subtitle={
          <>
            {`${formatPrice(price)} / ${uom} · `}
            <StockNote
              remainingQty={pricing.getRemainingStock(productId)}
              isOrdered={orderedProductIds.has(productId)}
              warehouse={warehouse}
            />
          </>
        }
        trailing={
          <QuantityStepper
            isCollapsible
            label={name}
            value={qty}
            max={pricing.getMaxQuantity({ productId, qty })}
            warehouse={warehouse}
            onChange={setQuantity}
          />
        }
      />
    );
  }

  return (
    <DataList
      data={products}
      renderRow={renderRow}
      filterKey={`${listValue}:${query}`}
      header={header}
      toolbar={
        <FilterBar
          search={{ value: query, onChange: setQuery, placeholder: 'Name or SKU' }}
          pills={lists.length > 1 && { label: 'Product list', options: lists, value: listValue, onChange: selectList }}
        />
      }
      empty={<EmptyState {...(query ? NO_MATCH : NO_PRODUCTS)} />}
    />
  );
}
