import { getStockLevel, listUsualProductIds, ORDERS_BY_CUSTOMER, searchProducts } from '@roadtill/core';
import { useMemo, useState } from 'react';
import { useSearch, useSortedRecords } from '../../../hooks/index.js';
import { useCustomerHistory, useIndexedRecords } from '../../../store/index.js';
import { useListedGroups } from '../../products/useListedGroups.js';

/** The product lists of the order editor, and the search, which always covers every product on sale. */
export function useProductLists({ records, customer, warehouse }) {
  useCustomerHistory(customer.id);
  const sortedProducts = useSortedRecords('products');
  const groups = useListedGroups();
  const orders = useIndexedRecords(ORDERS_BY_CUSTOMER, customer.id);
  const activeProducts = useMemo(() => sortedProducts.filter(({ active }) => active), [sortedProducts]);

  const lists = useMemo(() => {
    const getProducts = (ids) => ids.map((id) => records.get('products', id)).filter((product) => product?.active);
    const stockedProducts = activeProducts.filter(({ id }) => getStockLevel(records, warehouse.id, id).qty > 0);
    const shortLists = [
      { value: 'usual', label: 'Usually buys', products: getProducts(listUsualProductIds(orders)) },
      { value: 'stocked', label: warehouse.type === 'van' ? 'In van' : 'In stock', products: stockedProducts },
      ...groups.map(({ id, name, productIds }) => ({ value: id, label: name, products: getProducts(productIds) })),
    ];
    return [
      ...shortLists.filter(({ products }) => products.length > 0),
      { value: 'all', label: 'All', products: activeProducts },
    ];
  }, [records, warehouse, activeProducts, groups, orders]);

  // Fixed at the start, so that history arriving later does not switch the list under the rep's thumb.
  const [selectedValue, setSelectedValue] = useState(lists[0].value);
  const { query, setQuery, results } = useSearch(activeProducts, searchProducts);
  const selectedList = (!query && lists.find(({ value }) => value === selectedValue)) || lists.at(-1);

  function selectList(value) {
    setSelectedValue(value);
    setQuery('');
  }

  return {
    lists,
    listValue: selectedList.value,
    selectList,
    query,
    setQuery,
    products: query ? results : selectedList.products,
  };
}
