import { compareStrings, CREDIT_NOTES_BY_CUSTOMER, PAYMENTS_BY_CUSTOMER } from '@roadtill/core';
import { joinDetails, Timeline } from '../../../components/index.js';
import { useNameLookup } from '../../../hooks/index.js';
import { useFormatters } from '../../../store/index.js';

const EVENT_APPEARANCES = {
  drafted: { title: 'Saved as a draft', icon: 'create', tone: 'neutral' },
  confirmed: { title: 'Signed and confirmed' },
  edited: { title: 'Changed', icon: 'create', tone: 'info' },
  invoiced: { title: 'Delivered and invoiced' },
  cancelled: { title: 'Cancelled', icon: 'close', tone: 'danger' },
};

const UPCOMING_TITLES_BY_STATE = {
  draft: ['Sign and confirm', 'Deliver and invoice', 'Payment'],
  confirmed: ['Deliver and invoice', 'Payment'],
};

function describeApproval({ approvedBy, userId }, getUserName) {
  if (!approvedBy) return undefined;
  return approvedBy === userId ? 'self-approved' : `approved by ${getUserName(approvedBy)}`;
}

function listSettlementEvents(records, invoice, formatMoney) {
  const paymentEvents = records.find(PAYMENTS_BY_CUSTOMER, invoice.customerId).flatMap((payment) =>
    payment.allocations
      .filter(({ invoiceId }) => invoiceId === invoice.id)
      .map(({ amount }) => ({
        title: `Payment of ${formatMoney(amount)}${payment.state === 'reversed' ? ', later reversed' : ''}`,
        icon: 'cash',
        tone: payment.state === 'reversed' ? 'danger' : 'success',
        at: payment.createdAt,
        userId: payment.repId,
      })),
  );
  const returnEvents = records
    .find(CREDIT_NOTES_BY_CUSTOMER, invoice.customerId)
    .filter(({ invoiceId }) => invoiceId === invoice.id)
    .map(({ total, createdAt, repId }) => ({
      title: `Return of ${formatMoney(total)}`,
      icon: 'return-down-back',
      tone: 'info',
      at: createdAt,
      userId: repId,
    }));
  return [...paymentEvents, ...returnEvents].sort((left, right) => compareStrings(left.at, right.at));
}

function listClosingEvents(order, invoice, formatMoney) {
  if (!invoice) return (UPCOMING_TITLES_BY_STATE[order.state] ?? []).map((title) => ({ title, isUpcoming: true }));
  if (invoice.residual > 0) return [{ title: `${formatMoney(invoice.residual)} still to pay`, isUpcoming: true }];
  return [{ title: invoice.state === 'reversed' ? 'Returned in full' : 'Paid in full' }];
}

/** Tracks an order from draft to paid. */
export function OrderTimeline({ order, invoice, records }) {
  const { formatDateTime, formatMoney } = useFormatters();
  const getUserName = useNameLookup('users');

  const orderEvents = order.events.map((event) => {
    const { title, ...appearance } = EVENT_APPEARANCES[event.kind];
    return {
      ...event,
      ...appearance,
      title: event.kind === 'edited' ? `${title} to ${formatMoney(event.total)}` : title,
      body: event.kind === 'cancelled' ? order.cancelReason : undefined,
    };
  });
  const settlementEvents = invoice ? listSettlementEvents(records, invoice, formatMoney) : [];
  const pastEvents = [...orderEvents, ...settlementEvents].map((event) => ({
    ...event,
    subtitle: joinDetails(getUserName(event.userId), formatDateTime(event.at), describeApproval(event, getUserName)),
  }));
  return <Timeline events={[...pastEvents, ...listClosingEvents(order, invoice, formatMoney)]} />;
}
