import { getCurrencyDecimals } from '@roadtill/core';

// Abbreviations in daily use that Intl does not know.
const INFORMAL_SIGNS = {
  AED: ['Dh', 'Dhs'],
  BHD: ['BD'],
  INR: ['Rs'],
  JOD: ['JD'],
  KWD: ['KD'],
  OMR: ['RO'],
  QAR: ['QR'],
  SAR: ['SR'],
};

const signsByCurrency = new Map();

const normalizeSign = (sign) =>
  sign
    .normalize('NFKC')
    .replace(/[.\s\p{Cf}]/gu, '')
    .toUpperCase();

function listSigns(currency) {
  // An ISO 4217 code starts with its country's code.
  const region = currency.slice(0, 2);
  const locales = ['en', `en-${region}`, new Intl.Locale(`und-${region}`).maximize()];
  const symbols = locales.flatMap((locale) =>
    ['symbol', 'narrowSymbol'].map((currencyDisplay) => {
      const parts = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay }).formatToParts(1);
      return parts.find(({ type }) => type === 'currency').value;
    }),
  );
  return [currency, ...symbols, ...symbols.map((symbol) => region + symbol), ...(INFORMAL_SIGNS[currency] ?? [])];
}

/** Tells whether `sign` can stand for `currency`, as "$", "US$" and "usd" can for USD. */
export function isCurrencySign(sign, currency) {
  if (!signsByCurrency.has(currency)) signsByCurrency.set(currency, new Set(listSigns(currency).map(normalizeSign)));
  return signsByCurrency.get(currency).has(normalizeSign(sign));
}

export function isAnyCurrencySign(sign) {
  return /\p{Sc}/u.test(sign) || getCurrencyDecimals(normalizeSign(sign)) !== undefined;
}
