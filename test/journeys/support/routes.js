import { expect } from '@playwright/test';
import { getDateInZone } from '@roadtill/core';
import { getTownPosition } from '@roadtill/dev/demo/town.js';

const DRAG_STEP_COUNT = 15;

export const SHOP_NAMES = ['Anchor Bakery', 'Bridge Deli', 'Corner Pantry', 'Dockside Kiosk'];

export const getToday = () => getDateInZone(new Date(), 'UTC');

/** Adds a customer for each of SHOP_NAMES, 1 km apart from west to east. */
export async function addShops(company) {
  const shops = [];
  for (const [index, name] of SHOP_NAMES.entries())
    shops.push(await company.addCustomer({ name, ...getTownPosition(index * 1000, 0) }));
  return shops;
}

export function publishRoute(company, shops, date = getToday()) {
  return company.submit(company.manager, 'route.publish', {
    repId: company.rep.id,
    date,
    customerIds: shops.map(({ id }) => id),
  });
}

/** Waits until the map numbers exactly `shops`, in order. */
export function expectMapOrder(page, shops) {
  const name = `Map of stops: ${shops.map((shop, index) => `${index + 1} ${shop.name}`).join(', ')}`;
  return expect(page.getByRole('img', { name: /^Map of stops/ }).last()).toHaveAccessibleName(name);
}

export function createMousePointer({ mouse }) {
  return {
    press: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    release: () => mouse.up(),
  };
}

export async function createTouchPointer(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (point) => dispatchTouch('touchStart', [point]),
    move: (point) => dispatchTouch('touchMove', [point]),
    release: () => dispatchTouch('touchEnd', []),
  };
}

async function getHandleCenter(page, shop) {
  const handle = page.getByTestId(`drag-handle-${shop.id}`);
  await handle.click({ trial: true });
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags the planner's row for `shop` onto the row for `targetShop`, one step a frame. */
export async function dragStop(page, pointer, shop, targetShop) {
  const start = await getHandleCenter(page, shop);
  const end = await getHandleCenter(page, targetShop);
  await pointer.press(start);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    await pointer.move({ x: start.x, y: start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await pointer.release();
}
