import { randomUUID } from 'node:crypto';
import { DESKTOP_WIDTH, expect, test } from './support/index.js';
import { getButton, getTitle } from './support/locators.js';

test('a link survives signing in, and Back leads to its list', async ({ company, openDevice }) => {
  const { id } = await company.addCustomer({ name: 'Corner Pantry' });
  const phone = await openDevice(null, { path: `customers/${id}` });
  await expect(phone.page).toHaveURL(/sign-in$/);

  await phone.signIn(company.rep);
  await expect(phone.page.getByRole('heading', { name: 'Corner Pantry' })).toBeVisible();

  await getButton(phone.page, 'Back').click();
  await expect(getTitle(phone.page)).toHaveText('Customers');
  await expect(phone.page).toHaveURL(/portal\/customers$/);
});

test('the browser’s Back, Forward and reload follow the sidebar', async ({ company, openDevice }) => {
  await company.addProduct({ name: 'Still water' });
  const { page } = await openDevice(company.manager, { width: DESKTOP_WIDTH });
  await page.getByRole('link', { name: 'Customers' }).click();
  await expect(page).toHaveURL(/customers$/);
  await page.getByRole('link', { name: 'Products' }).click();
  await getButton(page, /Still water/).click();
  await expect(page).toHaveURL(/products\/edit\?productId=/);

  await page.goBack();
  await expect(getTitle(page)).toHaveText('Products');
  await page.goBack();
  await expect(getTitle(page)).toHaveText('Customers');
  await page.goForward();
  await expect(getTitle(page)).toHaveText('Products');
  await page.reload();
  await expect(page.getByRole('link', { name: 'Products' })).toHaveAttribute('aria-current', 'page');
});

test('leaving an edited form asks first, by the sidebar or the browser’s Back', async ({ company, openDevice }) => {
  const { page } = await openDevice(company.manager, { width: DESKTOP_WIDTH });
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await page.getByRole('link', { name: 'Customers' }).click();
  await getButton(page, 'New customer').click();
  await nameField.fill('Half typed');

  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(nameField).toHaveValue('Half typed');
  await expect(page).toHaveURL(/customers\/edit$/);

  await page.getByRole('link', { name: 'Products' }).click();
  await getButton(page, 'Discard').click();
  await expect(getTitle(page)).toHaveText('Products');
  await expect(page).toHaveURL(/portal\/products$/);
});

test('a long list stays virtualized under another screen and keeps its position', async ({ company, openDevice }) => {
  const buildCustomer = (_, index) => [
    'customer.save',
    { id: randomUUID(), code: `S-${index}`, name: `Shop ${index}` },
  ];
  await company.push(company.manager, Array.from({ length: 400 }, buildCustomer));
  const { page } = await openDevice(company.rep);
  await page.getByRole('tab', { name: 'Customers' }).click();
  await getButton(page, /^Shop 1 /).hover();
  await page.mouse.wheel(0, 3000);
  const row = getButton(page, /^Shop 50 /);

  await row.click();
  await expect(getTitle(page)).toHaveText('Customer');
  await getButton(page, 'Back').click();

  await expect(row).toBeInViewport();
  expect(await page.getByText(/^Shop \d+$/).count()).toBeLessThan(100);
});
