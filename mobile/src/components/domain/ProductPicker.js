import { searchProducts } from '@roadtill/core';
import { useMemo } from 'react';
import { useDisclosure, useSortedRecords } from '../../hooks/index.js';
import { useFormatters, useRecord } from '../../store/index.js';
import { joinDetails } from '../base/joinDetails.js';
import { EmptyState } from '../feedback/EmptyState.js';
import { PressableField } from '../inputs/SelectField.js';
import { RecordPicker } from './RecordPicker.js';

const isActive = (product) => product.active;

function OpenProductPicker({ filter = isActive, ...pickerProps }) {
  const { formatPrice } = useFormatters();
  const products = useSortedRecords('products');
  const records = useMemo(() => products.filter(filter), [products, filter]);
  return (
    <RecordPicker
      title="Choose a product"
      placeholder="Name or SKU"
      records={records}
      search={searchProducts}
      describeRecord={({ name, sku, price, uom }) => ({
        title: name,
        subtitle: joinDetails(sku, `${formatPrice(price)} / ${uom}`),
      })}
      empty={
        <EmptyState
          icon="pricetags"
          title="No products to choose from"
          message="A Manager adds them on the Products screen."
        />
      }
      {...pickerProps}
    />
  );
}

/** A RecordPicker over the products that pass `filter`, by default the active ones. */
export function ProductPicker({ isOpen = true, ...pickerProps }) {
  return isOpen ? <OpenProductPicker {...pickerProps} /> : null;
}

/** A field whose `value` is a product's id. */
export function ProductField({ value, onChange, ...fieldProps }) {
  const picker = useDisclosure();
  const product = useRecord('products', value);
  return (
    <>
      <PressableField
        icon="pricetag"
        placeholder="Choose a product"
        text={product?.name}
        onPress={picker.open}
        {...fieldProps}
      />
      <ProductPicker isOpen={picker.isOpen} onClose={picker.close} onSelect={({ id }) => onChange(id)} />
    </>
  );
}
