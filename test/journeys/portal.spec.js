import { DESKTOP_WIDTH, expect, test } from './support/index.js';

// One worker runs this file in order, so the portal is built once.
test.describe.configure({ mode: 'default' });

async function signInToNewCompany(productionServer, openDevice) {
  const { email, password } = await productionServer.createCompany('Hillside Traders');
  const desk = await openDevice(null, { serverUrl: productionServer.url, width: DESKTOP_WIDTH });
  await desk.page.getByLabel('E-mail', { exact: true }).fill(email);
  await desk.page.getByLabel('Password', { exact: true }).fill(password);
  await desk.page.getByRole('button', { name: 'Sign in' }).click();
  return desk;
}

test('the built portal keeps its session and address through a reload', async ({ productionServer, openDevice }) => {
  const { page } = await signInToNewCompany(productionServer, openDevice);
  await page.getByRole('link', { name: 'Customers' }).click();
  await expect(page).toHaveURL(`${productionServer.url}/portal/customers`);

  await page.reload();

  await expect(page.getByText('No customers yet — add one')).toBeVisible();
  expect(await page.evaluate(() => window.roadtillDev)).toBeUndefined();
});
