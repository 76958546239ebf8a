import { DESKTOP_WIDTH, expect, expectAccessible, test } from './support/index.js';
import { getButton, getVisibleText } from './support/locators.js';

const toCsvFile = (text) => ({ name: 'rows.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

test('a Manager picks a column, answers a question, previews and imports customers', async ({
  company,
  openDevice,
}) => {
  const desk = await openDevice(company.manager, { width: DESKTOP_WIDTH, path: 'import' });
  const { page } = desk;
  await getButton(page, /^Customers Names/).click();
  expect((await desk.downloadFile(getButton(page, /Download the template/))).name).toBe('customers-template.csv');
  await desk.chooseFile(
    getButton(page, 'Choose a file'),
    toCsvFile('Shops\n\nReference;Laden;Credit limit\n007;Quay Deli;0\n008;Kiosk;€90'),
  );
  await getButton(page, 'Name: Not imported').click();
  await page.getByRole('radio', { name: /^Laden/ }).click();
  await page.getByRole('radio', { name: /^No limit/ }).click();
  await getButton(page, 'Preview').click();

  await expect(getVisibleText(page, /“€90” is not in USD/)).toBeVisible();
  await expectAccessible(page);
  expect(await company.listRecords('customers')).toEqual([]);

  await getButton(page, 'Import 1 row').click();
  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
  expect(await company.listRecords('customers')).toMatchObject([{ code: '007', name: 'Quay Deli', creditLimit: null }]);
});

test('a count whose reply is lost is finished without being posted twice', async ({ company, openDevice }) => {
  const product = await company.addProduct({ sku: 'A', stock: 10 });
  const phone = await openDevice(company.manager, { path: 'import/file?kind=stock' });
  const { page } = phone;
  await phone.chooseFile(getButton(page, 'Choose a file'), toCsvFile('SKU,Counted\nA,7'));
  await getButton(page, /^Counted in/).click();
  await page.getByRole('radio', { name: 'Van 1' }).click();
  await getButton(page, 'Preview').click();
  await expect(getVisibleText(page, 'Quantity: 10 → 7')).toBeVisible();

  phone.allowConsoleError(/ERR_FAILED/);
  await page.route('**/apply', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Import 1 row').click();
  await expect(getVisibleText(page, 'Stopped with 1 row left')).toBeVisible();
  await getButton(page, 'Import 1 row').click();

  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
  expect(await company.getStockQty(product)).toBe(7);
  expect((await company.listRecords('stockDocuments')).filter(({ kind }) => kind === 'count')).toHaveLength(1);
});
