import Papa from 'papaparse';
import { acceptDayClose, closeDay } from './support/dayClose.js';
import { DESKTOP_WIDTH, expect, test } from './support/index.js';
import { expectSyncStatus, getButton } from './support/locators.js';
import { reviewOrder, signAndConfirm } from './support/orders.js';

const openSection = (page, name) => page.getByRole('link', { name }).click();

async function importRow(desk, { kind, csv, warehouseName }) {
  const { page } = desk;
  await openSection(page, 'Import');
  await getButton(page, kind).click();
  await desk.chooseFile(getButton(page, 'Choose a file'), {
    name: 'rows.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  if (warehouseName) {
    await getButton(page, /^Counted in/).click();
    await page.getByRole('radio', { name: warehouseName }).click();
  }
  await getButton(page, 'Preview').click();
  await getButton(page, 'Import 1 row').click();
  await expect(page.getByText('Import finished')).toBeVisible();
}

async function prepareDay(desk) {
  const { page } = desk;
  await importRow(desk, { kind: /^Customers /, csv: 'Code;Name\n007;Quay Deli' });
  await importRow(desk, { kind: /^Products /, csv: 'SKU;Name;Unit;Price;Taxable\n00417;Water;case;3,30;Yes' });
  await importRow(desk, { kind: /^Stock /, csv: 'SKU;Quantity\n00417;100', warehouseName: 'Depot' });

  await openSection(page, 'Stock');
  await getButton(page, 'Transfer').click();
  await getButton(page, 'Increase Water').click();
  await page.getByLabel('Quantity of Water').fill('20');
  await getButton(page, 'Review 1 line').click();
  await getButton(page, 'Transfer stock').click();
  await expect(getButton(page, 'Review 1 line')).toBeHidden();

  await openSection(page, 'Routes');
  await getButton(page, 'Plan route').click();
  await getButton(page, 'Add customers').click();
  await page.getByRole('checkbox', { name: 'Quay Deli' }).click();
  await getButton(page, /^Done/).click();
  await getButton(page, 'Publish route').click();
  await expect(getButton(page, 'Publish route')).toBeHidden();
  await expectSyncStatus(page, 'Synced');
}

async function tradeAtShop(page) {
  for (const name of ['Check in at Quay Deli', 'Order', 'Increase Water']) await getButton(page, name).click();
  await page.getByLabel('Quantity of Water').fill('10');
  await reviewOrder(page);
  await getButton(page, 'Add free units').click();
  await signAndConfirm(page);

  await getButton(page, /^Take payment/).click();
  await page.getByLabel('Amount', { exact: true }).fill('20');
  for (const name of [/^Record/, 'Done', 'Return', /TMP-/]) await getButton(page, name).click();
  await page.getByRole('combobox', { name: 'Reason' }).selectOption('Not selling');
  await getButton(page, /^Increase/)
    .first()
    .click();
  await getButton(page, 'Record return').click();
  await expect(getButton(page, 'Record return')).toBeHidden();
  for (const name of ['Back', 'Check out', 'Finish visit']) await getButton(page, name).click();
}

async function readExport(desk, title) {
  const { bytes } = await desk.downloadFile(getButton(desk.page, title));
  return Papa.parse(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true }).data;
}

// 10 × 3.30 + 5% = 34.65 invoiced, 3.47 returned and 20.00 paid leave 11.18. The van holds 20 − 10 − 1 + 1 = 10.
test('after a whole day, stock, cash, ageing and exports agree', async ({ company, openDevice }) => {
  test.slow();
  await company.updateSettings({ taxRate: 0.05 });
  const depot = await company.addWarehouse({ name: 'Depot', type: 'main' });
  const desk = await openDevice(company.manager, { width: DESKTOP_WIDTH });
  await prepareDay(desk);
  const [product] = await company.listRecords('products');

  const phone = await openDevice(company.rep);
  await phone.setAirplaneMode(true);
  await tradeAtShop(phone.page);
  await phone.goto('');
  await closeDay(phone.page, { countedCash: 20, counts: [{ product, qty: 10 }] });
  await phone.setAirplaneMode(false);

  const { page } = desk;
  await openSection(page, 'Day closes');
  await getButton(page, /DAY-000001.*\$20\.00.*\$20\.00/).click();
  await acceptDayClose(page);
  await expect
    .poll(async () => (await company.listRecords('stockDocuments')).at(-1).lines)
    .toMatchObject([{ qty: 10, expectedQty: 10 }]);
  expect([await company.getStockQty(product), await company.getStockQty(product, depot)]).toEqual([10, 80]);

  await openSection(page, 'Reports');
  await page.getByRole('radio', { name: /receivables/i }).click();
  await expect(getButton(page, /^Quay Deli.*\$11\.18$/)).toBeVisible();
  await page.getByRole('radio', { name: 'Exports' }).click();
  expect(await readExport(desk, /Invoices/)).toMatchObject([{ Total: '34.65', 'Customer code': '="007"' }]);
  expect(await readExport(desk, /Credit notes/)).toMatchObject([{ Total: '3.47' }]);
  expect(await readExport(desk, /Cash book/)).toMatchObject([{ Amount: '20.00' }]);
});
