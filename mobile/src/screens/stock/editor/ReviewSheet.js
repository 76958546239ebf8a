import { formatCount, getStockLineKey, reasonSchema, stockNoteSchema } from '@roadtill/core';
import { useState } from 'react';
import {
  Banner,
  Button,
  getErrorMessage,
  KeyValueRow,
  Sheet,
  Stack,
  Text,
  TextField,
} from '../../../components/index.js';
import { useFormatters, useRecordView } from '../../../store/index.js';
import { useWarehouseDescriber } from '../useWarehouseDescriber.js';
import { DOCUMENT_KINDS } from './documentKinds.js';

const PREVIEW_LINE_COUNT = 6;

/** The last look at a stock document, which cannot be edited once it is saved. */
export function ReviewSheet({ kind, draft, lines, onNoteChange, onSubmit, onClose }) {
  const records = useRecordView();
  const { formatQuantity } = useFormatters();
  const describeWarehouses = useWarehouseDescriber();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [refusal, setRefusal] = useState();
  const { title, submitTitle, notePlaceholder } = DOCUMENT_KINDS[kind];
  const needsReason = kind === 'writeOff';
  const noteError = (needsReason ? reasonSchema : stockNoteSchema).safeParse(draft.note).error?.issues[0].message;
  const hiddenCount = lines.length - PREVIEW_LINE_COUNT;

  async function handleSubmit() {
    setIsSubmitted(true);
    if (!noteError) await onSubmit().catch((error) => setRefusal(getErrorMessage(error)));
  }

  function renderLine(line) {
    const { name, uom } = records.get('products', line.productId);
    const label = line.unsellable ? `${name} (unsellable)` : name;
    return <KeyValueRow key={getStockLineKey(line)} label={label} value={`${formatQuantity(line.qty)} ${uom}`} />;
  }

  const footer = (
    <>
      {refusal && <Banner tone="danger" message={refusal} />}
      <Button kind={needsReason ? 'danger' : 'primary'} title={submitTitle} onPress={handleSubmit} />
    </>
  );

  return (
    <Sheet title={title} subtitle={describeWarehouses(draft)} onClose={onClose} footer={footer}>
      <Stack gap={8}>
        {lines.slice(0, PREVIEW_LINE_COUNT).map(renderLine)}
        {hiddenCount > 0 && <Text variant="caption">{`and ${formatCount(hiddenCount, 'more line')}`}</Text>}
      </Stack>
      <TextField
        label={needsReason ? 'Reason' : 'Note (optional)'}
        placeholder={notePlaceholder}
        value={draft.note}
        error={isSubmitted ? noteError : undefined}
        onChange={onNoteChange}
      />
    </Sheet>
  );
}
