import { expect, expectAccessible, test } from './support/index.js';
import { expectSyncStatus, getButton, getVisibleText } from './support/locators.js';
import { reviewOrder, signAndConfirm, startOrder } from './support/orders.js';

const listInvoices = async (company) =>
  (await company.listRecords('invoices')).map(({ total, state }) => ({ total, state }));

test('a FOC unit leaves the van and is not charged', async ({ company, openDevice }) => {
  const [customer, product] = [await company.addCustomer(), await company.addProduct({ price: 9, stock: 10 })];
  const { page } = await openDevice(company.rep);
  await startOrder(page, { customer, product, qty: 3 });
  await reviewOrder(page);
  await getButton(page, 'Add free units').click();
  await expectAccessible(page);
  await signAndConfirm(page);
  await getButton(page, 'Done').click();

  await expect.poll(() => listInvoices(company)).toEqual([{ total: 27, state: 'open' }]);
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /Products/).click();
  await expect(getVisibleText(page, '6 in van')).toBeVisible();
});

test('an offline order and payment sync, and their TMP numbers are replaced', async ({ company, openDevice }) => {
  const [customer, product] = [await company.addCustomer(), await company.addProduct()];
  const phone = await openDevice(company.rep);
  const { page } = phone;
  await phone.setAirplaneMode(true);
  await startOrder(page, { customer, product, qty: '١٢' });
  await reviewOrder(page);
  await signAndConfirm(page);
  await getButton(page, /^Take payment/).click();
  await getButton(page, /^Record \$120\.00/).click();
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expectSyncStatus(page, '2 pending');
  await expect(getButton(page, /TMP-/)).toBeVisible();

  await phone.setAirplaneMode(false);
  await expectSyncStatus(page, 'Synced');
  await expect(getButton(page, /SO-000001/)).toBeVisible();
  await expect(getButton(page, /TMP-/)).toHaveCount(0);
  expect(await listInvoices(company)).toEqual([{ total: 120, state: 'paid' }]);
});

test('a repeat sale paid in cash takes five taps from the customer screen', async ({ company, openDevice }) => {
  const [customer, product] = [await company.addCustomer(), await company.addProduct()];
  await company.addSale({ customer, lines: [{ product, qty: 2 }] });
  await company.submit(company.manager, 'product.save', { id: product.id, price: 11 });
  const { page } = await openDevice(company.rep, { path: `customers/${customer.id}` });
  for (const name of [/^Repeat last/, 'Sign and confirm', /^Confirm order/, /^Take payment/, /^Record/]) {
    await getButton(page, name).click();
  }
  await expect
    .poll(() => listInvoices(company))
    .toEqual([
      { total: 20, state: 'open' },
      { total: 22, state: 'paid' },
    ]);
});

test('a quantity above the van stock is blocked', async ({ company, openDevice }) => {
  const [customer, product] = [await company.addCustomer(), await company.addProduct({ stock: 20 })];
  const { page } = await openDevice(company.rep);
  await startOrder(page, { customer, product, qty: 21 });
  await reviewOrder(page);
  await expect(page.getByText('Only 20 available in van.', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Sign and confirm')).toHaveCount(0);
});

test('a half-typed order with its promotion line survives a restart', async ({ company, openDevice }) => {
  const [customer, product] = [await company.addCustomer(), await company.addProduct()];
  const terms = { productId: product.id, buyQty: 10, freeProductId: product.id, freeQty: 1 };
  await company.addRecord('promotions', 'promotion.save', {
    name: '10 + 1',
    startDate: '2020-01-01',
    endDate: '2199-01-01',
    ...terms,
  });
  const phone = await openDevice(company.rep);
  await startOrder(phone.page, { customer, product, qty: 25 });
  await reviewOrder(phone.page);

  await phone.goto('');
  await getButton(phone.page, 'Continue').click();
  await expect(phone.page.getByLabel(`Quantity of ${product.name}`)).toHaveValue('25');
  await expect(getVisibleText(phone.page, `2 × ${product.name}`)).toBeVisible();
});

test('a cash-only shop buys offline by paying with the sale', async ({ company, openDevice }) => {
  const [customer, product] = [await company.addCustomer({ creditLimit: 0 }), await company.addProduct()];
  const phone = await openDevice(company.rep);
  await phone.setAirplaneMode(true);
  await startOrder(phone.page, { customer, product, qty: 4 });
  await reviewOrder(phone.page);
  for (const name of ['Sign and confirm', 'Take payment now', 'Continue', /^Confirm order/]) {
    await getButton(phone.page, name).click();
  }
  await expect(getVisibleText(phone.page, 'Paid in full')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect.poll(() => listInvoices(company)).toEqual([{ total: 40, state: 'paid' }]);
});
