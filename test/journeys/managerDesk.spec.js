import { randomUUID } from 'node:crypto';
import { Company, DESKTOP_WIDTH, expect, expectAccessible, test } from './support/index.js';

const HOUR_MS = 3_600_000;
const BEYOND_DEVICE_HISTORY_MS = 500 * 24 * HOUR_MS;

async function addSaleWithFreeUnit(company) {
  const customer = await company.addCustomer({ code: '00417', name: 'Olive Tree Café' });
  const product = await company.addProduct({ price: 3.3 });
  await company.updateSettings({ taxRate: 0.05 });
  await company.addSale({
    customer,
    lines: [
      { product, qty: 3 },
      { product, qty: 1, foc: true },
    ],
  });
  await company.addPayment({ customer, amount: 4 });
}

test('Overview shows the field live, and keeps the day’s trade offline', async ({ company, openDevice, server }) => {
  await server.dependencies.database.models.Session.update(
    { lastSyncAt: new Date(server.dependencies.clock.now() - 5.5 * HOUR_MS) },
    { where: { companyId: company.id, userId: company.rep.id } },
  );
  const phone = await openDevice(company.manager);
  const { page } = phone;
  await expect(page.getByText('5 hours', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sold today $0.00' })).toBeVisible();

  await addSaleWithFreeUnit(company);
  await expect(page.getByRole('button', { name: 'Collected $4.00' })).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.restart();

  await expect(phone.page.getByText(/^As of last sync/)).toBeVisible();
  for (const name of ['Sold today $10.40', 'Given free $3.30', /^Ravi Rep \$4\.00 collected.*\$10\.40/]) {
    await expect(phone.page.getByRole('button', { name })).toBeVisible();
  }
  await expectAccessible(phone.page);
});

test('a Manager reads sales by customer and exports them', async ({ company, openDevice }) => {
  await addSaleWithFreeUnit(company);
  const desk = await openDevice(company.manager, { width: DESKTOP_WIDTH });
  const { page } = desk;

  await page.getByRole('link', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Group: By day' }).click();
  await page.getByRole('radio', { name: 'By customer' }).click();
  await expect(page.getByRole('button', { name: /^Olive Tree Café.*\$9\.90 \$0\.50 \$10\.40$/ })).toBeVisible();
  await expectAccessible(page);

  const { bytes } = await desk.downloadFile(page.getByRole('button', { name: 'Export', exact: true }));
  expect(Buffer.from(bytes).toString().split('\r\n')).toEqual([
    '\ufeffCustomer code,Customer,Sales,Returns,Net sales,Tax,Total with tax',
    '"=""00417""",Olive Tree Café,9.90,0.00,9.90,0.50,10.40',
    '',
  ]);
});

test('a report that got shorter while covered opens again', async ({ company, openDevice }) => {
  await company.addSale({
    customer: await company.addCustomer(),
    lines: [{ product: await company.addProduct(), qty: 1 }],
  });
  const { page } = await openDevice(company.manager, { width: DESKTOP_WIDTH });
  await page.getByRole('link', { name: 'Reports' }).click();
  await expect(page.getByText(/^Invoices less credit notes/)).toBeVisible();

  await page.getByRole('link', { name: 'Overview' }).click();
  await page.getByRole('button', { name: 'Given free $0.00' }).click();

  await expect(page.getByText('Nothing was given free in this period')).toBeVisible();
});

test('a list pages and searches through history that the device does not hold', async ({
  openDevice,
  server,
  serverClock,
}) => {
  serverClock.advance(-BEYOND_DEVICE_HISTORY_MS);
  const company = await Company.create(server);
  const customer = await company.addCustomer();
  await company.addSale({ customer, lines: [{ product: await company.addProduct({ price: 60 }), qty: 1 }] });
  const payment = { customerId: customer.id, journalId: company.cashJournal.id, amount: 1 };
  await company.push(
    company.rep,
    Array.from({ length: 60 }, () => ['payment.record', { ...payment, id: randomUUID() }]),
  );
  serverClock.advance(BEYOND_DEVICE_HISTORY_MS);
  const { page } = await openDevice(company.manager, { width: DESKTOP_WIDTH });
  const getRow = (number) => page.getByRole('button', { name: number });

  await page.getByRole('link', { name: 'Payments' }).click();
  await getRow('PAY-000060').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getRow('PAY-000001')).toBeVisible({ timeout: 500 });
  }).toPass();

  await page.getByRole('searchbox').fill('pantry 000007');
  await expect(getRow('PAY-')).toHaveText([/^PAY-000007/]);
});

test('a queued payment is listed offline, and once after it syncs', async ({ company, openDevice }) => {
  const customer = await company.addCustomer();
  const phone = await openDevice(company.rep, { path: 'payments' });
  const rows = phone.page.getByRole('button', { name: /Corner Pantry/ });

  await phone.setAirplaneMode(true);
  const payload = { id: randomUUID(), customerId: customer.id, journalId: company.cashJournal.id, amount: 12 };
  await phone.commit([{ type: 'payment.record', payload }]);
  await expect(phone.page.getByText(/^Offline\. Showing the payments on this device/)).toBeVisible();
  await expect(rows).toHaveText([/TMP-/]);

  await phone.setAirplaneMode(false);
  await expect(rows).toHaveText([/PAY-000001/]);
  await expect(phone.page.getByText(/^Offline\./)).toBeHidden();
});
