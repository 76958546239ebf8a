import { getButton } from './locators.js';

/** Opens the order editor for `customer` from the Sell tab and types `qty` of `product`. */
export async function startOrder(page, { customer, product, qty }) {
  await page.getByRole('tab', { name: 'Sell' }).click();
  await page.getByRole('button', { name: customer.name }).click();
  await getButton(page, `Increase ${product.name}`).click();
  await page.getByLabel(`Quantity of ${product.name}`).fill(String(qty));
}

export function reviewOrder(page) {
  return getButton(page, /^Review \d/).click();
}

export async function signAndConfirm(page) {
  await getButton(page, 'Sign and confirm').click();
  await getButton(page, /^Confirm order/).click();
}

export async function openOrder(page, numberPattern) {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await getButton(page, numberPattern).click();
}
