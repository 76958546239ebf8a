import { searchProducts } from '@roadtill/core';
import { useMemo, useState } from 'react';
import {
  Banner,
  DataList,
  EmptyState,
  FilterBar,
  HeaderAction,
  LinkButton,
  ListRow,
  Row,
  Screen,
  SelectField,
  Text,
} from '../../components/index.js';
import { useScreenLink, useSearch, useSortedRecords } from '../../hooks/index.js';
import { ExportButton } from '../../lists/index.js';
import { useFormatters, useSyncStatus } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { useListedGroups } from './useListedGroups.js';
import { useWarehouseStock } from './useWarehouseStock.js';

const ALL = 'all';
const INACTIVE = 'inactive';

function selectProducts(products, filter, group) {
  if (!group) return products.filter(({ active }) => active === (filter !== INACTIVE));
  const productsById = new Map(products.map((product) => [product.id, product]));
  return group.productIds.map((id) => productsById.get(id)).filter((product) => product?.active);
}

function StockText({ qty, warehouse }) {
  const { formatQuantity } = useFormatters();
  const location = warehouse.type === 'van' ? 'in van' : 'in stock';
  if (qty > 0) return `${formatQuantity(qty)} ${location}`;
  return <Text variant="captionStrong" tone="danger">{`${qty === 0 ? 'None' : formatQuantity(qty)} ${location}`}</Text>;
}

function OfflineStockBanner({ lastSyncAt }) {
  const { formatDateTime } = useFormatters();
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      message={`Stock as of ${formatDateTime(lastSyncAt)}, with this device’s changes since.`}
    />
  );
}

function RelatedLinks({ links }) {
  return (
    <Row gap={24} justify="flex-end" wrap>
      {links.map((link) => (
        <LinkButton key={link.title} isInline {...link} />
      ))}
    </Row>
  );
}

function NoProducts({ hasProducts, query, onAdd }) {
  if (query)
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No product matches"
        message="Try part of the name or the SKU, or choose another list above."
      />
    );
  if (hasProducts)
    return (
      <EmptyState icon="pricetags" tone="neutral" title="Nothing in this list" message="Choose another list above." />
    );
  const message = onAdd ? 'Add what you sell, with its price and unit.' : 'They appear here once a Manager adds them.';
  return (
    <EmptyState
      icon="pricetags"
      title="No products yet"
      message={message}
      action={onAdd && { title: 'Add product', icon: 'add', onPress: onAdd }}
    />
  );
}

export function ProductsScreen({ navigation }) {
  const { isWide } = useTheme();
  const linkTo = useScreenLink();
  const { formatPrice, formatQuantity } = useFormatters();
  const { isOnline, lastSyncAt } = useSyncStatus();
  const products = useSortedRecords('products');
  const groups = useListedGroups();
  const { warehouses, warehouse, selectWarehouse, getQuantity } = useWarehouseStock();
  const [selectedFilter, setSelectedFilter] = useState(ALL);

  const addProduct = linkTo('ProductEditor');
  const filters = [
    { value: ALL, label: 'All' },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
    addProduct && products.some(({ active }) => !active) && { value: INACTIVE, label: 'Not for sale' },
  ].filter(Boolean);
  const filter = filters.some(({ value }) => value === selectedFilter) ? selectedFilter : ALL;
  const group = groups.find(({ id }) => id === filter);
  const listedProducts = useMemo(() => selectProducts(products, filter, group), [products, filter, group]);
  const { query, setQuery, results } = useSearch(listedProducts, searchProducts);

  const relatedLinks = [
    { icon: 'albums', title: 'Listed groups', onPress: linkTo('ListedGroups') },
    { icon: 'gift', title: 'Promotions', onPress: linkTo('Promotions') },
  ].filter(({ onPress }) => onPress);

  const columns = [
    { title: 'Product', flex: 3, isStrong: true, render: ({ name }) => name },
    { title: 'SKU', flex: 1.3, render: ({ sku }) => sku },
    { title: 'Unit', render: ({ uom }) => uom },
    { title: 'Tax', render: ({ taxable }) => (taxable ? 'Taxable' : 'No tax') },
    warehouse && { title: 'In stock', align: 'right', render: ({ id }) => formatQuantity(getQuantity(id)) },
    { title: 'Price', flex: 1.3, align: 'right', isStrong: true, render: ({ price }) => formatPrice(price) },
  ];

  const renderRow = ({ id, name, sku, price, uom }) => (
    <ListRow
      title={name}
      subtitle={
        warehouse ? (
          <>
            {sku} · <StockText qty={getQuantity(id)} warehouse={warehouse} />
          </>
        ) : (
          sku
        )
      }
      value={formatPrice(price)}
      valueCaption={`per ${uom}`}
    />
  );

  const toolbar = (
    <FilterBar
      search={{ value: query, onChange: setQuery, placeholder: 'Name or SKU' }}
      pills={
        filters.length > 1 && { label: 'Listed group', options: filters, value: filter, onChange: setSelectedFilter }
      }
    >
      {warehouses.length > 1 && (
        <SelectField
          label="Warehouse"
          isLabelHidden
          size="small"
          icon="cube"
          hasChevron
          options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
          value={warehouse.id}
          onChange={selectWarehouse}
        />
      )}
    </FilterBar>
  );

  return (
    <Screen
      scroll={false}
      actions={
        <>
          {isWide && relatedLinks.map((link) => <HeaderAction key={link.title} {...link} />)}
          {isWide && <ExportButton name="products" />}
          {addProduct && <HeaderAction kind="primary" icon="add" title="New product" onPress={addProduct} />}
        </>
      }
    >
      <DataList
        data={results}
        renderRow={renderRow}
        columns={columns}
        onRowPress={addProduct && (({ id }) => navigation.navigate('ProductEditor', { productId: id }))}
        filterKey={`${filter}:${query}`}
        toolbar={products.length > 0 && toolbar}
        header={[
          !isOnline && lastSyncAt && warehouse && <OfflineStockBanner key="offline" lastSyncAt={lastSyncAt} />,
          !isWide && !query && relatedLinks.length > 0 && <RelatedLinks key="related" links={relatedLinks} />,
        ]}
        empty={<NoProducts hasProducts={products.length > 0} query={query} onAdd={addProduct} />}
      />
    </Screen>
  );
}
