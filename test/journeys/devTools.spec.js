import { randomUUID } from 'node:crypto';
import { expect, getTownPosition, test } from './support/index.js';

const buildNewCustomer = () => ({
  type: 'customer.save',
  payload: { id: randomUUID(), code: 'N-1', name: 'New shop' },
});

const readPosition = ({ page }) =>
  page.evaluate(() => window.roadtillDev.services.location.getPosition().catch(({ code }) => ({ code })));

test('airplane mode holds a write through a restart, and releases it when switched off', async ({
  company,
  openDevice,
}) => {
  const phone = await openDevice(company.rep, { isDrawerHidden: false });
  const airplaneSwitch = phone.page.getByRole('switch', { name: 'Airplane mode' });
  await airplaneSwitch.check();
  await phone.commit([buildNewCustomer()]);
  await phone.restart();
  await phone.syncNow();
  expect(await company.listRecords('customers')).toEqual([]);

  await airplaneSwitch.uncheck();

  await expect.poll(() => company.listRecords('customers')).toMatchObject([{ name: 'New shop' }]);
});

test('the drawer places the GPS at a customer', async ({ company, openDevice }) => {
  const pin = getTownPosition(1000, 0);
  await company.addCustomer({ name: 'Far shop', ...pin });
  const phone = await openDevice(company.rep, { isDrawerHidden: false });

  await phone.page.getByRole('button', { name: 'GPS' }).click();
  await phone.page.getByLabel('The phone is at').selectOption({ label: 'Far shop' });

  expect(await readPosition(phone)).toMatchObject({ ...pin, isMocked: false });
});

test('the GPS simulates a denied, a mocked and a stale fix', async ({ openDevice }) => {
  const phone = await openDevice(null);

  await phone.setGpsMode('denied');
  expect(await readPosition(phone)).toEqual({ code: 'permission_denied' });
  await phone.setGpsMode('mocked');
  expect(await readPosition(phone)).toMatchObject({ isMocked: true });
  await phone.setGpsMode('stale');
  expect((await readPosition(phone)).timestamp).toBeLessThan(Date.now() - 14 * 60_000);
});

test('the mailbox shows an invitation', async ({ company, openDevice }) => {
  const user = await company.addUser({ displayName: 'Ines Invited', password: undefined, hasSignature: false });
  const [{ subject }] = company.listMail(user);
  const { page } = await openDevice(null, { isDrawerHidden: false });

  await page.getByRole('button', { name: 'Mail', exact: true }).click();

  await expect(page.getByRole('article').filter({ hasText: user.email })).toContainText(subject);
});

test('the share sheet hands over the shared bytes', async ({ openDevice }) => {
  const phone = await openDevice(null);
  const file = { name: 'report.csv', mimeType: 'text/csv', bytes: new Uint8Array([0, 128, 255]) };

  await phone.page.evaluate((content) => window.roadtillDev.services.share.shareFile(content), file);

  expect(await phone.takeSharedFile()).toEqual({ ...file, bytes: Buffer.from(file.bytes) });
});
