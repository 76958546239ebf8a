import { getButton, getField } from './support/locators.js';
import { drawOnSignaturePad, readFromMail } from './support/accounts.js';
import { DESKTOP_WIDTH, expect, expectAccessible, test } from './support/index.js';

const openRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
const goBack = (page) => getButton(page, 'Back').click();

async function saveNamedRecord(page, name, submitTitle) {
  await getField(page, 'Name').fill(name);
  await getButton(page, submitTitle).click();
  await expect(getButton(page, submitTitle)).toBeHidden();
}

async function checkOption(page, fieldLabel, optionName) {
  await openRow(page, `${fieldLabel}:`);
  await page.getByRole('checkbox', { name: optionName }).click();
  await getButton(page, 'Done').click();
}

async function searchOption(page, fieldLabel, query) {
  await openRow(page, `${fieldLabel}:`);
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('radio', { name: query }).click();
}

test('an invited rep in a fresh company can pay only into the assigned journal', async ({
  emptyCompany,
  openDevice,
}) => {
  const email = emptyCompany.admin.email.replace('admin', 'ravi');
  const { page } = await openDevice(emptyCompany.admin, { path: 'admin' });
  await expect(page.getByText('0 of 8 done').filter({ visible: true })).toBeVisible();
  await openRow(page, 'Add a van');
  await saveNamedRecord(page, 'Van 1', 'Save warehouse');
  await openRow(page, 'Add a journal');
  await saveNamedRecord(page, 'Van 1 cash', 'Save journal');
  await openRow(page, 'Journals');
  await getButton(page, 'New journal').click();
  await page.getByRole('radio', { name: 'Bank' }).click();
  await saveNamedRecord(page, 'Main bank', 'Save journal');
  await goBack(page);

  await openRow(page, 'Users');
  await getButton(page, 'New user').click();
  await getField(page, 'Name').fill('Ravi Rep');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Add and invite').click();
  await expect(page.getByText('Ravi Rep has not chosen a password yet.')).toBeVisible();
  await getButton(page, 'Edit user').click();
  await checkOption(page, 'Warehouses', 'Van 1');
  await checkOption(page, 'Journals', 'Van 1 cash');
  await expectAccessible(page);
  await getButton(page, 'Save user').click();

  const phone = (
    await openDevice(null, { path: await readFromMail(emptyCompany, { email }, /(http\S+set-password\S+)/) })
  ).page;
  await getField(phone, 'New password').fill('a password of my own');
  await getButton(phone, 'Save and sign in').click();
  await drawOnSignaturePad(phone);
  await getButton(phone, 'Save signature').click();
  await getButton(phone, 'Payment').click();
  await getButton(phone.getByRole('dialog'), 'Close').click();
  await expect(phone.getByRole('combobox', { name: 'Paid into' }).getByRole('option')).toHaveText(['Van 1 cash']);
});

test('turning returns off for reps hides Return after a sync', async ({ company, openDevice }) => {
  const phone = (await openDevice(company.rep)).page;
  await expect(getButton(phone, 'Return')).toBeVisible();

  const { page } = await openDevice(company.admin, { width: DESKTOP_WIDTH, path: 'admin/features' });
  await page.getByRole('checkbox', { name: 'Returns for Sales Rep' }).click();
  await expectAccessible(page);

  await expect(getButton(phone, 'Return')).toBeHidden();
  await expect(getButton(phone, 'Payment')).toBeVisible();
});

test('settings are saved as typed, and the activity log says who changed them', async ({
  emptyCompany,
  openDevice,
}) => {
  const { page } = await openDevice(emptyCompany.admin, { width: DESKTOP_WIDTH, path: 'admin' });
  await openRow(page, 'Settings');
  await emptyCompany.updateSettings({ phone: '555 0100' });
  await searchOption(page, 'Currency', 'KWD');
  await searchOption(page, 'Time zone', 'Kuwait');
  await getField(page, 'Tax rate').fill('8,2');
  await page.getByRole('switch', { name: 'Cancel an order' }).click();
  await page.getByRole('switch', { name: 'Geofence' }).click();
  await getField(page, 'Radius').fill('0');
  await getButton(page, 'Save settings').click();
  await expect(page.getByText('Radius must be from 1 to 100,000 metres.')).toBeVisible();
  await expectAccessible(page);
  await getField(page, 'Radius').fill('150');
  await getButton(page, 'Save settings').click();

  await openRow(page, 'Activity log');
  await expect(
    page.getByText('Ada AdminChanged the settingsCurrency: KWD · Time zone: Asia/Kuwait · Tax rate: 8.2%'),
  ).toBeVisible();
  expect(await emptyCompany.getRecord('companies', emptyCompany.id)).toMatchObject({
    phone: '555 0100',
    taxRate: 0.082,
    geofenceEnabled: true,
    geofenceRadiusM: 150,
    otpActions: ['creditLimit', 'largeReturn'],
  });
});

test('an Admin signs out a lost phone, then deactivates its user, and the phone says why', async ({
  company,
  openDevice,
}) => {
  const manager = await company.addUser({ displayName: 'Lou Lost', role: 'manager', hasSignature: false });
  const phone = await openDevice(manager);
  const { page } = await openDevice(company.admin, { path: `admin/users/${manager.id}` });
  await expect(page.getByText(/^Last sync/).filter({ visible: true })).toBeVisible();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(phone.page.getByText('This device was signed out.')).toBeVisible();
  await expect(page.getByText('Not signed in on any device.')).toBeVisible();

  await getButton(page, 'Set a password').click();
  await getField(page, 'New password').fill('set by the Admin');
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Password saved')).toBeVisible();
  await phone.signIn({ ...manager, password: 'set by the Admin' });

  await getButton(page, 'Deactivate').click();
  await getButton(page.getByRole('dialog'), 'Deactivate').click();
  await expect(phone.page.getByText('Your account has been deactivated.')).toBeVisible();
});
