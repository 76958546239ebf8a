const MAX_SHOWN_LENGTH = 60;
// Spreadsheets display 15 significant digits. A subtraction can leave noise further up, but not in the eighth decimal.
const DISPLAYED_DIGITS = 15;
const NOISE_FREE_DECIMALS = 8;

/** Returns the number that a spreadsheet displays: 0.3 for 0.30000000000000004. */
export function removeFloatNoise(value) {
  return Number(Number(value.toPrecision(DISPLAYED_DIGITS)).toFixed(NOISE_FREE_DECIMALS));
}

/** Returns `cell` as one short line without control characters, fit for a message or a terminal. */
export function truncateCell(cell) {
  const text = typeof cell === 'number' ? String(removeFloatNoise(cell)) : cell;
  const line = text
    .slice(0, MAX_SHOWN_LENGTH)
    .toWellFormed()
    .replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');
  return text.length > MAX_SHOWN_LENGTH ? `${line}…` : line;
}

export function quoteCell(cell) {
  return `“${truncateCell(cell)}”`;
}
