import { normalizeDigits } from './text.js';

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const PHONE_QUERY_PATTERN = /^[\d\s()+./-]+$/;

/** Folds case, accents, apostrophes and digit scripts. */
export function normalizeSearchText(text) {
  const lowercaseText = text.replace(/['’]/g, '').toLowerCase();
  // Most names need nothing more, and on Android `normalize` is a call into Java.
  if (PRINTABLE_ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return normalizeDigits(lowercaseText)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, '')
    .replace(/[ßøłđæœıς]/g, (letter) => BASE_LETTERS[letter]);
}

const extractDigits = (text) => normalizeDigits(text).replace(/\D/g, '');

/**
 * Builds `search(records, query)`, which keeps the records whose `getTexts(record)` contain every word of `query`,
 * or whose `getPhone(record)` contains its digits. `records` is immutable, so its folded text is cached.
 */
export function createSearch(getTexts, getPhone = () => '') {
  const entriesByRecord = new WeakMap();
  const entriesByRecords = new WeakMap();

  function getEntry(record) {
    let entry = entriesByRecord.get(record);
    if (!entry) {
      entry = { text: normalizeSearchText(getTexts(record).join(' ')), phone: extractDigits(getPhone(record)) };
      entriesByRecord.set(record, entry);
    }
    return entry;
  }

  return (records, query) => {
    const foldedQuery = normalizeSearchText(query).trim();
    if (!foldedQuery) return records;
    const words = foldedQuery.split(/\s+/);
    const digits = PHONE_QUERY_PATTERN.test(foldedQuery) ? extractDigits(foldedQuery) : '';
    if (!entriesByRecords.has(records)) entriesByRecords.set(records, records.map(getEntry));
    const entries = entriesByRecords.get(records);
    return records.filter((_record, index) => {
      const { text, phone } = entries[index];
      return words.every((word) => text.includes(word)) || (digits !== '' && phone.includes(digits));
    });
  };
}

export const searchCustomers = createSearch(
  (customer) => [customer.name, customer.code],
  (customer) => customer.phone,
);

export const searchProducts = createSearch((product) => [product.name, product.sku]);
