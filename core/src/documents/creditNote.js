import { subtractDecimals } from '../common/decimal.js';
import { renderNotice, renderSignature, renderTotals, renderUnbroken } from './blocks.js';
import { listTaxFacts, renderGoodsTable } from './goodsTable.js';
import { describeCustomerParty } from './layout.js';

function buildContent(creditNote, options) {
  const { records, formatters, signatureImage } = options;
  const { formatDate, formatDateTime, formatMoney } = formatters;
  const { total, unallocated, isOpening } = creditNote;
  const issuer = `Issued by ${records.get('users', creditNote.repId).displayName}`;

  const totals = renderTotals({
    before: isOpening ? [] : listTaxFacts(creditNote, formatters),
    total: ['Total credit', formatMoney(total)],
    after: [
      unallocated < total && ['Applied to invoices', formatMoney(subtractDecimals(total, unallocated))],
      unallocated > 0 && ['On account', formatMoney(unallocated)],
    ],
  });

  return {
    party: describeCustomerParty('Credit to', records.get('customers', creditNote.customerId)),
    facts: [
      ['Date', formatDate(creditNote.date)],
      ['Invoice', creditNote.invoiceNumber],
    ],
    body: [
      renderNotice('Reason:', creditNote.reason),
      !isOpening && renderGoodsTable(creditNote.lines, creditNote.taxRate, options),
      renderUnbroken(
        totals,
        !isOpening && renderSignature(signatureImage, issuer, formatDateTime(creditNote.createdAt)),
      ),
    ],
  };
}

export const creditNoteTemplate = {
  title: 'Credit note',
  hasRelatedRecords: () => true,
  getSignatureUrl: ({ signatureUrl }) => signatureUrl,
  buildContent,
};
