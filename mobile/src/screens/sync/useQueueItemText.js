import { getDateInZone } from '@roadtill/core';
import { joinDetails } from '../../components/index.js';
import { useCompany, useFormatters, useRecord, useToday } from '../../store/index.js';

/** Returns the `title`, `reference` and `amount` that name a queue item. */
export function useQueueItemText({ label, collection, id, customerId, amount, tmpNumber, operation }) {
  const { formatMoney, formatTime, formatShortDate } = useFormatters();
  const date = getDateInZone(operation.createdAt, useCompany().timeZone);
  const isToday = useToday() === date;
  const customer = useRecord('customers', customerId);
  const record = useRecord(collection, id);
  return {
    title: joinDetails(label, customer?.name ?? record?.name ?? record?.displayName),
    reference: joinDetails(
      record?.number ?? tmpNumber,
      isToday ? formatTime(operation.createdAt) : formatShortDate(date),
    ),
    amount: Number.isFinite(amount) ? formatMoney(amount) : undefined,
  };
}
