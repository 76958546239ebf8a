import { getDistanceMeters } from '@roadtill/core';
import { expect, getTownPosition, test, TOWN_CENTER } from './support/index.js';
import { getButton } from './support/locators.js';
import { reviewOrder, signAndConfirm, startOrder } from './support/orders.js';

const SHOP_PIN = getTownPosition(0, 1001);
const LOCATION_NEEDED = 'Location needed for this customer';

/** Starts an order under a 200 m geofence, with the phone at `gpsPosition`. */
async function startGeofencedOrder({ company, openDevice }, gpsPosition) {
  await company.updateSettings({ geofenceEnabled: true, geofenceRadiusM: 200 });
  const customer = await company.addCustomer({ name: 'Hilltop Stores', ...SHOP_PIN });
  const product = await company.addProduct({ name: 'Water', price: 9, stock: 10 });
  const phone = await openDevice(company.rep);
  await phone.setGpsPosition(gpsPosition);
  await startOrder(phone.page, { customer, product, qty: 3 });
  return phone;
}

test('an order 1 km from the shop is blocked with the distance, until the rep is there', async ({
  company,
  openDevice,
}) => {
  const phone = await startGeofencedOrder({ company, openDevice }, TOWN_CENTER);
  const { page } = phone;
  await expect(page.getByText('You are 1 km from Hilltop Stores. You need to be within 200 m.')).toBeVisible();
  await expect(getButton(page, /^Review 1/)).toBeDisabled();

  await phone.setGpsPosition(SHOP_PIN);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, /^Review 1/)).toBeEnabled();
});

test('a GPS that never answers at saving ends with Retry, and the order is intact', async ({ company, openDevice }) => {
  const phone = await startGeofencedOrder({ company, openDevice }, SHOP_PIN);
  const { page } = phone;
  await reviewOrder(page);
  await phone.setGpsMode('silent');
  await signAndConfirm(page);
  await expect(page.getByText(LOCATION_NEEDED)).toBeVisible({ timeout: 20_000 });
  await expect(page.getByLabel('Quantity of Water')).toHaveValue('3');
  expect(await company.listRecords('orders')).toEqual([]);

  await phone.setGpsMode('fix');
  await getButton(page, 'Retry').click();
  await signAndConfirm(page);
  await expect.poll(() => company.listRecords('orders')).toMatchObject([{ total: 27, position: SHOP_PIN }]);
});

test('a pin is set by pasting, from the current position and on the map', async ({ company, openDevice }) => {
  const customer = await company.addCustomer({ name: 'Hilltop Stores', lat: null, lng: null });
  const { page } = await openDevice(company.manager, { path: `customers/edit?customerId=${customer.id}` });
  const field = page.getByLabel('GPS pin');
  await field.fill('https://maps.app.goo.gl/AbCdEf123');
  await getButton(page, 'Save customer').click();
  await expect(page.getByText('This link has no coordinates in it.')).toBeVisible();

  await field.fill(`44°02'33.0"N 123°05'33.0"W`);
  await field.blur();
  await expect(field).toHaveValue('44.0425, -123.0925');

  await getButton(page, 'My position').click();
  await expect(field).toHaveValue(`${TOWN_CENTER.lat}, ${TOWN_CENTER.lng}`);

  await getButton(page, 'On the map').click();
  await page
    .getByRole('dialog')
    .getByRole('img', { name: 'Map' })
    .click({ position: { x: 60, y: 60 } });
  await getButton(page, 'Use this pin').click();
  await getButton(page, 'Save customer').click();
  await expect
    .poll(async () => (await company.getRecord('customers', customer.id)).lat ?? 0)
    .toBeGreaterThan(TOWN_CENTER.lat);
  const saved = await company.getRecord('customers', customer.id);
  expect(saved.lng).toBeLessThan(TOWN_CENTER.lng);
  expect(getDistanceMeters(saved, TOWN_CENTER)).toBeLessThan(500);
});
