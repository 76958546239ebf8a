import { expectSyncStatus, getButton, getField } from './support/locators.js';
import { drawOnSignaturePad } from './support/accounts.js';
import { DESKTOP_WIDTH, expect, test } from './support/index.js';

// One worker runs this file in order, so the portal is built once.
test.describe.configure({ mode: 'default' });

async function signInToNewCompany(productionServer, openDevice) {
  const { email, password } = await productionServer.createCompany('Hillside Traders');
  const desk = await openDevice(null, { serverUrl: productionServer.url, width: DESKTOP_WIDTH });
  await desk.page.getByLabel('E-mail', { exact: true }).fill(email);
  await desk.page.getByLabel('Password', { exact: true }).fill(password);
  await desk.page.getByRole('button', { name: 'Sign in' }).click();
  return desk;
}

test('the built portal keeps its session and address through a reload', async ({ productionServer, openDevice }) => {
  const { page } = await signInToNewCompany(productionServer, openDevice);
  await page.getByRole('link', { name: 'Customers' }).click();
  await expect(page).toHaveURL(`${productionServer.url}/portal/customers`);

  await page.reload();

  await expect(page.getByText('No customers yet — add one')).toBeVisible();
  expect(await page.evaluate(() => window.roadtillDev)).toBeUndefined();
});

test('an owner follows the checklist from an empty company to a paid invoice', async ({
  productionServer,
  openDevice,
}) => {
  test.slow();
  const { page } = await signInToNewCompany(productionServer, openDevice);

  async function openStep(title) {
    await page.getByRole('link', { name: 'Overview' }).click();
    await getButton(page, title).click();
  }

  async function submitForm(fields, submitTitle) {
    for (const [label, text] of Object.entries(fields)) await getField(page, label).fill(text);
    await getButton(page, submitTitle).click();
    await expect(getButton(page, submitTitle)).toBeHidden();
  }

  await openStep(/^Add a van/);
  await submitForm({ Name: 'Van 1' }, 'Save warehouse');
  await openStep(/^Add a journal/);
  await submitForm({ Name: 'Cash box' }, 'Save journal');

  await openStep(/^Give a rep/);
  await getButton(page, /Admin.*@|@.*Admin/).click();
  await getButton(page, 'Edit user').click();
  for (const label of [/^Warehouses:/, /^Journals:/]) {
    await getButton(page, label).click();
    await page.getByRole('dialog').getByRole('checkbox').click();
    await getButton(page, 'Done').click();
  }
  await submitForm({}, 'Save user');

  await openStep(/^Add a product/);
  await submitForm({ Name: 'Water', SKU: 'W-1', Unit: 'case', Price: '7,20' }, 'Save product');
  await openStep(/^Put stock/);
  for (const name of ['Receive', 'Increase Water', 'Review 1 line']) await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), 'Receive stock').click();
  await expect(getButton(page, 'Review 1 line')).toBeHidden();
  await openStep(/^Add a customer/);
  await submitForm({ Name: 'Quay Deli' }, 'Save customer');

  await openStep(/^Make the first sale/);
  for (const name of [/Quay Deli/, 'Increase Water', 'Sign and confirm']) await getButton(page, name).click();
  await drawOnSignaturePad(page);
  for (const name of ['Save signature', /^Confirm order/, /^Take payment/, /^Record/, 'Done'])
    await getButton(page, name).click();

  await page.getByRole('link', { name: 'Invoices' }).click();
  await expectSyncStatus(page, 'Synced');
  await expect(getButton(page, /^INV-000001.*Quay Deli.*Paid.*\$7\.20/)).toBeVisible();
});
