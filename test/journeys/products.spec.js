import { expect, expectAccessible, test } from './support/index.js';
import { getButton, getTextbox, getVisibleText } from './support/locators.js';

test('a listed group reaches an offline rep in its order, with van stock', async ({ company, openDevice }) => {
  await company.addProduct({ name: 'Apple juice', stock: 12 });
  await company.addProduct({ name: 'Still water', stock: 0 });
  await company.addProduct({ name: 'Oat biscuits' });
  const { page } = await openDevice(company.manager, { path: 'listed-groups' });
  await getButton(page, 'Add group').click();
  await getTextbox(page, 'Name').fill('Drinks');
  await getButton(page, 'Add products').click();
  await page.getByRole('checkbox', { name: 'Apple juice' }).click();
  await page.getByRole('checkbox', { name: 'Still water' }).click();
  await expectAccessible(page);
  await getButton(page, /^Done/).click();
  await getButton(page, 'Move Still water up').click();
  await getButton(page, 'Save group').click();
  await expect.poll(() => company.listRecords('listedGroups')).toHaveLength(1);

  const phone = await openDevice(company.rep);
  await phone.setAirplaneMode(true);
  await phone.goto('products');
  await phone.page.getByRole('radio', { name: 'Drinks' }).click();

  await expect(getVisibleText(phone.page, /^(Apple juice|Still water|Oat biscuits)$/)).toHaveCount(2);
  await expect(getVisibleText(phone.page, '12 in van')).toBeVisible();
  await expect(getVisibleText(phone.page, 'None in van')).toBeVisible();
  // Recycled rows are positioned absolutely, so their order shows in their positions.
  const getTop = async (name) => (await getVisibleText(phone.page, name).boundingBox()).y;
  expect(await getTop('Still water')).toBeLessThan(await getTop('Apple juice'));
  await expectAccessible(phone.page);
});
