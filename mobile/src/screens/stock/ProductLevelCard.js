import { getStockLevel } from '@roadtill/core';
import { Card, IconButton, joinDetails, Row, Stack, Stat, Text } from '../../components/index.js';
import { useFormatters, useRecordView } from '../../store/index.js';

export function ProductLevelCard({ product, warehouse, onClear }) {
  const { formatQuantity } = useFormatters();
  const { qty, unsellableQty } = getStockLevel(useRecordView(), warehouse.id, product.id);
  return (
    <Card>
      <Row align="flex-start">
        <Stack gap={0} flex={1}>
          <Text variant="heading">{product.name}</Text>
          <Text variant="caption">{joinDetails(product.sku, `by the ${product.uom}`, warehouse.name)}</Text>
        </Stack>
        <IconButton icon="close" tone="secondary" label="Show all products" onPress={onClear} />
      </Row>
      <Row gap={32} wrap>
        <Stat variant="figure" label="Sellable" value={formatQuantity(qty)} />
        {unsellableQty !== 0 && (
          <Stat variant="figure" tone="attention" label="Unsellable" value={formatQuantity(unsellableQty)} />
        )}
      </Row>
    </Card>
  );
}
