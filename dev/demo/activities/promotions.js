import { toDateString, toLocalDate } from '@roadtill/core';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { getQuarter } from 'date-fns/getQuarter';
import { getDemoId } from '../ids.js';
import { toMinuteOfDay } from '../workday.js';

const STANDING_OFFER = { name: 'Water: buy 10, get 1 free', sku: 'DRK-101', buyQty: 10, freeSku: 'DRK-101' };
const OFFERS_BY_QUARTER = [
  { name: 'Oat milk with espresso', sku: 'HOT-101', buyQty: 4, freeSku: 'PAN-102' },
  { name: 'Try the new crisps', sku: 'SNK-101', buyQty: 4, freeSku: 'SNK-102' },
  { name: 'Summer sodas', sku: 'DRK-106', buyQty: 4, freeSku: 'DRK-108' },
  { name: 'Tea and biscuits', sku: 'HOT-105', buyQty: 4, freeSku: 'SNK-106' },
];

function startPromotion(day, { name, sku, buyQty, freeSku }) {
  const endDate = toDateString(endOfQuarter(toLocalDate(day.date)));
  const id = getDemoId('promotion', sku, endDate);
  if (day.records.get('promotions', id)) return;
  const products = { productId: getDemoId('product', sku), freeProductId: getDemoId('product', freeSku) };
  const promotion = { id, name, ...products, buyQty, freeQty: 1, startDate: day.date, endDate };
  day.submit(day.users.manager, [['promotion.save', promotion]]);
}

/** Two promotions run in every quarter. */
export function scheduleEvents(day) {
  for (const offer of [STANDING_OFFER, OFFERS_BY_QUARTER[getQuarter(toLocalDate(day.date)) - 1]]) {
    day.schedule(toMinuteOfDay('08:10'), () => startPromotion(day, offer));
  }
}
