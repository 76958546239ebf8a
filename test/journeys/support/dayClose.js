import { getButton } from './locators.js';

/** Closes the day from Today, and ends on the new close. `counts` is `[{ product, qty }]`. */
export async function closeDay(page, { countedCash, counts = [] }) {
  await page.getByRole('button', { name: 'Close the day' }).click();
  if (counts.length > 0) {
    await page.getByRole('button', { name: 'Count the van' }).click();
    for (const { product, qty } of counts) await page.getByLabel(`Count of ${product.name}`).fill(String(qty));
    await getButton(page, /^Done/).click();
  }
  await page.getByLabel('Cash counted').fill(String(countedCash));
  await getButton(page, 'Submit').click();
  await getButton(page.getByRole('dialog'), 'Close the day').click();
}

/** Accepts the close that is on screen. */
export async function acceptDayClose(page) {
  await getButton(page, 'Accept').click();
  await getButton(page, 'Accept day close').click();
}
