import { joinDetails, ListRow, Text } from '../../components/index.js';
import { useFormatters, useRecord } from '../../store/index.js';
import { DifferenceNote } from './DifferenceNote.js';

/** A saved line of a stock document or of a day close's van count. */
export function DocumentLineRow({ line: { productId, qty, expectedQty, unsellable } }) {
  const { formatQuantity } = useFormatters();
  const { name, sku, uom } = useRecord('products', productId) ?? {};
  const isCount = expectedQty !== undefined;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(sku, isCount && `${formatQuantity(expectedQty)} expected`)}
      value={formatQuantity(qty)}
      valueCaption={uom}
    >
      {isCount && <DifferenceNote qty={qty} expectedQty={expectedQty} />}
      {unsellable && (
        <Text variant="captionStrong" tone="attention">
          Unsellable
        </Text>
      )}
    </ListRow>
  );
}
