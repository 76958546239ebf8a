import { useEffect, useMemo, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useClient, useQueuedOperation } from '../../store/index.js';

// Hooks shared by the payment and return editors.

/** Returns the failed operation that the editor was opened to fix. It outlives its replacement in the queue. */
export function useFixOperation(fixOperationId) {
  const queuedOperation = useQueuedOperation(fixOperationId);
  const [fixOperation] = useState(queuedOperation);
  return fixOperation;
}

/** Returns what a save is checked against: `records`, or their state before `fixOperation` when there is one. */
export function useEditorRecords(records, fixOperation) {
  const client = useClient();
  return useMemo(
    () => (fixOperation ? client.getRecordsBefore(fixOperation.id) : records),
    [client, records, fixOperation],
  );
}

/** Holds `value` still while `form` saves, so that the closing editor does not count its own document twice. */
export function useValueBeforeSubmit(form, value) {
  const { isSubmitting } = useFormState({ control: form.control });
  const valueRef = useRef(value);
  useEffect(() => {
    if (!isSubmitting) valueRef.current = value;
  });
  return isSubmitting ? valueRef.current : value;
}

// A draft is a second copy of what the form holds, so failing to store or read one is not reported.
const ignoreDraftError = () => {};

/** Stores the values of `form` while it is open, and restores them after the app was killed. Returns whether it did. */
export function useFormDraft({ watch, reset }, draftKey) {
  const { drafts } = useClient();
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    let hasEdits = false;
    function restoreValues(values) {
      if (!values || hasEdits) return;
      reset(values, { keepDefaultValues: true });
      setIsRestored(true);
    }
    drafts.load(draftKey).then(restoreValues, ignoreDraftError);
    const subscription = watch((values, { name }) => {
      if (!name) return;
      hasEdits = true;
      drafts.save(draftKey, values).catch(ignoreDraftError);
    });
    return () => {
      subscription.unsubscribe();
      drafts.remove(draftKey).catch(ignoreDraftError);
    };
  }, [drafts, draftKey, watch, reset]);
  return isRestored;
}
