import { pickChangedFields } from '@roadtill/core';
import { useState } from 'react';
import { useClient, useQueuedOperation, useRecord } from '../store/index.js';
import { useNewId } from './useNewId.js';

/**
 * Loads and saves a record whose operation `type` takes every field to create it and only changed fields to edit it.
 * Pass `recordId` to edit, `fixOperationId` to correct a failed operation, or neither to create.
 *
 * @param {Function} options.getBlankValues Returns the form's values for a new record. Its keys are the form's fields.
 */
export function useRecordEditor({ collection, type, recordId, fixOperationId, getBlankValues }) {
  const client = useClient();
  const newId = useNewId();
  const failedOperation = useQueuedOperation(fixOperationId);
  const record = useRecord(collection, failedOperation?.payload.id ?? recordId);

  // Changes are measured against the record as it was opened, so edits that sync in meanwhile are not overwritten.
  const [opened] = useState(() => {
    const source = { ...record, ...failedOperation?.payload };
    const fields = Object.entries(getBlankValues());
    const id = source.id ?? newId;
    return {
      id,
      isNew: failedOperation ? !client.getSyncedRecords().get(collection, id) : !record,
      isMissing: Boolean(recordId || fixOperationId) && !source.id,
      defaultValues: Object.fromEntries(
        fields.map(([field, blank]) => [field, field in source ? source[field] : blank]),
      ),
    };
  });

  async function save(values) {
    const changes = opened.isNew ? values : pickChangedFields(opened.defaultValues, values);
    if (!failedOperation && Object.keys(changes).length === 0) return;
    const payload = { ...failedOperation?.payload, ...changes, id: opened.id };
    await client.commit([{ type, payload }], failedOperation ? { replace: [fixOperationId] } : undefined);
  }

  return { ...opened, failureMessage: failedOperation?.error?.message, save };
}
