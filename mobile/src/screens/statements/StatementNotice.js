import { formatCount, getDateInZone, getOperationDefinition } from '@roadtill/core';
import { Banner } from '../../components/index.js';
import { useCompany, useFormatters, useQueue, useToday } from '../../store/index.js';

const LEDGER_COLLECTIONS = ['invoices', 'creditNotes', 'payments', 'paymentReversals'];

function countQueuedDocuments(queue, { customerId, to }, timeZone) {
  const isOnStatement = ({ type, createdAt }) =>
    LEDGER_COLLECTIONS.includes(getOperationDefinition(type)?.collection) && getDateInZone(createdAt, timeZone) <= to;
  return queue.filter((item) => item.customerId === customerId && item.operations.some(isOnStatement)).length;
}

/** Says what `statement` leaves out. `syncedAt` is set when the device built it. */
export function StatementNotice({ statement, syncedAt }) {
  const { timeZone } = useCompany();
  const today = useToday();
  const { formatDateTime, formatTime } = useFormatters();
  const queuedCount = countQueuedDocuments(useQueue(), statement, timeZone);
  if (!syncedAt && queuedCount === 0) return null;

  const formatSyncTime = syncedAt && getDateInZone(syncedAt, timeZone) === today ? formatTime : formatDateTime;
  const sentences = [
    syncedAt && `As of last sync, ${formatSyncTime(syncedAt)}.`,
    queuedCount > 0 &&
      `Leaves out ${formatCount(queuedCount, 'document that is', 'documents that are')} still on this device.`,
  ];
  return (
    <Banner
      tone="attention"
      icon={syncedAt ? 'cloud-offline' : 'cloud-upload'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
