import { approveWithCode, askForCode, enterCode, getCodeSheet, issueLatestCode } from './support/approvals.js';
import { expect, expectAccessible, test } from './support/index.js';
import { expectSyncStatus, getButton, getVisibleText } from './support/locators.js';

/** Sells 5 of a product that the van then holds 20 of. */
async function addSoldProduct(company, price) {
  const customer = await company.addCustomer();
  const product = await company.addProduct({ price, stock: 25 });
  const { order, invoice } = await company.addSale({ customer, lines: [{ product, qty: 5 }] });
  return { customer, product, order, invoice, editorPath: `returns/edit?invoiceId=${invoice.id}` };
}

async function recordReturn(page, { qty, reason }) {
  if (reason) await page.getByRole('combobox', { name: 'Reason' }).selectOption(reason);
  await page.getByLabel('Quantity of Still water').fill(qty);
  await getButton(page, 'Record return').click();
}

test('returning 6 of 5 is rejected; returning 2 makes a credit note and restocks the van', async ({
  company,
  openDevice,
}) => {
  const { customer, product } = await addSoldProduct(company, 10);
  const { page } = await openDevice(company.rep, { path: `customers/${customer.id}` });
  await getButton(page, 'Return').click();
  await page.getByRole('searchbox').fill('water');
  await getButton(page, /INV-000001/).click();

  await recordReturn(page, { qty: '6', reason: 'Not selling' });
  await expect(getVisibleText(page, /^Only 5 left to return\.$/)).toBeVisible();
  await expectAccessible(page);
  await recordReturn(page, { qty: '2' });

  await expect(getVisibleText(page, 'CN-000001')).toBeVisible();
  expect(await company.listRecords('creditNotes')).toMatchObject([{ total: 20, reason: 'Not selling' }]);
  expect(await company.listRecords('invoices')).toMatchObject([{ residual: 30 }]);
  expect(await company.getStockQty(product)).toBe(22);
});

test('a return above the threshold is recorded with a Manager’s code', async ({ company, openDevice }) => {
  const { editorPath } = await addSoldProduct(company, 200);
  const { page } = await openDevice(company.rep, { path: editorPath });
  await recordReturn(page, { qty: '3', reason: 'Wrong item' });
  await expect(getCodeSheet(page)).toContainText('$600.00');
  await approveWithCode(page, company);

  await expect(getVisibleText(page, 'Approved with a Manager’s code')).toBeVisible();
  expect(await company.listRecords('creditNotes')).toMatchObject([{ total: 600, approvedBy: company.manager.id }]);
});

test('a code asked for before the app was killed still covers the return', async ({ company, openDevice }) => {
  const { editorPath } = await addSoldProduct(company, 200);
  const phone = await openDevice(company.rep, { path: editorPath });
  const { page } = phone;
  await recordReturn(page, { qty: '3', reason: 'Wrong item' });
  await askForCode(page);
  const code = await issueLatestCode(company);

  await phone.goto(editorPath);
  await expect(page.getByLabel('Quantity of Still water')).toHaveValue('3');
  await getButton(page, 'Record return').click();
  await enterCode(page, code);

  await expect.poll(() => company.listRecords('creditNotes')).toMatchObject([{ total: 600 }]);
});

test('a return that the office got to first is lowered from the sync queue', async ({ company, openDevice }) => {
  const { order, invoice, editorPath } = await addSoldProduct(company, 10);
  const phone = await openDevice(company.rep, { path: editorPath });
  const { page } = phone;
  await phone.setAirplaneMode(true);
  await recordReturn(page, { qty: '4', reason: 'Damaged' });
  await company.addRecord('creditNotes', 'return.record', {
    user: company.manager,
    invoiceId: invoice.id,
    warehouseId: company.van.id,
    reason: 'Collected',
    lines: [{ orderLineId: order.lines[0].id, qty: 2 }],
  });
  await phone.setAirplaneMode(false);

  await getButton(page, 'Open the Sync queue').click();
  await getButton(page, /^Fix/).click();
  await expect(getVisibleText(page, /3 of 5 left to return/)).toBeVisible();
  await recordReturn(page, { qty: '3' });

  await expectSyncStatus(page, 'Synced');
  await expect
    .poll(() => company.listRecords('creditNotes'))
    .toMatchObject([{ total: 20 }, { total: 30, reason: 'Damaged' }]);
});
