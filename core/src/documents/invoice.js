import { subtractDecimals } from '../common/decimal.js';
import { renderNotice, renderSignature, renderTotals, renderUnbroken } from './blocks.js';
import { listTaxFacts, renderGoodsTable } from './goodsTable.js';
import { describeCustomerParty } from './layout.js';

const getOrder = ({ orderId }, records) => (orderId ? records.get('orders', orderId) : undefined);

function buildContent(invoice, options) {
  const { records, formatters, signatureImage } = options;
  const { formatDate, formatDateTime, formatMoney } = formatters;
  const { total, residual } = invoice;
  const order = getOrder(invoice, records);

  const totals = renderTotals({
    before: order && listTaxFacts(order, formatters),
    total: ['Total', formatMoney(total)],
    after: [
      residual < total && ['Paid or credited', formatMoney(subtractDecimals(total, residual))],
      residual < total && ['Amount due', formatMoney(residual)],
    ],
  });

  function renderSale() {
    const lines = order.lines.map((line) => ({ ...line, amount: line.lineTotal }));
    const signer = `Signed by ${records.get('users', order.signedBy).displayName}`;
    const signature = renderSignature(signatureImage, signer, formatDateTime(order.signedAt));
    return [renderGoodsTable(lines, order.taxRate, options), renderUnbroken(totals, signature)];
  }

  return {
    party: describeCustomerParty('Bill to', records.get('customers', invoice.customerId)),
    facts: [
      ['Date', formatDate(invoice.date)],
      ['Due date', formatDate(invoice.dueDate)],
      ['Order', order?.number !== invoice.number && order?.number],
    ],
    body: order ? renderSale() : [renderNotice('Opening balance.', 'Brought forward from earlier records.'), totals],
  };
}

export const invoiceTemplate = {
  title: 'Invoice',
  hasRelatedRecords: (invoice, records) => invoice.isOpening || Boolean(getOrder(invoice, records)),
  getSignatureUrl: (invoice, records) => getOrder(invoice, records)?.signatureUrl,
  buildContent,
};
