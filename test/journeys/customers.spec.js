import { DESKTOP_WIDTH, expect, expectAccessible, test } from './support/index.js';
import { getButton, getTextbox, getVisibleText } from './support/locators.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a rep adds the first customer, and each error stands beside its field', async ({ company, openDevice }) => {
  const { page } = await openDevice(company.rep);
  await page.getByRole('tab', { name: 'Customers' }).click();
  await expect(page.getByText('No customers yet — add one')).toBeVisible();
  await getButton(page, 'Add customer').click();
  await expect(getTextbox(page, 'Code')).toHaveValue('C-0001');

  await getTextbox(page, 'Credit limit').fill('4,7,5');
  await getButton(page, 'Save customer').click();
  await expect(page.getByRole('alert')).toHaveText(['Name is required.', '“4,7,5” is not a number.']);
  await expectAccessible(page);

  await getTextbox(page, 'Name').fill('Café Lumière');
  await getTextbox(page, 'Credit limit').fill('900');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('can be at most $500.00');
  await expect(getTextbox(page, 'Credit limit')).toHaveAttribute('aria-invalid', 'true');

  await getTextbox(page, 'Credit limit').fill('247,50');
  await getButton(page, 'Save customer').dblclick();
  await expect(getVisibleText(page, '$247.50 left of $247.50 credit')).toBeVisible();
  await expect
    .poll(() => company.listRecords('customers'))
    .toMatchObject([{ name: 'Café Lumière', code: 'C-0001', creditLimit: 247.5 }]);
});

test('search ignores accents and phone punctuation, and Overdue keeps only late payers', async ({
  company,
  openDevice,
}) => {
  await company.addCustomer({ name: 'Café Lumière', phone: '(541) 555-0117' });
  const customer = await company.addCustomer({ name: 'Corner Pantry' });
  const product = await company.addProduct();
  await company.addSale({
    customer,
    lines: [{ product, qty: 3 }],
    createdAt: new Date(Date.now() - 3 * DAY_MS).toISOString(),
  });
  const { page } = await openDevice(company.manager, { width: DESKTOP_WIDTH });
  await page.getByRole('link', { name: 'Customers' }).click();
  const rows = getButton(page, /Café Lumière|Corner Pantry/);

  for (const query of ['LUMIERE', '5415550117']) {
    await page.getByRole('searchbox').fill(query);
    await expect(rows).toHaveText([/Café Lumière/]);
    await getButton(page, /^Clear/).click();
    await expect(rows).toHaveCount(2);
  }
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(rows).toHaveText([/Corner Pantry/]);
  await expectAccessible(page);

  await rows.click();
  await expect(getVisibleText(page, '$30.00 overdue')).toBeVisible();
  await expect(getButton(page, /3 days late/)).toBeVisible();
});

test('a customer refused for a taken code is fixed from the sync queue', async ({ company, openDevice }) => {
  const phone = await openDevice(company.rep, { path: 'customers/edit' });
  const { page } = phone;
  await phone.setAirplaneMode(true);
  await getTextbox(page, 'Name').fill('Station Kiosk');
  await getButton(page, 'Save customer').click();
  await expect(getButton(page, 'Sync status: 1 pending')).toBeVisible();
  await company.addCustomer({ name: 'Corner Pantry', code: 'C-0001' });
  await phone.setAirplaneMode(false);

  await getButton(page, 'Sync status: 1 failed').click();
  await getButton(page, /^Fix/).click();
  await expect(getVisibleText(page, 'The code C-0001 already belongs to Corner Pantry.')).toBeVisible();
  await getTextbox(page, 'Code').fill('C-0002');
  await getButton(page, 'Save customer').click();

  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
  expect(await company.listRecords('customers')).toMatchObject([
    { code: 'C-0001' },
    { code: 'C-0002', name: 'Station Kiosk' },
  ]);
});
