import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { addDaysToDate, getDateInZone } from '@roadtill/core';
import { PNG } from 'pngjs';
import { extractText, getDocumentProxy } from 'unpdf';
import { CompanyFixture, startTestServer } from '../../../test/index.js';
import { saveSignature } from '../media/signatures.js';
import { PdfService } from '../pdf/PdfService.js';

const pdf = new PdfService({ chromiumPath: process.env.CHROMIUM_PATH });
let server;

before(async () => {
  server = await startTestServer({ pdf });
});
after(() => Promise.all([server.stop(), pdf.close()]));

const getToday = () => getDateInZone(server.clock.now(), 'UTC');
const getTodayQuery = ({ customerId }) => ({ customerId, from: getToday(), to: getToday() });

async function readPages({ status, headers, bytes }) {
  assert.deepEqual([status, headers.get('content-type')], [200, 'application/pdf']);
  return (await extractText(new Uint8Array(bytes))).text;
}

async function createSignedSale(fields) {
  const company = await CompanyFixture.create(server);
  await saveSignature(server.dependencies, company.rep.user, {
    image: PNG.sync.write(new PNG({ width: 123, height: 45 })),
  });
  return { company, ...(await company.sell(await company.addProduct(fields), 3)) };
}

test('GET /statements gives the balances and only the documents of the range', async () => {
  const company = await CompanyFixture.create(server);
  const productId = await company.addProduct();
  await company.sell(productId, 20);
  await company.advanceDays(40);
  const query = getTodayQuery(company);
  await company.sell(productId, 7);
  await company.apply('payment.record', company.buildPayment(50));
  await company.advanceDays(1);
  await company.apply('payment.record', company.buildPayment(220));

  const { body } = await company.rep.get('/statements', query);

  assert.deepEqual([body.openingBalance, body.closingBalance], [200, 220]);
  assert.deepEqual(
    body.lines.map(({ date, kind, number, debit, credit, balance }) => [date, kind, number, debit, credit, balance]),
    [
      [query.to, 'invoice', 'INV-000002', 70, 0, 270],
      [query.to, 'payment', 'PAY-000001', 0, 50, 220],
    ],
  );
  assert.deepEqual(body.ageing, { notDue: 70, days1To30: 0, days31To60: 150, days61To90: 0, over90: 0, credit: 0 });
});

test('ageing counts an earlier payment that was reversed after the range', async () => {
  const company = await CompanyFixture.create(server);
  await company.sell(await company.addProduct(), 10);
  const paymentId = await company.apply('payment.record', company.buildPayment(60));
  await company.advanceDays(5);
  const query = getTodayQuery(company);
  await company.advanceDays(5);
  await company.apply('payment.reverse', { id: randomUUID(), paymentId, reason: 'Cheque bounced' });

  const { body } = await company.rep.get('/statements', query);

  assert.deepEqual([body.closingBalance, body.ageing.days1To30], [40, 40]);
});

test('a statement of 120 invoices has whole rows, and headings and a number on each page', async () => {
  const company = await CompanyFixture.create(server);
  const productId = await company.addProduct();
  const envelope = { createdAt: server.clock.now().toISOString() };
  const buildSale = () => company.buildSale(company.buildOrder([company.buildLine(productId, 1)]), envelope);
  await company.rep.push(Array.from({ length: 120 }, buildSale).flat());

  const { body } = await company.rep.get('/statements', getTodayQuery(company));
  const pages = await readPages(await company.otherRep.get(body.pdfUrl));

  assert.ok(pages.length > 2);
  pages.forEach((page, index) => {
    assert.match(page, /Date Document Debit Credit Balance/);
    assert.match(page, new RegExp(`Page ${index + 1} of ${pages.length}`));
  });
  assert.equal(pages.flatMap((page) => page.match(/INV-\d{6} Invoice 10\.00 [\d,]+\.00/g)).length, 120);
  assert.match(pages.at(-1), /Closing balance \$1,200\.00/);
});

test('an invoice’s PDF holds its lines in any script, and its signature', async () => {
  const { company, invoiceId } = await createSignedSale({ name: 'Вода Ελλάδα' });
  const response = await company.manager.get(`/documents/invoices/${invoiceId}/pdf`);
  assert.match((await readPages(response))[0], /Вода Ελλάδα 3 case \$10\.00 \$30\.00/);
  assert.match(response.body, /\/Subtype \/Image\s+\/Width 123\s+\/Height 45/);
});

test('a credit note’s PDF follows the requested locale', async () => {
  const { company, ...sale } = await createSignedSale();
  const payload = company.buildReturn(sale, 2);
  await company.rep.submit('return.record', payload);
  const [page] = await readPages(
    await company.rep.get(`/documents/creditNotes/${payload.id}/pdf`, { locale: 'de-DE' }),
  );
  assert.match(page, /Total credit 20,00\s\$/);
});

test('a receipt on a roll is 80 mm wide', async () => {
  const company = await CompanyFixture.create(server);
  const id = await company.apply('payment.record', company.buildPayment(5));
  const { bytes } = await company.rep.get(`/documents/payments/${id}/pdf`, { paper: 'roll' });
  const [, , widthInPoints] = (await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1)).view;
  assert.equal(Math.round((widthInPoints / 72) * 25.4), 80);
});

test('an invalid query is refused with its cause', async () => {
  const company = await CompanyFixture.create(server);
  for (const [changes, expectedMessage] of [
    [{ from: addDaysToDate(getToday(), 1) }, /on or before/],
    [{ from: addDaysToDate(getToday(), -366) }, /at most 366 days/],
    [{ to: '2027-02-30' }, /YYYY-MM-DD/],
    [{ from: undefined }, /YYYY-MM-DD/],
    [{ customerId: 'C-1' }, /UUID/],
    [{ paper: 'a3' }, /a4 or roll/],
    [{ locale: 'en_GB' }, /language tag/],
  ]) {
    const { status, body } = await company.rep.get('/statements/pdf', { ...getTodayQuery(company), ...changes });
    assert.equal(status, 400);
    assert.match(body.error.message, expectedMessage);
  }
});

test('statements need their feature', async () => {
  const company = await CompanyFixture.create(server);
  await company.apply('feature.set', { feature: 'statements', roles: ['admin', 'manager'] });
  for (const path of ['/statements', '/statements/pdf']) {
    assert.equal((await company.rep.get(path, getTodayQuery(company))).body.error.code, 'feature_disabled');
  }
});

test('another company’s statement and documents are not found', async () => {
  const { company, invoiceId } = await createSignedSale();
  const { admin } = await CompanyFixture.create(server);
  for (const path of ['/statements', '/statements/pdf', `/documents/invoices/${invoiceId}/pdf`]) {
    assert.equal((await admin.get(path, getTodayQuery(company))).status, 404);
  }
});
