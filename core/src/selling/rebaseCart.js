import { findCartLine, listCartLines } from './cart.js';

const indexById = (lines) => new Map(lines.map((line) => [line.id, line]));
const isSameLine = (left, right) => left?.qty === right?.qty && left?.foc === right?.foc;

/**
 * Merges into `cart` the changes made to `order` since the cart was created from it, so that saving does not undo them.
 * Where both changed a line, the cart's wins. Sets `isRebased` if the order has a change that the cart lacked.
 */
export function rebaseCart(cart, order) {
  const orderLines = listCartLines(order);
  const [baseById, orderById, mergedById] = [cart.baseLines, orderLines, cart.lines].map(indexById);
  const changedIds = [...new Set([...baseById.keys(), ...orderById.keys()])].filter(
    (id) => !isSameLine(baseById.get(id), orderById.get(id)),
  );
  if (changedIds.length === 0) return cart;

  const isRebased = cart.isRebased || changedIds.some((id) => !isSameLine(mergedById.get(id), orderById.get(id)));
  for (const id of changedIds) {
    const orderLine = orderById.get(id);
    const isChangedInCart = baseById.has(id)
      ? !isSameLine(baseById.get(id), mergedById.get(id))
      : Boolean(findCartLine(cart, orderLine.productId, orderLine.foc));
    if (isChangedInCart) continue;
    if (orderLine) mergedById.set(id, orderLine);
    else mergedById.delete(id);
  }
  return { ...cart, lines: [...mergedById.values()], baseLines: orderLines, isRebased };
}
