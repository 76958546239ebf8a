import { formatCount, listEnteredLines, upsertStockLines } from '@roadtill/core';
import { useState } from 'react';
import { Button, Screen, Text } from '../../components/index.js';
import { StockLineList, WarehouseField } from '../stock/index.js';

export function VanCountStep({ storedDraft: { draft, updateDraft }, warehouses, onDone }) {
  const [filter, setFilter] = useState('held');
  const countedLines = listEnteredLines('count', draft.lines);

  const header = (
    <>
      {warehouses.some(({ id }) => id !== draft.warehouseId) && (
        <WarehouseField
          size="small"
          warehouses={warehouses}
          value={draft.warehouseId}
          onChange={(warehouseId) => updateDraft(() => ({ warehouseId }))}
        />
      )}
      <Text variant="caption">Count what you can sell. Products left blank keep their level.</Text>
    </>
  );
  const footer = <Button title="Done" amount={formatCount(countedLines.length, 'product')} onPress={onDone} />;

  return (
    <Screen title="Van count" scroll={false} width="form" footer={footer}>
      <StockLineList
        kind="count"
        draft={draft}
        filter={filter}
        header={header}
        onFilterChange={setFilter}
        onLineChange={(line) => updateDraft(({ lines }) => ({ lines: upsertStockLines(lines, [line]) }))}
      />
    </Screen>
  );
}
