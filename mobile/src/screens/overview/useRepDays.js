import { computeTradeTotals, getRouteId, getRouteProgress, RecordStore } from '@roadtill/core';
import { useMemo } from 'react';
import { useSortedRecords } from '../../hooks/index.js';
import { useCompany, useRecordView, useToday } from '../../store/index.js';

// Narrowing to the day once keeps the cost per rep independent of the history on the device.
function selectDayRecords(records, date) {
  const dayRecords = new RecordStore();
  for (const collection of ['invoices', 'creditNotes', 'payments']) {
    for (const record of records.list(collection)) {
      if (record.date === date) dayRecords.put(collection, record);
    }
  }
  return { get: records.get, list: (collection) => dayRecords.list(collection) };
}

/** Returns today's trade totals and route `progress` of each active rep, and of anyone else who has any. */
export function useRepDays() {
  const records = useRecordView();
  const users = useSortedRecords('users');
  const { currency } = useCompany();
  const date = useToday();

  return useMemo(() => {
    const dayRecords = selectDayRecords(records, date);
    return users.flatMap(({ id, displayName, role, active }) => {
      const totals = computeTradeTotals(dayRecords, { date, repId: id, currency });
      const progress = getRouteProgress(records.get('routes', getRouteId(id, date)) ?? { stops: [] });
      const hasActivity = progress.stopCount > 0 || Object.values(totals).some(Boolean);
      return hasActivity || (role === 'rep' && active) ? { id, name: displayName, progress, ...totals } : [];
    });
  }, [records, users, currency, date]);
}
