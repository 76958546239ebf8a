import { useState } from 'react';
import { MissingRecordScreen, Screen, SkeletonList } from '../../components/index.js';
import { useDisclosure, useNewId, useSortedRecords } from '../../hooks/index.js';
import { useQueuedOperation, useToday, useUser } from '../../store/index.js';
import { useStoredDraft } from '../stock/index.js';
import { DayCloseForm } from './DayCloseForm.js';
import { VanCountStep } from './VanCountStep.js';

function DayCloseEditor({ fixOperation }) {
  const newId = useNewId();
  const { warehouseIds } = useUser();
  const warehouses = useSortedRecords('warehouses').filter(({ id }) => warehouseIds.includes(id));
  const countStep = useDisclosure();
  const today = useToday();
  // A count left from another day no longer says what is in the van.
  const [draftKey] = useState(`dayClose.${fixOperation?.id ?? today}`);

  function buildInitialDraft() {
    const { id = newId, countedCash = null, note = '', count } = fixOperation?.payload ?? {};
    const van = warehouses.find(({ type }) => type === 'van') ?? warehouses[0];
    return { id, countedCash, note, warehouseId: van?.id, lines: [], ...count };
  }

  const storedDraft = useStoredDraft(draftKey, buildInitialDraft, countStep.isOpen ? countStep.close : undefined);
  if (!storedDraft.draft) {
    return (
      <Screen>
        <SkeletonList />
      </Screen>
    );
  }
  if (countStep.isOpen)
    return <VanCountStep storedDraft={storedDraft} warehouses={warehouses} onDone={countStep.close} />;
  return <DayCloseForm storedDraft={storedDraft} fixOperation={fixOperation} onCountVan={countStep.open} />;
}

export function DayCloseEditorScreen({ route }) {
  const fixOperationId = route.params?.fixOperationId;
  const [fixOperation] = useState(useQueuedOperation(fixOperationId));
  if (fixOperationId && !fixOperation) return <MissingRecordScreen noun="day close" />;
  return <DayCloseEditor fixOperation={fixOperation} />;
}
