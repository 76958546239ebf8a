import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDialogs, useToast } from '../../hooks/index.js';
import { useClient } from '../../store/index.js';

const DISCARD_QUESTION = {
  title: 'Discard what you entered?',
  message: 'It has not been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  isDestructive: true,
};

/**
 * Holds an editor's values, and stores every change so that they survive the app being killed. Leaving the screen
 * asks first, or calls `onBack` instead when that is set. `draft` is undefined while it loads.
 */
export function useStoredDraft(draftKey, buildInitialDraft, onBack) {
  const client = useClient();
  const navigation = useNavigation();
  const toast = useToast();
  const { confirm } = useDialogs();
  const [initialDraft] = useState(buildInitialDraft);
  const [draft, setDraft] = useState();
  const [isRestored, setIsRestored] = useState(false);
  // Two changes can come before a render, as when leaving a quantity field by tapping another stepper.
  const latestDraftRef = useRef();
  const isCommittedRef = useRef(false);

  useEffect(() => {
    function startEditing(storedDraft) {
      latestDraftRef.current = storedDraft ?? initialDraft;
      setDraft(latestDraftRef.current);
      setIsRestored(Boolean(storedDraft));
    }
    client.drafts.load(draftKey).then(startEditing, () => startEditing());
  }, [client, draftKey, initialDraft]);

  const isDirty = Boolean(draft) && draft !== initialDraft;
  usePreventRemove(isDirty || Boolean(onBack), async ({ data: { action } }) => {
    if (isCommittedRef.current) return navigation.dispatch(action);
    if (onBack) return onBack();
    if (!(await confirm(DISCARD_QUESTION))) return;
    await client.drafts.remove(draftKey);
    navigation.dispatch(action);
  });

  /** Merges the fields that `getChanges(draft)` returns. */
  function updateDraft(getChanges) {
    if (isCommittedRef.current) return;
    latestDraftRef.current = { ...latestDraftRef.current, ...getChanges(latestDraftRef.current) };
    setDraft(latestDraftRef.current);
    client.drafts.save(draftKey, latestDraftRef.current).catch(toast.showError);
  }

  async function resetDraft() {
    await client.drafts.remove(draftKey);
    latestDraftRef.current = initialDraft;
    setDraft(initialDraft);
    setIsRestored(false);
  }

  /** Queues `operation`, in place of `fixOperation` if there is one, and removes the stored draft. */
  async function commitDraft(operation, fixOperation) {
    await client.commit([operation], { discardDraft: draftKey, replace: fixOperation ? [fixOperation.id] : [] });
    isCommittedRef.current = true;
  }

  return { draft, isRestored, updateDraft, resetDraft, commitDraft };
}
