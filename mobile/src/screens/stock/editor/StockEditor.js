import { useNavigation } from '@react-navigation/native';
import { formatCount, listEnteredLines, upsertStockLines } from '@roadtill/core';
import { useState } from 'react';
import { Banner, Button, FieldRow, Screen, Text } from '../../../components/index.js';
import { useDisclosure, useSortedRecords, useToast } from '../../../hooks/index.js';
import { DraftNotices } from '../DraftNotices.js';
import { WarehouseField } from '../WarehouseField.js';
import { DOCUMENT_KINDS } from './documentKinds.js';
import { FillButton } from './FillButton.js';
import { ReviewSheet } from './ReviewSheet.js';
import { StockLineList } from './StockLineList.js';
import { useCountCheck } from './useCountCheck.js';

function getInitialFilter(kind, { lines }) {
  if (lines.length > 0 && kind !== 'count') return 'entered';
  return kind === 'receipt' ? 'all' : 'held';
}

/** Returns the changes that set one end of `draft` to `id`. Choosing the other end's warehouse swaps the two. */
function selectWarehouse({ warehouseId, toWarehouseId }, field, id) {
  const ends = { warehouseId, toWarehouseId, [field]: id };
  return ends.warehouseId === ends.toWarehouseId ? { warehouseId: toWarehouseId, toWarehouseId: warehouseId } : ends;
}

function sortLinesByProduct(lines, products) {
  const indexesById = new Map(products.map(({ id }, index) => [id, index]));
  return [...lines].sort((left, right) => indexesById.get(left.productId) - indexesById.get(right.productId));
}

export function StockEditor({ kind, storedDraft, fixOperation }) {
  const { draft, updateDraft, commitDraft } = storedDraft;
  const navigation = useNavigation();
  const checkCount = useCountCheck();
  const products = useSortedRecords('products');
  const warehouses = useSortedRecords('warehouses');
  const toast = useToast();
  const reviewSheet = useDisclosure();
  const [filter, setFilter] = useState(getInitialFilter(kind, draft));
  const [fillNotice, setFillNotice] = useState();
  const { type, title, warehouseLabel, successMessage } = DOCUMENT_KINDS[kind];
  const lines = listEnteredLines(kind, draft.lines);

  const setLines = (changedLines) =>
    updateDraft((current) => ({ lines: upsertStockLines(current.lines, changedLines) }));
  const bindWarehouse = (field) => ({
    warehouses,
    value: draft[field],
    onChange: (id) => updateDraft((current) => selectWarehouse(current, field, id)),
  });

  function fillLines(filledLines, notice) {
    setLines(sortLinesByProduct(filledLines, products));
    setFillNotice(notice);
    setFilter('entered');
  }

  async function openReview() {
    if (kind !== 'count' || (await checkCount(draft.warehouseId, lines))) reviewSheet.open();
  }

  async function saveDocument() {
    // Each operation's schema drops the fields that it does not have.
    await commitDraft({ type, payload: { ...draft, lines, reason: draft.note } }, fixOperation);
    reviewSheet.close();
    toast.showSuccess(successMessage);
    navigation.goBack();
  }

  const header = (
    <>
      <DraftNotices storedDraft={storedDraft} fixOperation={fixOperation} />
      <FieldRow>
        <WarehouseField label={warehouseLabel} size="small" {...bindWarehouse('warehouseId')} />
        {kind === 'transfer' && <WarehouseField label="To" size="small" {...bindWarehouse('toWarehouseId')} />}
      </FieldRow>
      {kind === 'count' && <Text variant="caption">Products left blank keep their level.</Text>}
      <FillButton kind={kind} draft={draft} onFill={fillLines} />
      {fillNotice && <Banner tone="attention" message={fillNotice} />}
    </>
  );
  const reviewTitle = lines.length > 0 ? `Review ${formatCount(lines.length, 'line')}` : 'Review';

  return (
    <Screen
      title={title}
      scroll={false}
      width="form"
      footer={<Button title={reviewTitle} disabled={lines.length === 0} onPress={openReview} />}
    >
      <StockLineList
        kind={kind}
        draft={draft}
        filter={filter}
        header={header}
        onFilterChange={setFilter}
        onLineChange={(line) => setLines([line])}
      />
      {reviewSheet.isOpen && (
        <ReviewSheet
          kind={kind}
          draft={draft}
          lines={lines}
          onNoteChange={(note) => updateDraft(() => ({ note }))}
          onSubmit={saveDocument}
          onClose={reviewSheet.close}
        />
      )}
    </Screen>
  );
}
