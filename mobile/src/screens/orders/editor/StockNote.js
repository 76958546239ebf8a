import { negateDecimal } from '@roadtill/core';
import { Text } from '../../../components/index.js';
import { useCompany, useFormatters } from '../../../store/index.js';

const LOW_STOCK_QTY = 3;

export const describeStockLocation = (warehouse) => (warehouse.type === 'van' ? 'in van' : 'in stock');

/** Says how much of a product the warehouse has left after the order. */
export function StockNote({ remainingQty, isOrdered, warehouse }) {
  const { formatQuantity } = useFormatters();
  const { allowNegativeStock } = useCompany();
  const location = describeStockLocation(warehouse);

  if (isOrdered && remainingQty < 0) {
    const text = `${formatQuantity(negateDecimal(remainingQty))} more than ${location}`;
    return (
      <Text variant="captionStrong" tone={allowNegativeStock ? 'attention' : 'danger'}>
        {text}
      </Text>
    );
  }
  if (!isOrdered && remainingQty <= 0) return <Text variant="captionStrong" tone="danger">{`None ${location}`}</Text>;

  const text = `${formatQuantity(remainingQty)} ${isOrdered ? 'left ' : ''}${location}`;
  return remainingQty > LOW_STOCK_QTY ? (
    <Text variant="caption">{text}</Text>
  ) : (
    <Text variant="captionStrong" tone="attention">
      {text}
    </Text>
  );
}
