import {
  DESKTOP_WIDTH,
  expect,
  expectAccessible,
  getTownPosition,
  readPdfText,
  test,
  TOWN_CENTER,
} from './support/index.js';
import { expectSyncStatus, getButton, getVisibleText } from './support/locators.js';

/** Adds a customer with one invoice for each of `totals`, oldest first. */
async function addAccount(company, totals, customerFields) {
  const customer = await company.addCustomer(customerFields);
  const product = await company.addProduct({ price: 1, stock: 10_000 });
  const invoices = [];
  for (const qty of totals) invoices.push((await company.addSale({ customer, lines: [{ product, qty }] })).invoice);
  return { customer, invoices, editorPath: `payments/edit?customerId=${customer.id}` };
}

const getAmountField = (page) => page.getByRole('textbox', { name: 'Amount' });
const getJournalField = (page) => page.getByRole('combobox', { name: 'Paid into' });
const listResiduals = async (company) =>
  (await company.listRecords('invoices', { orderBy: 'number' })).map(({ residual }) => residual);

test('40 paid into the bank leaves an invoice of 100 partial with 60 due', async ({ company, openDevice }) => {
  const { invoices } = await addAccount(company, [100]);
  const { page } = await openDevice(company.rep, { path: `invoices/${invoices[0].id}` });
  await getButton(page, 'Take payment').click();
  await getAmountField(page).fill('40');
  await getJournalField(page).selectOption({ label: 'Main bank' });
  await expectAccessible(page);
  await getButton(page, 'Record $40.00').click();
  await getButton(page, 'Done').click();

  await expect(getVisibleText(page, 'Partial')).toBeVisible();
  await expect(getVisibleText(page, /^\$60\.00$/)).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => company.listRecords('invoices')).toMatchObject([{ state: 'partial', residual: 60 }]);
  expect(await company.listRecords('payments')).toMatchObject([{ amount: 40, journalId: company.bankJournal.id }]);
});

test('a double tap records one invoice in cash once, ahead of older ones', async ({ company, openDevice }) => {
  const { invoices } = await addAccount(company, [30, 75]);
  const phone = await openDevice(company.rep, { path: `payments/edit?invoiceId=${invoices[1].id}` });
  await getButton(phone.page, 'Record $75.00').dblclick();

  await expect.poll(() => listResiduals(company)).toEqual([30, 0]);
  await phone.syncNow();
  expect(await company.listRecords('payments')).toMatchObject([{ journalId: company.cashJournal.id }]);
});

test('the receipt of a new payment is shared as a PDF', async ({ company, openDevice }) => {
  await addAccount(company, [30]);
  const phone = await openDevice(company.rep, { path: 'payments/edit' });
  const { page } = phone;
  await page.getByRole('dialog').getByRole('button', { name: 'Corner Pantry' }).click();
  await page.getByRole('radio', { name: 'Everything' }).click();
  await getButton(page, 'Record $30.00').click();
  await getButton(page, 'Receipt').click();
  await getButton(page, 'Share').click();

  expect(await readPdfText((await phone.takeSharedFile()).bytes)).toMatch(/PAY-000001[^]*Amount received \$30\.00/);
});

test('a typed amount means what the person meant, or is refused', async ({ company, openDevice }) => {
  const { editorPath } = await addAccount(company, [100]);
  const { page } = await openDevice(company.rep, { path: editorPath });

  await getAmountField(page).fill('47,50');
  await expect(getButton(page, 'Record $47.50')).toBeVisible();
  await getAmountField(page).fill('4,7,5');
  await getButton(page, 'Record payment').click();
  await expect(getVisibleText(page, '“4,7,5” is not a number.')).toBeVisible();
  await getAmountField(page).fill('٤٠٫٥٠');
  await getButton(page, 'Record $40.50').click();

  await expect.poll(() => company.listRecords('payments')).toMatchObject([{ amount: 40.5 }]);
});

test('a changed allocation is kept, and the rest stays on account', async ({ company, openDevice }) => {
  const { editorPath } = await addAccount(company, [100, 80]);
  const { page } = await openDevice(company.rep, { path: editorPath });
  await getAmountField(page).fill('90');
  await getButton(page, 'Change what it settles').click();
  await getButton(page, 'Clear all').click();
  await page.getByRole('textbox', { name: 'INV-000002' }).fill('81');
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Only $80.00 is open.')).toBeVisible();
  await page.getByRole('textbox', { name: 'INV-000002' }).fill('80');
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, '$10.00 stays on account')).toBeVisible();
  await getButton(page, 'Record $90.00').click();

  await expect.poll(() => listResiduals(company)).toEqual([100, 0]);
  expect(await company.listRecords('payments')).toMatchObject([{ unallocated: 10 }]);
});

test('credit on account is applied to the invoice on screen', async ({ company, openDevice }) => {
  const { customer, invoices } = await addAccount(company, [100, 80]);
  await company.addPayment({ customer, amount: 25, allocations: [] });
  const { page } = await openDevice(company.rep, { path: `invoices/${invoices[1].id}` });
  await getButton(page, 'Apply credit').click();
  await getButton(page, 'Apply $25.00').click();

  await expect.poll(() => listResiduals(company)).toEqual([100, 55]);
});

test('a half-typed payment survives the app being killed, and a saved one does not come back', async ({
  company,
  openDevice,
}) => {
  const { editorPath } = await addAccount(company, [100]);
  const phone = await openDevice(company.rep, { path: editorPath });
  const { page } = phone;
  await page.getByRole('textbox', { name: 'Reference' }).fill('Cheque 17');
  await getAmountField(page).fill('12.5');
  await phone.syncNow();

  await phone.goto(editorPath);
  await getButton(page, 'Record $12.50').click();
  await expect.poll(() => company.listRecords('payments')).toMatchObject([{ amount: 12.5, reference: 'Cheque 17' }]);

  await phone.goto(editorPath);
  await phone.syncNow();
  await expect(getAmountField(page)).toHaveValue('');
});

test('leaving the geofence blocks saving and keeps the amount', async ({ company, openDevice }) => {
  const { customer, editorPath } = await addAccount(company, [100], TOWN_CENTER);
  await company.updateSettings({ geofenceEnabled: true });
  const phone = await openDevice(company.rep, { path: editorPath });
  const { page } = phone;
  await getAmountField(page).fill('40');
  await expect(getButton(page, 'Record $40.00')).toBeEnabled();

  await phone.setGpsPosition(getTownPosition(1000, 0));
  await getButton(page, 'Record $40.00').click();
  await expect(getVisibleText(page, /1 km from Corner Pantry/)).toBeVisible();
  await expect(getButton(page, 'Record $40.00')).toBeDisabled();

  await phone.setGpsPosition(customer);
  await getButton(page, 'Retry').click();
  await getButton(page, 'Record $40.00').click();
  await expect.poll(() => company.listRecords('payments')).toMatchObject([{ amount: 40, position: TOWN_CENTER }]);
});

test('a payment refused for its journal is fixed from the sync queue', async ({ company, openDevice }) => {
  const { invoices } = await addAccount(company, [30, 60]);
  const phone = await openDevice(company.rep, { path: `payments/edit?invoiceId=${invoices[1].id}` });
  const { page } = phone;
  await phone.setAirplaneMode(true);
  await getButton(page, 'Record $60.00').click();
  await company.submit(company.admin, 'user.update', { id: company.rep.id, journalIds: [company.bankJournal.id] });
  await phone.setAirplaneMode(false);

  await getButton(page, 'See why').click();
  await getButton(page, /^Fix/).click();
  await getJournalField(page).selectOption({ label: 'Main bank' });
  await getButton(page, 'Record $60.00').click();

  await expectSyncStatus(page, 'Synced');
  await expect.poll(() => listResiduals(company)).toEqual([30, 0]);
  expect(await company.listRecords('payments')).toMatchObject([{ amount: 60, journalId: company.bankJournal.id }]);
});

test('a Manager finds a payment by its TMP number and reverses it', async ({ company, openDevice }) => {
  const { customer } = await addAccount(company, [100, 80]);
  await company.addPayment({ customer, amount: 130, tmpNumber: 'TMP-7K3Q-011' });
  const { page } = await openDevice(company.manager, { width: DESKTOP_WIDTH, path: 'payments' });
  await page.getByRole('searchbox').fill('7k3q-011');
  await getButton(page, /PAY-000001/).click();
  await getButton(page, 'Reverse').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Cheque bounced');
  await getButton(page, 'Reverse payment').click();

  await expect(getVisibleText(page, /REV-000001/)).toBeVisible();
  await expect(getButton(page, /Owes \$180\.00/)).toBeVisible();
  await expect(getButton(page, 'Reverse')).toHaveCount(0);
  expect(await listResiduals(company)).toEqual([100, 80]);
});
