import { expect, expectAccessible, test } from './support/index.js';
import { getButton, getVisibleText } from './support/locators.js';

test('a case logged offline is answered by the CSR, and the rep sees the answer', async ({ company, openDevice }) => {
  const customer = await company.addCustomer();
  const csr = await company.addUser({ displayName: 'Cleo Care', role: 'manager', csr: true });
  const phone = await openDevice(company.rep, { path: `customers/${customer.id}` });
  await phone.setAirplaneMode(true);
  await getButton(phone.page, 'Log case').click();
  await phone.page.getByLabel('Subject').fill('Fridge is broken');
  await getButton(phone.page, 'Save case').click();
  await phone.setAirplaneMode(false);

  const { page } = await openDevice(csr);
  await getButton(page, /Fridge is broken/).click();
  await page.getByLabel('Add a note').fill('An engineer comes on Monday');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expectAccessible(page);
  await getButton(page, 'Update case').click();

  await expect(getVisibleText(phone.page, 'Cleo Care: An engineer comes on Monday')).toBeVisible();
  await expect(getVisibleText(phone.page, 'Closed')).toBeVisible();
  await expect(page.getByLabel('Add a note')).toHaveValue('');
});
