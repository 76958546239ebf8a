import { getButton, getField } from './support/locators.js';
import { askForCode, enterCode, getCodeSheet, issueLatestCode } from './support/approvals.js';
import { DESKTOP_WIDTH, expect, expectAccessible, test } from './support/index.js';

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const toArabicIndicDigits = (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

/** Opens the rep's phone at SO-000002, a confirmed order of 90.00 for a customer who owes 20.00. */
async function openConfirmedOrder(company, openDevice) {
  const [customer, product] = await Promise.all([company.addCustomer(), company.addProduct()]);
  await company.addSale({ customer, lines: [{ product, qty: 2 }] });
  const order = await company.addOrder({ customer, lines: [{ product, qty: 9 }] });
  const phone = await openDevice(company.rep, { path: `orders/${order.id}` });
  const getOrderState = async () => (await company.getRecord('orders', order.id)).state;
  return { phone, page: phone.page, sheet: getCodeSheet(phone.page), getOrderState };
}

async function startCancellation(page) {
  await getButton(page, 'Cancel').click();
  await page.getByRole('textbox').fill('Shop is closed');
  await getButton(page, 'Cancel order').click();
}

test('a request reaches the Manager live, who denies it and then issues a code for the next', async ({
  company,
  openDevice,
}) => {
  const { phone, page, sheet, getOrderState } = await openConfirmedOrder(company, openDevice);
  const desk = (await openDevice(company.manager, { width: DESKTOP_WIDTH, path: 'approvals' })).page;
  await expect(desk.getByText('Nobody is waiting')).toBeVisible();

  await phone.setAirplaneMode(true);
  await startCancellation(page);
  await expect(sheet).toContainText('To cancel SO-000002 for Corner Pantry, $90.00');
  await expect(sheet).toContainText('You are offline. A Manager’s code needs a connection.');
  await expect(getButton(sheet, 'Ask for a code')).toBeDisabled();
  await phone.setAirplaneMode(false);
  await askForCode(page);

  await expect(desk.getByText('Shop is closed')).toBeVisible();
  await getButton(desk, 'Deny').click();
  await getButton(desk.getByRole('dialog'), 'Deny').click();
  await expect(sheet).toContainText('Mona Manager said no.');
  await getField(page, 'Note for the Manager (optional)').fill('They moved away');
  await askForCode(page);

  await expect(desk.getByText('They moved away')).toBeVisible();
  await expect(desk.getByText('Balance$20.00')).toBeVisible();
  await getButton(desk, 'Issue code').click();
  const code = (await desk.getByRole('img', { name: /^Code/ }).getAttribute('aria-label')).replace(/\D/g, '');
  await expect(desk.getByText('E-mailed to Ravi Rep.')).toBeVisible();
  await expectAccessible(desk);

  await enterCode(page, toArabicIndicDigits(code));
  await expect.poll(getOrderState).toBe('cancelled');
  await expect(desk.getByText('Approved', { exact: true })).toBeVisible();
});

test('three wrong codes deny the request, and a new one is needed', async ({ company, openDevice }) => {
  const { page, sheet, getOrderState } = await openConfirmedOrder(company, openDevice);
  await startCancellation(page);
  await askForCode(page);
  const wrongCode = getWrongCode(await issueLatestCode(company));

  for (const triesLeft of ['3 tries left', '2 tries left', '1 try left']) {
    await expect(sheet).toContainText(triesLeft);
    await enterCode(page, wrongCode);
  }
  await expect(sheet).toContainText('The code was wrong three times.');
  expect(await company.listRecords('otpRequests')).toMatchObject([{ state: 'denied' }]);
  expect(await getOrderState()).toBe('confirmed');

  await askForCode(page);
  await enterCode(page, `Valid for 10 minutes: ${await issueLatestCode(company)}`);
  await expect.poll(getOrderState).toBe('cancelled');
});

test('a request survives a restart, a wrong phone clock and a lost reply to the right code', async ({
  company,
  openDevice,
  serverClock,
}) => {
  serverClock.advance(-3_600_000);
  const { phone, page, sheet, getOrderState } = await openConfirmedOrder(company, openDevice);
  await startCancellation(page);
  await askForCode(page);
  const code = await issueLatestCode(company);

  await page.reload();
  await startCancellation(page);
  await expect(sheet).toContainText(/Expires in [89]:\d\d/);
  await expectAccessible(page);

  phone.allowConsoleError(/otp\/verify/);
  await page.route('**/otp/verify', (route) => route.fetch().then(() => route.abort()));
  await enterCode(page, code);
  await expect(sheet).toContainText('The code was accepted.');
  await expect(sheet).not.toContainText('could not be reached');
  await getButton(sheet, 'Not now').click();
  await getButton(page, 'Cancel order').click();

  await expect.poll(getOrderState).toBe('cancelled');
  expect(await company.listRecords('otpRequests')).toHaveLength(1);
});
