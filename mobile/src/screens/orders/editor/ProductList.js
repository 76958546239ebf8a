import { DataList, EmptyState, FilterBar } from '../../../components/index.js';
import { ProductRow } from './ProductRow.js';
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
  const { lists, listValue, selectList, query, setQuery, products } = useProductLists(editor);
  const paidQtyByProduct = new Map(cart.lines.filter(({ foc }) => !foc).map(({ productId, qty }) => [productId, qty]));
  const orderedProductIds = new Set(pricing.lines.map(({ productId }) => productId));

  function renderRow(product) {
    const qty = paidQtyByProduct.get(product.id) ?? 0;
    return (
      <ProductRow
        product={product}
        qty={qty}
        maxQty={pricing.getMaxQuantity({ productId: product.id, qty })}
        remainingQty={pricing.getRemainingStock(product.id)}
        isOrdered={orderedProductIds.has(product.id)}
        warehouse={warehouse}
        updateCart={updateCart}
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
