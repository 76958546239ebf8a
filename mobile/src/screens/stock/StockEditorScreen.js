import { useState } from 'react';
import { MissingRecordScreen, Screen, SkeletonList } from '../../components/index.js';
import { useNewId, useSortedRecords } from '../../hooks/index.js';
import { useQueuedOperation } from '../../store/index.js';
import { DOCUMENT_KINDS, getKindOfOperation } from './editor/documentKinds.js';
import { StockEditor } from './editor/StockEditor.js';
import { NoWarehouses } from './NoWarehouses.js';
import { useStoredDraft } from './useStoredDraft.js';

function chooseWarehouse(warehouses, preferredId, preferredType) {
  return (
    warehouses.find(({ id }) => id === preferredId) ??
    warehouses.find(({ type }) => type === preferredType) ??
    warehouses[0]
  );
}

/** Completes the warehouses named in `params`. A transfer usually runs between a main warehouse and a van. */
function chooseWarehouseIds(kind, params, warehouses) {
  if (kind !== 'transfer') return { warehouseId: chooseWarehouse(warehouses, params.warehouseId, 'main').id };
  const listOthers = (excludedId) => warehouses.filter(({ id }) => id !== excludedId);
  const source = chooseWarehouse(listOthers(params.toWarehouseId), params.warehouseId, 'main');
  const destination = chooseWarehouse(
    listOthers(source.id),
    params.toWarehouseId,
    source.type === 'van' ? 'main' : 'van',
  );
  return { warehouseId: source.id, toWarehouseId: destination.id };
}

function DraftLoader({ kind, params, warehouses, fixOperation }) {
  const id = useNewId();
  const warehouseIds = chooseWarehouseIds(kind, params, warehouses);
  const [draftKey] = useState(
    fixOperation ? `stock.${fixOperation.id}` : ['stock', kind, ...Object.values(warehouseIds)].join('.'),
  );
  const storedDraft = useStoredDraft(draftKey, () => {
    const payload = fixOperation?.payload ?? { id, ...warehouseIds, lines: [] };
    return { ...payload, note: payload.reason ?? payload.note ?? '' };
  });
  if (storedDraft.draft) return <StockEditor kind={kind} storedDraft={storedDraft} fixOperation={fixOperation} />;
  return (
    <Screen title={DOCUMENT_KINDS[kind].title}>
      <SkeletonList />
    </Screen>
  );
}

/** Params: `kind` with `warehouseId` and `toWarehouseId`, all optional; or `fixOperationId`. */
export function StockEditorScreen({ route }) {
  const params = route.params ?? {};
  const warehouses = useSortedRecords('warehouses');
  const [fixOperation] = useState(useQueuedOperation(params.fixOperationId));
  const requestedKind = fixOperation ? getKindOfOperation(fixOperation) : params.kind;
  const kind = Object.hasOwn(DOCUMENT_KINDS, requestedKind) ? requestedKind : 'receipt';

  if (params.fixOperationId && !fixOperation) return <MissingRecordScreen noun="stock document" />;
  if (warehouses.length === 0) return <NoWarehouses />;
  if (kind === 'transfer' && warehouses.length === 1)
    return <NoWarehouses title="A transfer needs a second warehouse" />;
  return <DraftLoader key={kind} kind={kind} params={params} warehouses={warehouses} fixOperation={fixOperation} />;
}
