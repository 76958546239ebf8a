import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { buildOperation } from '../../../test/ApiClient.js';
import { CompanyFixture, countQueries, startTestServer } from '../../../test/index.js';
import { PdfService } from '../pdf/PdfService.js';

const pdf = new PdfService({ chromiumPath: process.env.CHROMIUM_PATH });
let server;
let company;

before(async () => {
  server = await startTestServer({ pdf });
});
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});
after(() => Promise.all([server.stop(), pdf.close()]));

function buildNextOperation(type, payload) {
  server.clock.advance(1000);
  return buildOperation(type, payload, { createdAt: server.clock.now().toISOString() });
}

const buildPayment = (amount) =>
  buildNextOperation('payment.record', company.buildPayment(amount, { tmpNumber: `TMP-A-${amount}` }));

function buildClose(countedCash, payments = [], fields = {}) {
  const issuedNumbers = payments.map(({ payload: { id, tmpNumber } }) => ({ id, tmpNumber, collection: 'payments' }));
  return buildNextOperation('dayClose.submit', { id: randomUUID(), countedCash, issuedNumbers, ...fields });
}

const getClose = ({ payload }) => company.getRecord('dayCloses', payload.id);
const acceptClose = ({ payload }) => company.manager.submit('dayClose.accept', { id: payload.id });

test('a close waits for the payments that sync a day late, and the next close does not count them', async () => {
  const payments = [100, 40, 60].map(buildPayment);
  const firstClose = buildClose(200, payments);
  await company.rep.push(payments.slice(0, 1));
  await company.advanceDays(1);

  await company.rep.push([firstClose]);
  assert.equal((await acceptClose(firstClose)).error.code, 'documents_missing');
  const nextClose = buildClose(0);
  await company.rep.push([...payments.slice(1), nextClose]);

  assert.equal((await acceptClose(firstClose)).status, 'applied');
  const [first, next] = [await getClose(firstClose), await getClose(nextClose)];
  assert.deepEqual([first.date, first.expectedCash, next.expectedCash], [firstClose.createdAt.slice(0, 10), 200, 0]);
});

test('accepting posts the van count as of the close', async () => {
  const productId = await company.addProduct({ stock: 20 });
  const close = buildClose(0, [], { count: { warehouseId: company.warehouseId, lines: [{ productId, qty: 18 }] } });
  await company.rep.push([close]);
  await company.advanceDays(1);
  await company.sell(productId, 5);
  await acceptClose(close);
  assert.equal((await company.listRecords('stockLevels'))[0].qty, 13);
});

test('a new device gets the rep’s latest close however old it is', async () => {
  const closes = [buildClose(0), buildClose(0)];
  await company.rep.push(closes);
  for (const close of closes) await acceptClose(close);
  await company.advanceDays(60);
  const { records } = await company.rep.pullAll();
  assert.deepEqual(
    records.list('dayCloses').map(({ number }) => number),
    ['DAY-000002'],
  );
});

test('a rep gets neither the record nor the PDF of another rep’s close', async () => {
  const close = buildClose(0);
  await company.rep.push([close]);
  assert.deepEqual((await company.otherRep.pullAll()).records.list('dayCloses'), []);
  assert.equal((await company.otherRep.get(`/day-closes/${close.payload.id}/pdf`)).status, 404);
});

test('the PDF shows the cash, the note as text and each TMP number', async () => {
  const payments = [40, 60].map(buildPayment);
  const close = buildClose(35, payments, { note: '<b>Parking</b>' });
  await company.rep.push([payments[0], close]);
  const { bytes } = await company.manager.get(`/day-closes/${close.payload.id}/pdf`);
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  assert.match(
    text,
    /Cash expected \$40\.00.*\$5\.00 short.*<b>Parking<\/b>.*TMP-A-40 PAY-000001 Arrived.*TMP-A-60 Missing/s,
  );
});

test('the export shows expected against counted', async () => {
  const payment = buildPayment(40);
  await company.rep.push([payment, buildClose(39.9, [payment])]);
  const [row] = Papa.parse((await company.manager.get('/exports/dayCloses')).body, { header: true }).data;
  assert.deepEqual([row['Cash expected'], row['Cash counted'], row.Difference], ['40.00', '39.90', '-0.10']);
});

test('the queries of a close do not grow with its documents', async () => {
  const productId = await company.addProduct();
  async function countCloseQueries(saleCount) {
    server.clock.advance(1000);
    for (let index = 0; index < saleCount; index += 1) await company.sell(productId, 1);
    return countQueries(() => company.rep.push([buildClose(0)]));
  }
  assert.equal(await countCloseQueries(20), await countCloseQueries(2));
});
