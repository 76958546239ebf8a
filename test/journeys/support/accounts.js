import { expect } from '@playwright/test';
import { getField } from './locators.js';

export async function submitSignInForm(page, { email, password }) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

/** Draws a zigzag on the signature pad, without saving it. */
export async function drawOnSignaturePad(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 30, y: 100 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (const index of [1, 2, 3, 4])
    await page.mouse.move(x + 30 + index * 50, y + (index % 2 ? 40 : 120), { steps: 3 });
  await page.mouse.up();
}

/** Waits for the first mail to `user`, and returns the first group of `pattern` in it. */
export async function readFromMail(company, user, pattern) {
  await expect.poll(() => company.listMail(user).length).toBeGreaterThan(0);
  return company.listMail(user)[0].text.match(pattern)[1];
}
