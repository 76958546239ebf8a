import { addDecimals, subtractDecimals, sumDecimals } from '../common/decimal.js';
import { LIMITS } from '../common/limits.js';
import { computeTotals } from '../orders/totals.js';
import { getEarnedFreeQuantity, isPromotionRunning } from '../products/promotions.js';
import { getStockLevel } from '../stock/levels.js';

/** Tracks what is left in a warehouse as lines take stock. An order being edited first gives its own stock back. */
function createStockTracker(records, warehouseId, confirmedOrder) {
  const remainingByProduct = new Map();
  const getRemaining = (productId) =>
    remainingByProduct.get(productId) ?? getStockLevel(records, warehouseId, productId).qty;
  const heldLines = confirmedOrder?.warehouseId === warehouseId ? confirmedOrder.lines : [];
  for (const { productId, qty } of heldLines)
    remainingByProduct.set(productId, addDecimals(getRemaining(productId), qty));
  return {
    getRemaining,
    takeStock: ({ productId, qty }) =>
      remainingByProduct.set(productId, subtractDecimals(getRemaining(productId), qty)),
  };
}

function buildPromotionOffers(cart, { records, promotions, today, signedLines, stock }) {
  const offers = [];
  for (const promotion of promotions) {
    const signedLine = signedLines.find((line) => line.promotionId === promotion.id);
    const isAvailable =
      signedLine || (isPromotionRunning(promotion, today) && records.get('products', promotion.freeProductId).active);
    const earnedQty = isAvailable ? getEarnedFreeQuantity(promotion, cart.lines) : 0;
    if (earnedQty === 0) continue;

    const isDeclined = cart.declinedPromotionIds.includes(promotion.id);
    const qty = isDeclined ? 0 : Math.max(0, Math.min(earnedQty, stock.getRemaining(promotion.freeProductId)));
    // Line ids need only be unique within their order, so the promotion's id gives its line a stable one.
    const line = {
      id: signedLine?.id ?? promotion.id,
      productId: promotion.freeProductId,
      qty,
      foc: true,
      promotionId: promotion.id,
    };
    stock.takeStock(line);
    offers.push({ promotion, earnedQty, isDeclined, line });
  }
  return offers;
}

/**
 * Turns a cart into order lines and totals at today's prices.
 *
 * @param {object[]} options.promotions The promotions to offer: none for a user without the "foc" feature.
 * @param {object} [options.confirmedOrder] The signed order being edited. Its lines keep their prices and tax.
 */
export function priceCart(cart, { records, company, promotions, today, confirmedOrder }) {
  const signedLines = confirmedOrder?.lines ?? [];
  const signedLinesById = new Map(signedLines.map((line) => [line.id, line]));
  const stock = createStockTracker(records, cart.warehouseId, confirmedOrder);
  cart.lines.forEach(stock.takeStock);
  const promotionOffers = buildPromotionOffers(cart, { records, promotions, today, signedLines, stock });
  const promotionLines = promotionOffers.map(({ line }) => line).filter(({ qty }) => qty > 0);

  const lines = [...cart.lines, ...promotionLines].map((line) => {
    const product = records.get('products', line.productId);
    const { unitPrice = product.price, taxable = product.taxable } = signedLinesById.get(line.id) ?? {};
    return { ...line, unitPrice, taxable };
  });
  const taxRate = confirmedOrder?.taxRate ?? company.taxRate;

  // A level that is already negative is no shortage unless this order lowers it further.
  function getSpareStock(productId) {
    const lowestQty = Math.min(0, getStockLevel(records, cart.warehouseId, productId).qty);
    return subtractDecimals(stock.getRemaining(productId), lowestQty);
  }

  // Promotion units give way to the lines that the user typed.
  function getMaxQuantity({ productId, qty }) {
    if (company.allowNegativeStock) return LIMITS.quantity;
    const promotionQty = sumDecimals(promotionLines, (line) => (line.productId === productId ? line.qty : 0));
    return Math.min(LIMITS.quantity, Math.max(0, sumDecimals([qty, promotionQty, getSpareStock(productId)])));
  }

  return {
    lines,
    taxRate,
    ...computeTotals(lines, taxRate, company.currency),
    promotionOffers,
    getRemainingStock: stock.getRemaining,
    getMaxQuantity,
    isShortOfStock: (productId) => getSpareStock(productId) < 0,
    isDiscontinued: (line) => !signedLinesById.has(line.id) && !records.get('products', line.productId).active,
  };
}
