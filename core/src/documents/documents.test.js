import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';
import { buildStatement, createFormatters, PAPERS, renderDocumentHtml, renderStatementHtml } from '../index.js';

const SIGNATURE_IMAGE = 'data:image/png;base64,iVBORw0KGgo=';
const MARKUP_TEXT = '</style><i>"A" & B';

const extractText = (html) =>
  html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

function buildOptions({ records, id }, options) {
  const company = records.get('companies', id);
  return { records, company, formatters: createFormatters(company, 'en-US'), paper: 'a4', ...options };
}

function renderRecord(company, collection, id, options) {
  return renderDocumentHtml(collection, company.records.get(collection, id), buildOptions(company, options));
}

function renderMarchStatement(company, options) {
  const range = { from: '2027-03-01', to: '2027-03-31', historyFrom: '2027-03-01' };
  const statement = buildStatement(company.records, { customerId: company.customerId, ...range });
  return renderStatementHtml(statement, buildOptions(company, { customer: company.customer, ...options }));
}

test('an invoice shows the tax ID, the due date, its FOC lines and its totals', () => {
  const company = new TestCompany({ taxId: '12-345', taxRate: 0.05 });
  const productId = company.addProduct({ price: 3.3 });
  const lines = [company.buildLine(productId, 3), company.buildLine(productId, 1, { foc: true })];
  const invoiceId = company.sell(company.buildOrder(lines, { customerId: company.addCustomer({ termsDays: 14 }) }));

  const text = extractText(renderRecord(company, 'invoices', invoiceId));

  assert.match(text, /Tax ID 12-345 .* Due date Mar 24, 2027/);
  assert.match(text, /Water 3 case \$3\.30 \$9\.90 Water FOC Free of cost 1 case \$3\.30 \$0\.00/);
  assert.match(text, /Subtotal \$9\.90 Tax 5% \$0\.50 Total \$10\.40/);
});

test('the signature is inside the HTML, which names no file or address', () => {
  const company = new TestCompany();
  const invoiceId = company.sell(company.buildOrderWithTotal(10));
  const html = renderRecord(company, 'invoices', invoiceId, { signatureImage: SIGNATURE_IMAGE });
  assert.deepEqual(html.match(/(src|href)="[^"]*"/g), [`src="${SIGNATURE_IMAGE}"`]);
  assert.doesNotMatch(html, /url\(|@import|https?:|file:|\/media\//);
});

test('a signature given as an address is left out', () => {
  const company = new TestCompany();
  const invoiceId = company.sell(company.buildOrderWithTotal(10));
  assert.doesNotMatch(renderRecord(company, 'invoices', invoiceId, { signatureImage: '/media/1' }), /<img/);
});

test('an invoice is not rendered without its order', () => {
  const company = new TestCompany();
  const order = company.buildOrderWithTotal(10);
  const invoiceId = company.sell(order);
  company.records.remove('orders', order.id);
  assert.throws(() => renderRecord(company, 'invoices', invoiceId), /lacks a document/);
});

test('a receipt quotes its TMP number and lists where the amount went', () => {
  const company = new TestCompany();
  company.sell(company.buildOrderWithTotal(100));
  const payment = company.buildPayment(130, { tmpNumber: 'TMP-7K3Q-014' });
  company.submit(company.repId, 'payment.record', payment);

  const text = extractText(renderRecord(company, 'payments', payment.id));

  assert.match(text, /Receipt PAY-000001 .* Issued as TMP-7K3Q-014 Amount received \$130\.00/);
  assert.match(text, /Invoice INV-000001 Mar 10, 2027 \$100\.00 On account \$30\.00/);
});

test('the receipt of a reversed payment says so and settles no invoice', () => {
  const company = new TestCompany();
  company.sell(company.buildOrderWithTotal(100));
  const payment = company.buildPayment(100);
  company.submit(company.repId, 'payment.record', payment);
  company.submit(company.managerId, 'payment.reverse', { id: randomUUID(), paymentId: payment.id, reason: 'Bounced' });

  const text = extractText(renderRecord(company, 'payments', payment.id));

  assert.match(text, /reversed on Mar 10, 2027 by REV-000001/);
  assert.doesNotMatch(text, /INV-000001/);
});

test('only a statement built on a device is labelled as of last sync', () => {
  const company = new TestCompany();
  const deviceHtml = renderMarchStatement(company, { syncedAt: '2027-03-10T09:42:00.000Z' });
  assert.match(extractText(deviceHtml), /As of last sync, Mar 10, 2027, 9:42 AM/);
  assert.doesNotMatch(renderMarchStatement(company), /last sync/);
});

for (const paper of Object.keys(PAPERS)) {
  test(`users’ text stays text in every ${paper} document`, () => {
    const company = new TestCompany({ name: MARKUP_TEXT, address: MARKUP_TEXT, taxId: MARKUP_TEXT });
    const { managerId, repId } = company;
    company.customerId = company.addCustomer({ name: MARKUP_TEXT, code: MARKUP_TEXT, address: MARKUP_TEXT });
    const line = company.buildLine(company.addProduct({ name: MARKUP_TEXT, uom: '<i>' }), 2);
    const invoiceId = company.sell(company.buildOrder([line]));
    const payment = company.buildPayment(5, { reference: MARKUP_TEXT, tmpNumber: MARKUP_TEXT });
    const creditNote = company.buildReturn(invoiceId, [{ orderLineId: line.id, qty: 1 }], { reason: MARKUP_TEXT });
    const opening = {
      id: randomUUID(),
      customerId: company.customerId,
      number: MARKUP_TEXT,
      date: '2027-03-01',
      amount: 1,
    };
    company.submit(repId, 'payment.record', payment);
    company.submit(repId, 'return.record', creditNote);
    company.submit(managerId, 'opening.invoice', opening);

    for (const html of [
      renderRecord(company, 'invoices', invoiceId, { paper }),
      renderRecord(company, 'invoices', opening.id, { paper }),
      renderRecord(company, 'payments', payment.id, { paper }),
      renderRecord(company, 'creditNotes', creditNote.id, { paper }),
      renderMarchStatement(company, { paper }),
    ]) {
      assert.deepEqual(html.match(/<\/style>|<i>/g), ['</style>']);
      assert.match(html, /<bdi>&lt;\/style&gt;&lt;i&gt;&quot;A&quot; &amp; B<\/bdi>/);
    }
  });
}
