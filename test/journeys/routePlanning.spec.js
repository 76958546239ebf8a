import { addDaysToDate } from '@roadtill/core';
import { DESKTOP_WIDTH, expect, expectAccessible, getTownPosition, test } from './support/index.js';
import { getButton, getVisibleText } from './support/locators.js';
import {
  addShops,
  createMousePointer,
  createTouchPointer,
  dragStop,
  expectMapOrder,
  getToday,
  publishRoute,
} from './support/routes.js';

const listRouteDates = async (company) => (await company.listRecords('routes')).map(({ date }) => date).sort();

test('a Manager drags 4 stops into order and publishes; the rep sees them and checks in', async ({
  company,
  openDevice,
}) => {
  const shops = await addShops(company);
  const [bakery, deli, pantry, kiosk] = shops;
  const { page } = await openDevice(company.manager, { width: DESKTOP_WIDTH });
  await page.getByRole('link', { name: 'Routes' }).click();
  await getButton(page, 'Plan route').click();
  await getButton(page, 'Add customers').click();
  for (const { name } of shops) await page.getByRole('checkbox', { name }).click();
  await getButton(page, /^Done/).click();
  await dragStop(page, createMousePointer(page), kiosk, deli);
  await expectMapOrder(page, [bakery, kiosk, deli, pantry]);
  await getButton(page, 'Publish route').click();
  await expect.poll(() => listRouteDates(company)).toEqual([getToday()]);

  const phone = await openDevice(company.rep);
  await expectMapOrder(phone.page, [bakery, kiosk, deli, pantry]);
  await expectAccessible(phone.page);
  const position = getTownPosition(0, 40);
  await phone.setGpsPosition(position);
  const timeBeforeCheckIn = Date.now();
  await getButton(phone.page, `Check in at ${bakery.name}`).click();

  await expect(getVisibleText(page, `At ${bakery.name} since`)).toBeVisible();
  const [{ stops }] = await company.listRecords('routes');
  expect(stops[0]).toMatchObject({ customerId: bakery.id, seq: 1, state: 'visited', ...position });
  expect(Date.parse(stops[0].checkInAt)).toBeGreaterThanOrEqual(timeBeforeCheckIn);
  expect(Date.parse(stops[0].checkInAt)).toBeLessThanOrEqual(Date.now());
});

test('on a phone, stops are reordered by touch and from their menu', async ({ company, openDevice }) => {
  const [bakery, deli, pantry] = await addShops(company);
  await publishRoute(company, [bakery, deli, pantry]);
  const { page } = await openDevice(company.manager, {
    path: 'routes/plan',
    hasTouch: true,
    isMobile: true,
    height: 780,
  });
  await expectAccessible(page);
  await dragStop(page, await createTouchPointer(page), pantry, bakery);
  await expectMapOrder(page, [pantry, bakery, deli]);

  await getButton(page, /^Corner Pantry/).press('Enter');
  await getButton(page, 'Move down').press('Enter');
  await expectMapOrder(page, [bakery, pantry, deli]);
});

test('a copied day repeats fortnightly until a date', async ({ company, openDevice }) => {
  const getDateIn = (dayCount) => addDaysToDate(getToday(), dayCount);
  await publishRoute(company, await addShops(company));
  const { page } = await openDevice(company.manager, { path: `routes/plan?date=${getDateIn(1)}` });
  await getButton(page, 'Copy a day').click();
  await page.getByRole('radio', { name: '4 stops' }).click();
  await getButton(page, 'Repeat').click();
  await page.getByRole('radio', { name: 'Fortnightly' }).click();
  await page.getByLabel('Until').fill(getDateIn(30));
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish route').click();
  await expect.poll(() => listRouteDates(company)).toEqual([0, 1, 15, 29].map(getDateIn));
});
