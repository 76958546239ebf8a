import { approveWithCode } from './support/approvals.js';
import { expect, expectAccessible, test } from './support/index.js';
import { expectSyncStatus, getButton, getVisibleText } from './support/locators.js';
import { openOrder, reviewOrder, signAndConfirm, startOrder } from './support/orders.js';

const listInvoiceTotals = async (company) => (await company.listRecords('invoices')).map(({ total }) => total);

async function sellOffline(company, openDevice) {
  const [customer, product] = [await company.addCustomer(), await company.addProduct()];
  const phone = await openDevice(company.rep);
  await phone.setAirplaneMode(true);
  await startOrder(phone.page, { customer, product, qty: 5 });
  await reviewOrder(phone.page);
  await signAndConfirm(phone.page);
  await getButton(phone.page, 'Done').click();
  return { phone, page: phone.page, product };
}

test('cancelling a confirmed order needs a reason and a Manager’s code', async ({ company, openDevice }) => {
  const product = await company.addProduct({ stock: 10 });
  const order = await company.addOrder({ customer: await company.addCustomer(), lines: [{ product, qty: 4 }] });
  const { page } = await openDevice(company.rep);
  await openOrder(page, /SO-000001/);
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel order').click();
  await expect(page.getByText('Reason needs at least 5 characters.')).toBeVisible();

  await page.getByLabel('Reason').fill('Shop has closed');
  await getButton(page, 'Cancel order').click();
  await approveWithCode(page, company);
  await expect
    .poll(() => company.getRecord('orders', order.id))
    .toMatchObject({ state: 'cancelled', cancelReason: 'Shop has closed' });
  expect(await company.getStockQty(product)).toBe(10);
});

test('a Manager’s code lets a sale pass the credit limit', async ({ company, openDevice }) => {
  const [customer, product] = [await company.addCustomer({ creditLimit: 10 }), await company.addProduct()];
  const { page } = await openDevice(company.rep);
  await startOrder(page, { customer, product, qty: 4 });
  await reviewOrder(page);
  for (const name of ['Sign and confirm', 'Ask for a Manager’s code', /^Confirm order/])
    await getButton(page, name).click();
  await approveWithCode(page, company);
  await expect.poll(() => listInvoiceTotals(company)).toEqual([40]);
});

test('a draft is repriced, held for later, and invoiced as delivered', async ({ company, openDevice }) => {
  const [customer, product] = [await company.addCustomer(), await company.addProduct()];
  const phone = await openDevice(company.rep);
  const { page } = phone;
  await startOrder(page, { customer, product, qty: 5 });
  await reviewOrder(page);
  await getButton(page, 'Save draft').click();
  await company.submit(company.manager, 'product.save', { id: product.id, price: 12 });
  await phone.syncNow();

  await openOrder(page, /SO-000001/);
  await getButton(page, 'Review and confirm').click();
  await page.getByRole('switch', { name: 'Deliver later' }).click();
  await signAndConfirm(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Deliver').click();
  await getButton(page, `Increase ${product.name}`).click();
  await getButton(page, 'Deliver and invoice').click();
  await expect.poll(() => listInvoiceTotals(company)).toEqual([72]);
});

test('a sale edited offline is invoiced once, with the edited lines', async ({ company, openDevice }) => {
  const { phone, page, product } = await sellOffline(company, openDevice);
  await openOrder(page, /TMP-/);
  await expect(getVisibleText(page, 'Confirmed, invoice waiting for sync')).toBeVisible();
  await getButton(page, 'Edit').click();
  await getButton(page, `Increase ${product.name}`).click();
  await getButton(page, 'Deliver and invoice').click();
  await getButton(page, 'Done').click();

  await phone.setAirplaneMode(false);
  await expectSyncStatus(page, 'Synced');
  expect(await listInvoiceTotals(company)).toEqual([60]);
});

test('a refused sale is fixed from the sync queue', async ({ company, openDevice }) => {
  const { phone, page, product } = await sellOffline(company, openDevice);
  const otherVan = await company.addWarehouse({ name: 'Van 2' });
  await company.addRecord('stockDocuments', 'stock.receive', {
    warehouseId: otherVan.id,
    lines: [{ productId: product.id, qty: 8 }],
  });
  await company.submit(company.admin, 'user.update', { id: company.rep.id, warehouseIds: [otherVan.id] });
  await phone.setAirplaneMode(false);

  await getButton(page, 'Sync status: 1 failed').click();
  await getButton(page, /^Fix/).click();
  await getButton(page, /^Sell from/).click();
  await page.getByRole('radio', { name: 'Van 2' }).click();
  await signAndConfirm(page);
  await expectSyncStatus(page, 'Synced');
  expect(await listInvoiceTotals(company)).toEqual([50]);
  expect(await company.getStockQty(product, otherVan)).toBe(3);
});

test('a Manager is notified of a refused sale and posts it anyway', async ({ company, openDevice }) => {
  const { phone, page } = await sellOffline(company, openDevice);
  const office = await openDevice(company.manager);
  await company.submit(company.admin, 'user.update', { id: company.rep.id, warehouseIds: [] });
  await phone.setAirplaneMode(false);
  await expectSyncStatus(page, '1 failed');

  await getButton(office.page, /^Notifications/).click();
  await getButton(office.page, /Order could not be posted/).click();
  await expectAccessible(office.page);
  await getButton(office.page, 'Post anyway').click();
  await getButton(office.page, 'Post it').click();
  await expectSyncStatus(page, 'Synced');
  expect(await listInvoiceTotals(company)).toEqual([50]);
});
