import { DESKTOP_WIDTH, expect, expectAccessible, test } from './support/index.js';
import { expectSyncStatus, getButton, getVisibleText } from './support/locators.js';
import { reviewOrder, signAndConfirm } from './support/orders.js';
import { addShops, expectMapOrder, publishRoute } from './support/routes.js';

test('a day driven offline survives a restart and a republish, and reaches the Manager', async ({
  company,
  openDevice,
}) => {
  const [bakery, deli, pantry, kiosk] = await addShops(company);
  await company.addProduct({ name: 'Water', price: 9, stock: 10 });
  await publishRoute(company, [bakery, deli, pantry]);
  const phone = await openDevice(company.rep);
  const { page } = phone;
  await phone.setAirplaneMode(true);

  await getButton(page, `Check in at ${bakery.name}`).click();
  await getButton(page, 'Order').click();
  await getButton(page, 'Increase Water').click();
  await reviewOrder(page);
  await signAndConfirm(page);
  await expectSyncStatus(page, '2 pending');
  await phone.restart();
  await getButton(page, 'Check out').click();
  await expect(page.getByRole('radio', { name: 'Sold' })).toBeChecked();
  await page.getByLabel('Note').fill('Wants more on Monday');
  await getButton(page, 'Finish visit').click();

  await getButton(page, 'All 3 stops').click();
  await getButton(page, `Actions for ${deli.name}`).click();
  await getButton(page, 'Skip this stop').click();
  await page.getByRole('radio', { name: 'Road closed' }).click();
  await getButton(page, 'Skip stop').click();

  await phone.setGpsMode('stale');
  await getButton(page, 'Unplanned visit').click();
  await page.getByRole('button', { name: kiosk.name }).click();
  await expect(getVisibleText(page, 'Visit in progress')).toBeVisible({ timeout: 15_000 });

  await publishRoute(company, [pantry, deli]);
  await phone.setAirplaneMode(false);
  await expectSyncStatus(page, 'Synced');
  await getButton(page, 'Back').click();
  await expectMapOrder(page, [pantry, deli, bakery, kiosk]);

  const desk = await openDevice(company.manager, { width: DESKTOP_WIDTH });
  await desk.page.getByRole('link', { name: 'Visits' }).click();
  await expect(getButton(desk.page, /Anchor Bakery.*Wants more on Monday.*0\sm.*Sold.*\$9\.00/)).toBeVisible();
  await expect(getButton(desk.page, /Bridge Deli.*Road closed.*Skipped/)).toBeVisible();
  await expect(getButton(desk.page, /Dockside Kiosk.*Unplanned.*No\sGPS.*In progress/)).toBeVisible();
  await expectAccessible(desk.page);
});
