import { summarizeOpenPeriod } from '@roadtill/core';
import { useMemo } from 'react';
import { useCompany, useRecordView, useUser } from '../../store/index.js';
import { useEditorRecords } from '../documents/editorHooks.js';

const END_OF_TIME = '8999-12-31T00:00:00.000Z';

/** Returns the figures of the user's documents since their last close, up to `fixOperation` if there is one. */
export function useOpenPeriod(fixOperation) {
  const { id: repId } = useUser();
  const company = useCompany();
  const records = useEditorRecords(useRecordView(), fixOperation);
  const closedAt = fixOperation?.createdAt ?? END_OF_TIME;
  return useMemo(
    () => summarizeOpenPeriod({ records, company }, { repId, closedAt, issuedNumbers: [] }),
    [records, company, repId, closedAt],
  );
}
