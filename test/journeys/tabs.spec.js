import { randomUUID } from 'node:crypto';
import { Device } from './support/Device.js';
import { expect, test } from './support/index.js';

test('two tabs share one queue, and post each payment once under its own TMP number', async ({
  company,
  openDevice,
}) => {
  const customer = await company.addCustomer({ name: 'Corner Pantry' });
  const firstTab = await openDevice(company.rep);
  await firstTab.setAirplaneMode(true);
  const secondTab = new Device(await firstTab.page.context().newPage());
  await secondTab.goto('sync-queue');

  const recordPayment = (tab) => {
    const payload = { id: randomUUID(), customerId: customer.id, journalId: company.cashJournal.id, amount: 5 };
    return tab.commit([{ type: 'payment.record', payload }]);
  };
  await Promise.all([firstTab, secondTab, firstTab, secondTab].map(recordPayment));
  await expect(secondTab.page.getByText('Payment · Corner Pantry').filter({ visible: true })).toHaveCount(4);
  await firstTab.setAirplaneMode(false);

  await expect(secondTab.page.getByText('Nothing is waiting')).toBeVisible();
  const runningNumbers = (await company.listRecords('payments')).map(({ tmpNumber }) => tmpNumber.slice(-3));
  expect(runningNumbers.sort()).toEqual(['001', '002', '003', '004']);
});
