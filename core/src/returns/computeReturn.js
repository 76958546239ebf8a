import { addDecimals, subtractDecimals } from '../common/decimal.js';
import { RuleError } from '../common/RuleError.js';
import { computeLineValue, computeTotals } from '../orders/totals.js';

export function getReturnableQuantity({ returnedQuantities }, orderLine) {
  return subtractDecimals(orderLine.qty, returnedQuantities[orderLine.id] ?? 0);
}

function computeReturnedTotals(order, returnedQuantities, currency) {
  const lines = order.lines
    .filter((line) => returnedQuantities[line.id])
    .map((line) => ({ ...line, qty: returnedQuantities[line.id] }));
  return computeTotals(lines, order.taxRate, currency);
}

/**
 * Prices a return of `returnLines` (`{ orderLineId, qty, unsellable? }`) at the invoice's prices and tax.
 *
 * Each figure is the rounded value of everything returned so far minus what was credited before, so a sale that is
 * returned in pieces credits exactly its total. `cumulativeTotal` includes the earlier returns.
 */
export function computeReturn({ invoice, order, returnLines, currency }) {
  const orderLinesById = new Map(order.lines.map((line) => [line.id, line]));
  const returnedQuantities = { ...invoice.returnedQuantities };

  const lines = returnLines.map(({ orderLineId, qty, unsellable = false }) => {
    const orderLine = orderLinesById.get(orderLineId);
    if (!orderLine) throw new RuleError('not_found', `One of the lines is not on ${invoice.number}.`);
    const { productId, name, uom, unitPrice, taxable, foc } = orderLine;
    const returnableQty = getReturnableQuantity({ returnedQuantities }, orderLine);
    if (qty > returnableQty) {
      throw new RuleError('return_exceeds_sale', `${name}: only ${returnableQty} left to return.`, { orderLineId });
    }
    const previousQty = returnedQuantities[orderLineId] ?? 0;
    returnedQuantities[orderLineId] = addDecimals(previousQty, qty);
    const getValue = (quantity) => (foc ? 0 : computeLineValue({ qty: quantity, unitPrice }, currency));
    const amount = subtractDecimals(getValue(returnedQuantities[orderLineId]), getValue(previousQty));
    return { orderLineId, productId, name, uom, qty, unitPrice, taxable, foc, unsellable, amount };
  });

  const before = computeReturnedTotals(order, invoice.returnedQuantities, currency);
  const after = computeReturnedTotals(order, returnedQuantities, currency);
  return {
    lines,
    subtotal: subtractDecimals(after.subtotal, before.subtotal),
    tax: subtractDecimals(after.tax, before.tax),
    total: subtractDecimals(after.total, before.total),
    cumulativeTotal: after.total,
    returnedQuantities,
    isFullyReturned: order.lines.every((line) => returnedQuantities[line.id] === line.qty),
  };
}

/** Values `returnLines` without validating them, to describe a return that was refused. */
export function estimateReturnTotal(order, returnLines, currency) {
  const quantities = {};
  for (const { orderLineId, qty } of returnLines)
    quantities[orderLineId] = addDecimals(quantities[orderLineId] ?? 0, qty);
  return computeReturnedTotals(order, quantities, currency).total;
}
