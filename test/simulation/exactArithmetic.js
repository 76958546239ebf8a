// The checks must not share core's arithmetic, so they count in BigInt millionths.

const MILLION = 1_000_000n;

export function toMillionths(number) {
  const [integerPart, fractionPart = ''] = String(number).split('.');
  return BigInt(integerPart + fractionPart.padEnd(6, '0'));
}

export function sumMillionths(items, getNumber) {
  return items.reduce((sum, item) => sum + toMillionths(getNumber(item)), 0n);
}

function multiplyHalfUp(left, right, decimals) {
  const minorUnit = MILLION / 10n ** BigInt(decimals);
  const divisor = minorUnit * MILLION;
  return ((left * right + divisor / 2n) / divisor) * minorUnit;
}

/** Returns an order's total in millionths: each line is rounded to `decimals`, and then the tax. */
export function computeOrderTotal({ lines, taxRate }, decimals) {
  let subtotal = 0n;
  let taxableTotal = 0n;
  for (const { qty, unitPrice, taxable } of lines.filter(({ foc }) => !foc)) {
    const lineTotal = multiplyHalfUp(toMillionths(qty), toMillionths(unitPrice), decimals);
    subtotal += lineTotal;
    if (taxable) taxableTotal += lineTotal;
  }
  return subtotal + multiplyHalfUp(taxableTotal, toMillionths(taxRate), decimals);
}
