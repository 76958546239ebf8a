import { StyleSheet } from 'react-native';
import { joinDetails, Row, Stack, StatusPill, Stepper, Text, Toggle } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';

/** One order line of a return. `amount` is its credit before tax, or undefined when it has none to show. */
export function ReturnLineRow({ line, returnableQty, qty, amount, isSellable, onChangeQty, onChangeSellable }) {
  const { formatMoney, formatPrice, formatQuantity } = useFormatters();
  const label = line.foc ? `${line.name} (FOC)` : line.name;
  const limitText = `${formatQuantity(returnableQty)} of ${formatQuantity(line.qty)} left to return`;

  return (
    <Stack gap={8} style={styles.row}>
      <Row align="flex-start">
        <Stack gap={0} flex={1}>
          <Text variant="strong">{line.name}</Text>
          <Text variant="caption" tone={qty > returnableQty ? 'danger' : undefined}>
            {joinDetails(
              line.foc ? 'Free' : `${formatPrice(line.unitPrice)} / ${line.uom}`,
              returnableQty > 0 ? limitText : 'All returned',
            )}
          </Text>
        </Stack>
        {line.foc && <StatusPill label="FOC" tone="success" />}
        {amount !== undefined && <Text variant="amount">{formatMoney(amount)}</Text>}
      </Row>
      {(returnableQty > 0 || qty > 0) && (
        <Row align="flex-start" justify="space-between" wrap>
          <Stepper
            label={label}
            value={qty}
            max={returnableQty}
            maxMessage={`Only ${formatQuantity(returnableQty)} left to return.`}
            onChange={onChangeQty}
          />
          {qty > 0 && (
            <Toggle label={`Sellable: ${label}`} caption="Sellable" value={isSellable} onChange={onChangeSellable} />
          )}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
});
