import { randomUUID } from 'node:crypto';
import { getButton, getField } from './support/locators.js';
import { drawOnSignaturePad, readFromMail, submitSignInForm } from './support/accounts.js';
import { expect, expectAccessible, test } from './support/index.js';

const NEW_PASSWORD = 'a brand new password';

const getTodayTab = (page) => page.getByRole('tab', { name: 'Today' });

/** Returns the fraction of the pixels in the PNG `bytes` that are dark. */
function measureInkFraction(page, bytes) {
  return page.evaluate(
    async (byteValues) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(byteValues)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const redValues = context
        .getImageData(0, 0, image.width, image.height)
        .data.filter((_, index) => index % 4 === 0);
      return redValues.filter((value) => value < 128).length / redValues.length;
    },
    [...bytes],
  );
}

test('a new rep signs in, and gives a signature while offline that later reaches the server', async ({
  company,
  openDevice,
}) => {
  const rep = await company.addUser({ displayName: 'Nia New', hasSignature: false });
  const phone = await openDevice(null);
  const { page } = phone;

  await submitSignInForm(page, { ...rep, password: 'wrong' });
  await expect(page.getByRole('alert')).toContainText('The e-mail or password is not right.');
  await expectAccessible(page);
  await submitSignInForm(page, { ...rep, email: rep.email.toUpperCase() });

  await drawOnSignaturePad(page);
  await getButton(page, 'Clear').click();
  await expect(getButton(page, 'Save signature')).toBeDisabled();
  await phone.setAirplaneMode(true);
  await drawOnSignaturePad(page);
  await getButton(page, 'Save signature').click();
  await expect(getTodayTab(page)).toBeVisible();

  await phone.setAirplaneMode(false);
  await phone.syncNow();
  const { signatureUrl } = await company.getRecord('users', rep.id);
  const { bytes } = await (await company.getApi(company.manager)).get(signatureUrl);
  expect(await measureInkFraction(page, bytes)).toBeCloseTo(0.015, 2);
});

test('a rep who forgot the password sets a new one with the mailed code', async ({ company, openDevice }) => {
  const { page } = await openDevice(null);
  await getField(page, 'E-mail').fill(company.rep.email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();

  await getField(page, 'Code').fill('AAAA-BBBB-CCCC');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByText('That code is wrong, used or expired')).toBeVisible();

  await getField(page, 'Code').fill(await readFromMail(company, company.rep, /Code: (\S+)/));
  await getButton(page, 'Save and sign in').click();
  await expect(getTodayTab(page)).toBeVisible();
});

test('a rep changes the password, signs out offline, and the unsent payment syncs on their return', async ({
  company,
  openDevice,
}) => {
  const customer = await company.addCustomer();
  const phone = await openDevice(company.rep, { path: 'profile' });
  const { page } = phone;
  await expectAccessible(page);
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(company.rep.password);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await phone.setAirplaneMode(true);
  const payload = { id: randomUUID(), customerId: customer.id, journalId: company.cashJournal.id, amount: 25 };
  await phone.commit([{ type: 'payment.record', payload }]);
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByText('1 item from Ravi Rep waiting to sync')).toBeVisible();
  await expect(page.getByText('You are offline. Signing in needs a connection.')).toBeVisible();

  await phone.setAirplaneMode(false);
  await submitSignInForm(page, { ...company.rep, password: NEW_PASSWORD });
  await expect.poll(() => company.listRecords('payments')).toMatchObject([{ amount: 25 }]);
});
