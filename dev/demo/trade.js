import { randomUUID } from 'node:crypto';
import { getCreditExcess, getStockLevel, priceCart } from '@roadtill/core';
import { BANK_JOURNAL_ID } from './ids.js';
import { DEMO_PRODUCTS } from './products.js';
import { Random } from './Random.js';

const USUAL_PRODUCT_COUNT = 8;
const [BEST_SELLER, ...OTHER_PRODUCTS] = DEMO_PRODUCTS;

/** Returns a GPS fix at the shop's door, about 10 m from its pin. */
export function getPositionAt(shop) {
  return { lat: shop.lat + 0.00009, lng: shop.lng, accuracyM: 8 };
}

function chooseLines({ records, random }, { warehouseId }, shop) {
  const usualProducts = [BEST_SELLER, ...new Random('basket', shop.code).pickMany(OTHER_PRODUCTS, USUAL_PRODUCT_COUNT)];
  return random
    .pickMany(usualProducts, random.nextInteger(3, 6))
    .map((product) => {
      const requestedQty = random.nextInteger(1, product === BEST_SELLER ? 12 : 4) * shop.orderScale;
      const qty = Math.min(requestedQty, getStockLevel(records, warehouseId, product.id).qty);
      return { id: randomUUID(), productId: product.id, qty, foc: false };
    })
    .filter(({ productId, qty }) => qty > 0 && records.get('products', productId).active);
}

/** Returns an order payload with its `total`, or undefined when the van's stock or the shop's credit has run out. */
export function buildOrder(day, round, shop) {
  const { records, company, date } = day;
  const { warehouseId } = round;
  const cart = { warehouseId, lines: chooseLines(day, round, shop), declinedPromotionIds: [] };
  const promotions = records.list('promotions');
  const { lines, taxRate, total } = priceCart(cart, { records, company, promotions, today: date });
  const isOverLimit = shop.creditLimit > 0 && getCreditExcess(records.get('customers', shop.id), total) > 0;
  if (lines.length === 0 || isOverLimit) return undefined;
  return { id: randomUUID(), customerId: shop.id, warehouseId, taxRate, lines, total, position: getPositionAt(shop) };
}

export function buildPaymentOperation({ random }, round, shop, fields) {
  const journal = shop.paysByBank
    ? { journalId: BANK_JOURNAL_ID, reference: `Cheque ${random.nextInteger(100_200, 109_900)}` }
    : { journalId: round.journalId };
  return [
    'payment.record',
    { id: randomUUID(), customerId: shop.id, position: getPositionAt(shop), ...journal, ...fields },
  ];
}

export function buildSaleOperations(day, round, shop, order) {
  const invoiceId = randomUUID();
  const sale = [
    ['order.confirm', order],
    ['order.invoice', { id: invoiceId, orderId: order.id }],
  ];
  if (shop.creditLimit !== 0) return sale;
  // A shop with no credit pays first, as with "take payment now".
  const amount = order.total;
  return [buildPaymentOperation(day, round, shop, { amount, allocations: [{ invoiceId, amount }] }), ...sale];
}

/** Returns `{ shop, order }` for the first of `stops` that can buy on credit, or an empty object. */
export function findCreditOrder(day, round, stops) {
  for (const { shop } of stops) {
    const order = shop.creditLimit !== 0 && buildOrder(day, round, shop);
    if (order) return { shop, order };
  }
  return {};
}
