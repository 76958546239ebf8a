import { compareStrings, countDaysBetween, formatCount, isInvoiceOverdue } from '@roadtill/core';
import { joinDetails, Timeline } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { useFormatters, useToday } from '../../store/index.js';

export function InvoiceTimeline({ invoice, settlements, records }) {
  const today = useToday();
  const getUserName = useNameLookup('users');
  const { formatDate, formatDateTime, formatMoney } = useFormatters();

  const createEvent = ({ createdAt, repId, userId }, event) => ({
    createdAt,
    subtitle: joinDetails(getUserName(repId ?? userId), formatDateTime(createdAt)),
    ...event,
  });

  function listSettlementEvents({ record, isPayment, amount }) {
    if (record.invoiceId === invoice.id) {
      const title = `Goods worth ${formatMoney(record.total)} returned`;
      return [createEvent(record, { icon: 'return-down-back', tone: 'info', title })];
    }
    const isFromAccount = !isPayment || record.createdAt < invoice.createdAt;
    const title = `${formatMoney(amount)} ${isFromAccount ? 'applied from credit on account' : 'paid'}`;
    const event = createEvent(record, { icon: isFromAccount ? 'wallet' : 'cash', title });
    const reversal = records.get('paymentReversals', record.reversalId);
    if (record.state !== 'reversed') return [event];
    const reversalEvent = {
      icon: 'arrow-undo',
      tone: 'danger',
      title: `${record.number} reversed`,
      body: reversal?.reason,
    };
    return [event, reversal ? createEvent(reversal, reversalEvent) : { ...reversalEvent, createdAt: record.updatedAt }];
  }

  function describeOutcome() {
    const { state, residual, dueDate } = invoice;
    if (residual === 0) return { title: state === 'reversed' ? 'Returned in full' : 'Settled in full' };
    const title = `${formatMoney(residual)} due ${dueDate === today ? 'today' : formatDate(dueDate)}`;
    if (!isInvoiceOverdue(invoice, today)) return { title, isUpcoming: true };
    const subtitle = `${formatCount(countDaysBetween(dueDate, today), 'day')} late`;
    return { title, subtitle, icon: 'alert', tone: 'danger' };
  }

  const settlementEvents = settlements
    .flatMap(listSettlementEvents)
    .sort((left, right) => compareStrings(left.createdAt, right.createdAt));
  const firstEvent = createEvent(invoice, {
    icon: 'document-text',
    title: invoice.isOpening ? 'Brought forward' : 'Invoiced',
  });
  return <Timeline events={[firstEvent, ...settlementEvents, describeOutcome()]} />;
}
