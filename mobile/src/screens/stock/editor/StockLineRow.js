import { getAvailableQuantity, getStockLevel, LIMITS } from '@roadtill/core';
import { StyleSheet } from 'react-native';
import { joinDetails, ListRow, NumberField, Stepper, Text } from '../../../components/index.js';
import { useCompany, useFormatters } from '../../../store/index.js';
import { DifferenceNote } from '../DifferenceNote.js';

const preventLineBreaks = (text) => text.replace(/ /g, '\u00a0');

/** A product on a receipt, transfer or write-off. */
export function MovementLineRow({ item, qty = 0, records, draft, takesStock, onChange }) {
  const { allowNegativeStock } = useCompany();
  const { formatQuantity } = useFormatters();
  const { product, unsellable } = item;
  const describeLevel = (warehouseId) =>
    `${formatQuantity(getAvailableQuantity(records, warehouseId, item))} in ${records.get('warehouses', warehouseId).name}`;
  const availableQty = Math.max(0, getAvailableQuantity(records, draft.warehouseId, item));
  const isLimited = takesStock && !allowNegativeStock && availableQty < LIMITS.quantity;
  const limit = isLimited && { max: availableQty, maxMessage: `Only ${describeLevel(draft.warehouseId)}.` };
  const levels = [draft.warehouseId, draft.toWarehouseId].filter(Boolean).map(describeLevel);

  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(product.sku, ...levels.map(preventLineBreaks))}
      trailing={
        <Stepper
          isCollapsible
          label={unsellable ? `unsellable ${product.name}` : product.name}
          value={qty}
          onChange={onChange}
          {...limit}
        />
      }
    >
      {unsellable && (
        <Text variant="captionStrong" tone="attention">
          Unsellable
        </Text>
      )}
      {isLimited && qty > availableQty && (
        <Text variant="captionStrong" tone="danger">
          More than there is
        </Text>
      )}
    </ListRow>
  );
}

/** A product on a count. A blank field means that it was not counted. */
export function CountLineRow({ item: { product }, qty = null, records, draft, undeliveredQty, onChange }) {
  const { formatQuantity } = useFormatters();
  const { qty: expectedQty, unsellableQty } = getStockLevel(records, draft.warehouseId, product.id);
  const exclusions = [
    undeliveredQty > 0 && `${formatQuantity(undeliveredQty)} held for delivery`,
    unsellableQty > 0 && `${formatQuantity(unsellableQty)} unsellable`,
  ].filter(Boolean);

  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(product.sku, `${formatQuantity(expectedQty)} expected`)}
      trailing={
        <NumberField
          key={product.id}
          label={`Count of ${product.name}`}
          isLabelHidden
          size="small"
          placeholder={product.uom}
          value={qty}
          error={Number.isNaN(qty) ? 'Not a number.' : undefined}
          onChange={onChange}
          style={styles.countField}
        />
      }
    >
      {exclusions.length > 0 && <Text variant="caption">{`Leave out ${exclusions.join(' and ')}`}</Text>}
      {Number.isFinite(qty) && <DifferenceNote qty={qty} expectedQty={expectedQty} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  countField: { width: 104 },
});
