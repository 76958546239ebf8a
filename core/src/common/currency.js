import isoCurrencies from 'currency-codes/data.js';
import { hasMaxDecimals } from './decimal.js';
import { MAX_CURRENCY_DECIMALS } from './limits.js';
import { RuleError } from './RuleError.js';

// ISO 4217 lists metals and test codes under pseudo-countries named "ZZ…".
const isTradedCurrency = ({ code, countries, digits }) =>
  digits <= MAX_CURRENCY_DECIMALS && !/^zz/i.test(countries[0]) && !['XDR', 'XSU', 'XUA'].includes(code);

export const CURRENCIES = isoCurrencies
  .filter(isTradedCurrency)
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

/** Returns the ISO 4217 minor units of `code`, or undefined for an unsupported code. */
export function getCurrencyDecimals(code) {
  return decimalsByCode.get(code);
}

export function assertCurrencyPrecision(amount, currency) {
  const decimals = getCurrencyDecimals(currency);
  if (hasMaxDecimals(amount, decimals)) return;
  const precision = decimals === 0 ? 'no decimals' : `at most ${decimals} decimals`;
  throw new RuleError('invalid', `An amount in ${currency} has ${precision}.`, { field: 'amount' });
}
