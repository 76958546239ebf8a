import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, readPdfText, test } from './support/index.js';
import { getButton, getVisibleText } from './support/locators.js';

// The last March that has ended, so that a device's 400 days of history cover it.
const MARCH_YEAR = new Date().getUTCFullYear() - (new Date().toISOString().slice(5) < '04-02' ? 1 : 0);

const toTime = (monthAndDay) => `${MARCH_YEAR}-${monthAndDay}T10:00:00Z`;
const getPreview = (page) => page.frameLocator('iframe[title="Statement preview"]').locator('body');

/** Adds a customer whose March opens at 250, rises to 320 and closes at 300. */
async function addMarchAccount(company) {
  const customer = await company.addCustomer();
  const product = await company.addProduct({ price: 1, stock: 1000 });
  const addSale = (monthAndDay, qty) =>
    company.addSale({ customer, lines: [{ product, qty }], createdAt: toTime(monthAndDay) });
  await addSale('01-31', 200);
  await addSale('02-10', 100);
  await company.addPayment({ customer, amount: 50, createdAt: toTime('02-28') });
  const { order, invoice } = await addSale('03-01', 70);
  await company.addRecord('creditNotes', 'return.record', {
    user: company.rep,
    createdAt: toTime('03-31'),
    invoiceId: invoice.id,
    warehouseId: company.van.id,
    reason: 'Damaged',
    lines: [{ orderLineId: order.lines[0].id, qty: 20 }],
  });
  await addSale('04-01', 15);
  return { customer, path: `customers/${customer.id}/statement` };
}

async function chooseDates(page, from = `${MARCH_YEAR}-03-01`, to = `${MARCH_YEAR}-03-31`) {
  await page.getByLabel('From', { exact: true }).fill(from);
  await page.getByLabel('To', { exact: true }).fill(to);
}

const MARCH_PATTERN =
  /Opening balance\s*250\.00[^]*INV-000003[^]*70\.00\s*320\.00[^]*CN-000001[^]*20\.00\s*300\.00\s*Closing balance\s*\$300\.00/;

test('the statement for March is previewed, and shared as a PDF', async ({ company, openDevice }) => {
  const { customer, path } = await addMarchAccount(company);
  const phone = await openDevice(company.rep, { path });
  const { page } = phone;
  await chooseDates(page);
  await expect(getPreview(page)).toContainText(MARCH_PATTERN);
  await expectAccessible(page);
  await getButton(page, 'Share').click();

  const { name, bytes } = await phone.takeSharedFile();
  expect(name).toBe(`Statement ${customer.code} ${MARCH_YEAR}-03-01 to ${MARCH_YEAR}-03-31.pdf`);
  expect(await readPdfText(bytes)).toMatch(MARCH_PATTERN);
  const download = await phone.downloadFile(getButton(page, 'Download'));
  expect(await readPdfText(download.bytes)).toMatch(MARCH_PATTERN);
});

test('a newly synced phone gives the same statement offline, as of its last sync', async ({ company, openDevice }) => {
  const { path } = await addMarchAccount(company);
  const phone = await openDevice(company.rep);
  const { page } = phone;
  await phone.syncNow();
  await phone.setAirplaneMode(true);
  await phone.goto(path);
  await chooseDates(page);

  await expect(getPreview(page)).toContainText(MARCH_PATTERN);
  await expect(getPreview(page)).toContainText('As of last sync');
});

test('an offline statement leaves out a queued payment and says so', async ({ company, openDevice }) => {
  const { customer, path } = await addMarchAccount(company);
  const phone = await openDevice(company.rep, { path });
  await phone.syncNow();
  await phone.setAirplaneMode(true);
  const payload = { id: randomUUID(), customerId: customer.id, journalId: company.cashJournal.id, amount: 100 };
  await phone.commit([{ type: 'payment.record', payload }]);

  await expect(getVisibleText(phone.page, /Leaves out 1 document that is still on this device/)).toBeVisible();
  await expect(getPreview(phone.page)).toContainText('Closing balance $315.00');
});

test('offline, dates before the held history give no statement', async ({ company, openDevice }) => {
  const { path } = await addMarchAccount(company);
  const phone = await openDevice(company.rep, { path });
  await phone.syncNow();
  await phone.setAirplaneMode(true);
  await chooseDates(phone.page, `${MARCH_YEAR - 2}-03-01`, `${MARCH_YEAR - 2}-03-31`);

  await expect(getVisibleText(phone.page, /Earlier dates need a connection/)).toBeVisible();
  await expect(getButton(phone.page, 'Share')).toBeDisabled();
});

test('a reversed or overlong range is refused beside the dates', async ({ company, openDevice }) => {
  const customer = await company.addCustomer();
  const { page } = await openDevice(company.rep, { path: `customers/${customer.id}/statement` });

  await chooseDates(page, '2025-03-02', '2025-03-01');
  await expect(getVisibleText(page, 'The from date must be on or before the to date.')).toBeVisible();
  await chooseDates(page, '2025-01-01', '2026-01-02');
  await expect(getVisibleText(page, 'A statement can cover at most 366 days.')).toBeVisible();
  await expect(getButton(page, 'Share')).toBeDisabled();
});

test('offline, a browser opens its print dialog instead of downloading', async ({ company, openDevice }) => {
  const { path } = await addMarchAccount(company);
  const phone = await openDevice(company.rep, { path });
  await phone.syncNow();
  await phone.setAirplaneMode(true);
  await phone.page.getByRole('radio', { name: '80 mm roll' }).click();
  await getButton(phone.page, 'Download').click();

  await expect
    .poll(() => phone.listPrintedDocuments())
    .toMatchObject([{ html: expect.stringContaining('As of last sync'), page: { widthMm: 80 } }]);
});
