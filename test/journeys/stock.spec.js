import { DESKTOP_WIDTH, expect, expectAccessible, test } from './support/index.js';
import { getButton, getVisibleText } from './support/locators.js';

test('a Manager refills what the van sold, as far as the depot can', async ({ company, openDevice }) => {
  const depot = await company.addWarehouse({ name: 'Depot', type: 'main' });
  const product = await company.addProduct({ name: 'Water', stock: 20 });
  await company.addSale({ customer: await company.addCustomer(), lines: [{ product, qty: 8 }] });
  const { page } = await openDevice(company.manager, { width: DESKTOP_WIDTH, path: 'stock' });

  await getButton(page, 'Receive').click();
  await getButton(page, 'Increase Water').click();
  await page.getByLabel('Quantity of Water').fill('6');
  await getButton(page, 'Review 1 line').click();
  await getButton(page.getByRole('dialog'), 'Receive stock').click();

  await getButton(page, 'Transfer').click();
  await getButton(page, 'Refill what was sold').click();
  await expect(getVisibleText(page, 'Depot has too little of 1 product')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Review 1 line').click();
  await getButton(page, 'Transfer stock').click();

  await expect.poll(() => company.getStockQty(product)).toBe(18);
  expect(await company.getStockQty(product, depot)).toBe(0);
});

test('a half-typed count survives a restart, and sets only the counted product', async ({ company, openDevice }) => {
  const water = await company.addProduct({ name: 'Water', stock: 20 });
  const juice = await company.addProduct({ name: 'Juice', stock: 7 });
  const phone = await openDevice(company.manager, { path: 'stock/edit?kind=count' });
  await phone.page.getByLabel('Count of Water').fill('4,7,5');
  await getButton(phone.page, 'Review 1 line').click();
  await expect(getVisibleText(phone.page, 'Water: Quantity must be a number.')).toBeVisible();
  await phone.page.getByLabel('Count of Water').fill('0');
  await expect(getVisibleText(phone.page, '20 short')).toBeVisible();
  await expectAccessible(phone.page);

  await phone.goto('stock/edit?kind=count');
  await getButton(phone.page, 'Review 1 line').click();
  await getButton(phone.page, 'Save count').click();

  await expect.poll(() => company.getStockQty(water)).toBe(0);
  expect(await company.getStockQty(juice)).toBe(7);
});

test('a count asks before saving a figure that was typed before a sale', async ({ company, openDevice }) => {
  const product = await company.addProduct({ name: 'Water', stock: 20 });
  const { page } = await openDevice(company.manager, { path: 'stock/edit?kind=count' });
  await page.getByLabel('Count of Water').fill('20');
  await company.addSale({ customer: await company.addCustomer(), lines: [{ product, qty: 8 }] });
  await expect(getVisibleText(page, '8 over')).toBeVisible();

  await getButton(page, 'Review 1 line').click();

  await expect(page.getByRole('dialog')).toContainText('1 product moved since you counted');
});

test('unsellable stock is written off with a reason', async ({ company, openDevice }) => {
  const product = await company.addProduct({ name: 'Water', stock: 20 });
  const lines = [{ productId: product.id, qty: 6, unsellable: true }];
  await company.addRecord('stockDocuments', 'stock.receive', { warehouseId: company.van.id, lines });
  const { page } = await openDevice(company.manager, { path: 'stock' });
  await expect(getVisibleText(page, '6 unsellable')).toBeVisible();

  await getButton(page, 'Write off').click();
  await getButton(page, 'Add all unsellable stock').click();
  await getButton(page, 'Review 1 line').click();
  await page.getByLabel('Reason').fill('Past its date');
  await getButton(page, 'Write off stock').click();

  await expect.poll(() => company.listRecords('stockLevels')).toMatchObject([{ qty: 20, unsellableQty: 0 }]);
});

test('a rep reads their van’s history and cannot move stock', async ({ company, openDevice }) => {
  const product = await company.addProduct({ name: 'Water', stock: 20 });
  await company.addSale({ customer: await company.addCustomer(), lines: [{ product, qty: 8 }] });
  const { page } = await openDevice(company.rep, { path: 'stock' });
  await expect(getButton(page, /^Water/)).toBeVisible();
  await expect(getButton(page, 'Receive')).toHaveCount(0);

  await getButton(page, /^Water/).click();

  await expect(getButton(page, /SO-000001.*-8.*12 left/)).toBeVisible();
});
