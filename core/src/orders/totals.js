import { getCurrencyDecimals } from '../common/currency.js';
import { addDecimals, multiplyDecimals } from '../common/decimal.js';

/** Returns qty × unitPrice rounded half-up. For a FOC line this is the value given away. */
export function computeLineValue({ qty, unitPrice }, currency) {
  return multiplyDecimals(qty, unitPrice, getCurrencyDecimals(currency));
}

/** Rounds each line, then the tax on the sum of the taxable lines. `lineTotals` parallels `lines`. */
export function computeTotals(lines, taxRate, currency) {
  const lineTotals = lines.map((line) => (line.foc ? 0 : computeLineValue(line, currency)));
  let subtotal = 0;
  let taxableTotal = 0;
  lines.forEach((line, index) => {
    subtotal = addDecimals(subtotal, lineTotals[index]);
    if (line.taxable) taxableTotal = addDecimals(taxableTotal, lineTotals[index]);
  });
  const tax = multiplyDecimals(taxableTotal, taxRate, getCurrencyDecimals(currency));
  return { lineTotals, subtotal, tax, total: addDecimals(subtotal, tax) };
}
