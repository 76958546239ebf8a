import { useMemo } from 'react';
import { useRecords, useUser } from '../../store/index.js';

/** Returns the journals assigned to the user, cash first, and the id of the one that a new payment starts with. */
export function useOwnJournals() {
  const { journalIds } = useUser();
  const allJournals = useRecords('journals');
  return useMemo(() => {
    const assignedJournals = journalIds.map((id) => allJournals.find((journal) => journal.id === id));
    const journals = ['cash', 'bank'].flatMap((kind) => assignedJournals.filter((journal) => journal?.kind === kind));
    return { journals, defaultJournalId: journals[0]?.id ?? null };
  }, [journalIds, allJournals]);
}
