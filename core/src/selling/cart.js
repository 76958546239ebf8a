import { addDecimals } from '../common/decimal.js';
import { getEarnedFreeQuantity } from '../products/promotions.js';

// A cart is an order being typed. It holds only the user's choices; `priceCart` derives prices and promotion lines.

export function createCart({ id, customerId = null, warehouseId = null }) {
  return { id, customerId, warehouseId, lines: [], declinedPromotionIds: [], deliverLater: false };
}

/** Returns the lines of `order` that a user entered, as cart lines. */
export function listCartLines(order) {
  return order.lines
    .filter((line) => !line.promotionId)
    .map(({ id, productId, qty, foc }) => ({ id, productId, qty, foc }));
}

/**
 * Reopens a stored or queued order, whose lines are kept as `baseLines` for rebaseCart. A promotion that it earned but
 * does not carry stays declined.
 */
export function createCartFromOrder(order, promotions) {
  const lines = listCartLines(order);
  const isDeclined = (promotion) =>
    getEarnedFreeQuantity(promotion, order.lines) > 0 && !order.lines.some((line) => line.promotionId === promotion.id);
  return {
    ...createCart(order),
    lines,
    baseLines: lines,
    declinedPromotionIds: promotions.filter(isDeclined).map(({ id }) => id),
  };
}

export function findCartLine(cart, productId, foc) {
  return cart.lines.find((line) => line.productId === productId && line.foc === foc);
}

/** A quantity of 0 removes the line. */
export function setLineQuantity(cart, lineId, qty) {
  const lines = cart.lines.map((line) => (line.id === lineId ? { ...line, qty } : line));
  return { ...cart, lines: lines.filter((line) => line.qty > 0) };
}

/** Sets a product's paid or FOC quantity. `newLine.id` is used only if the cart has no such line yet. */
export function setProductQuantity(cart, newLine) {
  const line = findCartLine(cart, newLine.productId, newLine.foc);
  if (line) return setLineQuantity(cart, line.id, newLine.qty);
  return newLine.qty > 0 ? { ...cart, lines: [...cart.lines, newLine] } : cart;
}

/** Switches a line between paid and FOC, merging it into the product's other line if there is one. */
export function toggleLineFoc(cart, lineId) {
  const line = cart.lines.find(({ id }) => id === lineId);
  const otherLine = findCartLine(cart, line.productId, !line.foc);
  if (otherLine)
    return setLineQuantity(setLineQuantity(cart, lineId, 0), otherLine.id, addDecimals(otherLine.qty, line.qty));
  return { ...cart, lines: cart.lines.map((current) => (current === line ? { ...line, foc: !line.foc } : current)) };
}

export function setPromotionDeclined(cart, promotionId, isDeclined) {
  const otherIds = cart.declinedPromotionIds.filter((id) => id !== promotionId);
  return { ...cart, declinedPromotionIds: isDeclined ? [...otherIds, promotionId] : otherIds };
}
