const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text) {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => {
    const codePoint = digit.codePointAt(0);
    return String(codePoint - (codePoint >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}

/** Returns the case-insensitive form in which e-mails, customer codes and SKUs are compared. */
export function toLookupKey(text) {
  return text.trim().normalize('NFC').toLowerCase();
}

/** Orders strings by code unit, which is the right order for dates, times and ids. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Orders documents oldest first. Documents made in the same millisecond are ordered by number. */
export function compareDocumentsByAge(left, right) {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.createdAt, right.createdAt) ||
    left.number.length - right.number.length ||
    compareStrings(left.number, right.number)
  );
}
