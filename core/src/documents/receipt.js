import { renderHighlight, renderNotice, renderTable } from './blocks.js';
import { describeCustomerParty } from './layout.js';
import { isolateText, markup } from './markup.js';

const METHODS_BY_JOURNAL_KIND = { cash: 'Cash', bank: 'Bank' };

function listSettlements({ allocations, unallocated }, records) {
  const settlements = allocations.map(({ invoiceId, amount }) => {
    const invoice = records.get('invoices', invoiceId);
    // A device drops an invoice some days after it is paid.
    const label = invoice ? markup`Invoice ${isolateText(invoice.number)}` : 'Earlier invoice';
    return { label, date: invoice?.date, amount };
  });
  return unallocated > 0 ? [...settlements, { label: 'On account', amount: unallocated }] : settlements;
}

function renderReversal(reversal, { formatDate }) {
  const details = reversal ? ` on ${formatDate(reversal.date)} by ${reversal.number}` : '';
  return renderNotice('Reversed.', `This payment was reversed${details}, and settles nothing.`);
}

function buildContent(payment, { records, formatters, paper }) {
  const { formatDate, formatMoney, formatTime } = formatters;
  const columns = [
    { title: 'Applied to', render: ({ label }) => label },
    paper !== 'roll' && { title: 'Dated', kind: 'compact', render: ({ date }) => date && formatDate(date) },
    { title: 'Amount', kind: 'number', render: ({ amount }) => formatMoney(amount) },
  ];

  return {
    party: describeCustomerParty('Received from', records.get('customers', payment.customerId)),
    facts: [
      ['Date', formatDate(payment.date)],
      ['Time', formatTime(payment.createdAt)],
      ['Paid by', METHODS_BY_JOURNAL_KIND[records.get('journals', payment.journalId).kind]],
      ['Reference', payment.reference],
      ['Received by', records.get('users', payment.repId).displayName],
    ],
    body: [
      renderHighlight('Amount received', formatMoney(payment.amount)),
      payment.state === 'reversed'
        ? renderReversal(records.get('paymentReversals', payment.reversalId), formatters)
        : renderTable(columns, listSettlements(payment, records)),
    ],
  };
}

export const receiptTemplate = {
  title: 'Receipt',
  hasRelatedRecords: () => true,
  getSignatureUrl: () => null,
  buildContent,
};
