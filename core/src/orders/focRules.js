import { addDecimals, sumDecimals } from '../common/decimal.js';
import { assertFeature } from '../company/permissions.js';
import { getEarnedFreeQuantity, isPromotionRunning } from '../products/promotions.js';
import { computeLineValue } from './totals.js';

function wasSignedAsFoc(line, signedLine) {
  return Boolean(signedLine?.foc) && signedLine.productId === line.productId && line.qty <= signedLine.qty;
}

/**
 * Requires the "foc" feature for new free units. Returns the lines to store: a line that claims more than its
 * promotion gives loses its `promotionId` and counts as manual FOC.
 */
export function checkFocLines(context, lines, signedLinesById) {
  const claimedQtyByPromotion = new Map();

  function isEarned(line, signedLine) {
    const promotion = context.records.get('promotions', line.promotionId);
    if (!promotion) return false;
    if (context.isUnseenChange(promotion.updatedAt)) return true;
    const claimedQty = addDecimals(claimedQtyByPromotion.get(promotion.id) ?? 0, line.qty);
    claimedQtyByPromotion.set(promotion.id, claimedQty);
    const isAvailable = isPromotionRunning(promotion, context.date) || signedLine?.promotionId === promotion.id;
    return (
      isAvailable && promotion.freeProductId === line.productId && claimedQty <= getEarnedFreeQuantity(promotion, lines)
    );
  }

  return lines.map((line) => {
    if (!line.foc) return line;
    const signedLine = signedLinesById.get(line.id);
    if (!wasSignedAsFoc(line, signedLine)) assertFeature(context, 'foc');
    return !line.promotionId || isEarned(line, signedLine) ? line : { ...line, promotionId: null };
  });
}

export function flagExcessiveFoc(context, { lines, subtotal }) {
  const manualLines = lines.filter((line) => line.foc && !line.promotionId);
  const manualValue = sumDecimals(manualLines, (line) => computeLineValue(line, context.company.currency));
  if (manualValue <= subtotal) return;
  const { formatMoney } = context.formatters;
  context.addFlag('foc', `It gives away ${formatMoney(manualValue)} against ${formatMoney(subtotal)} of paid goods.`);
}
