import { randomUUID } from 'node:crypto';
import { acceptDayClose, closeDay } from './support/dayClose.js';
import { DESKTOP_WIDTH, expect, expectAccessible, test } from './support/index.js';
import { expectSyncStatus, getButton } from './support/locators.js';

test('a rep closes the day offline, and the Manager’s acceptance posts the van count', async ({
  company,
  openDevice,
}) => {
  const product = await company.addProduct({ name: 'Water', price: 9, stock: 20 });
  const customer = await company.addCustomer();
  await company.addSale({ customer, lines: [{ product, qty: 5 }] });
  const phone = await openDevice(company.rep);
  await phone.setAirplaneMode(true);
  const payload = { id: randomUUID(), customerId: customer.id, journalId: company.cashJournal.id, amount: 45 };
  await phone.commit([{ type: 'payment.record', payload }]);

  await closeDay(phone.page, { countedCash: '42,50', counts: [{ product, qty: 14 }] });
  await getButton(phone.page, 'Summary').click();
  const summary = phone.page.frameLocator('iframe[title="Day summary preview"]').locator('body');
  await expect(summary).toContainText(/Not synced yet.*\$2\.50 short.*Water.*Waiting/s);
  await phone.setAirplaneMode(false);
  await expectSyncStatus(phone.page, 'Synced');

  const { page } = await openDevice(company.manager, { width: DESKTOP_WIDTH, path: 'day-closes' });
  await getButton(page, /DAY-000001.*\$45\.00.*\$42\.50.*\$2\.50 short/).click();
  await expect(getButton(page, /TMP-.*PAY-000001.*Arrived/)).toBeVisible();
  await expectAccessible(page);
  await acceptDayClose(page);
  await expect.poll(() => company.getStockQty(product)).toBe(14);
});

test('a close with a missing document is accepted only after that is written off', async ({ company, openDevice }) => {
  const id = randomUUID();
  const issuedNumbers = [{ tmpNumber: 'TMP-7K3Q-004', collection: 'payments', id: randomUUID() }];
  await company.submit(company.rep, 'dayClose.submit', { id, countedCash: 0, issuedNumbers });
  const { page } = await openDevice(company.manager, { path: `day-closes/${id}` });
  await expect(getButton(page, 'Accept')).toBeDisabled();

  await getButton(page, 'Write off TMP-7K3Q-004').click();
  await page.getByLabel('Reason').fill('The phone was stolen');
  await getButton(page, 'Write off').click();
  await acceptDayClose(page);

  await expect
    .poll(() => company.getRecord('dayCloses', id))
    .toMatchObject({ state: 'accepted', issuedNumbers: [{ reason: 'The phone was stolen' }] });
});

test('a close that counted a reassigned van is fixed without the count', async ({ company, openDevice }) => {
  const product = await company.addProduct({ name: 'Water', stock: 20 });
  const phone = await openDevice(company.rep);
  const { page } = phone;
  await phone.setAirplaneMode(true);
  await closeDay(page, { countedCash: 12, counts: [{ product, qty: 20 }] });
  await company.submit(company.admin, 'user.update', { id: company.rep.id, warehouseIds: [] });
  await phone.setAirplaneMode(false);

  await getButton(page, 'Sync status: 1 failed').click();
  await getButton(page, /^Fix/).click();
  await getButton(page, 'Remove the van count').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Submit').click();
  await getButton(page.getByRole('dialog'), 'Close the day').click();

  await expect.poll(() => company.listRecords('dayCloses')).toMatchObject([{ countedCash: 12, countLines: [] }]);
});
