import { setProductQuantity } from '@roadtill/core';
import { memo } from 'react';
import { ListRow } from '../../../components/index.js';
import { useFormatters, useServices } from '../../../store/index.js';
import { QuantityStepper } from './QuantityStepper.js';
import { StockNote } from './StockNote.js';

/** It takes figures instead of the cart, so that a change to one line re-renders one row. */
export const ProductRow = memo(function ProductRow({
  product,
  qty,
  maxQty,
  remainingQty,
  isOrdered,
  warehouse,
  updateCart,
}) {
  const { id: productId, name, price, uom } = product;
  const { createId } = useServices();
  const { formatPrice } = useFormatters();
  const setQuantity = (nextQty) =>
    updateCart((current) => setProductQuantity(current, { id: createId(), productId, qty: nextQty, foc: false }));
  return (
    <ListRow
      title={name}
      subtitle={
        <>
          {`${formatPrice(price)} / ${uom} · `}
          <StockNote remainingQty={remainingQty} isOrdered={isOrdered} warehouse={warehouse} />
        </>
      }
      trailing={
        <QuantityStepper
          isCollapsible
          label={name}
          value={qty}
          max={maxQty}
          warehouse={warehouse}
          onChange={setQuantity}
        />
      }
    />
  );
});
