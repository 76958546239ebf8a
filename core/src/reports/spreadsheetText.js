// Leading apostrophes are part of the pattern, so that decoding removes only the one that encoding added.
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
// What a spreadsheet turns into a number, date or boolean. A string in a formula has at most 255 characters.
const CONVERTIBLE_PATTERNS = [
  /^(?=.*\d)[\d .,:/()%$€£¥-]{1,250}(?:[ap]m?)?$/i,
  /^[\d.,]{1,200}e[+-]?\d{1,3}$/i,
  new RegExp(`^(?=.*\\d)(?=.{0,30}$)[\\d ./-]*${MONTH}[\\d ,./-]*$`, 'i'),
  /^(?:true|false)$/i,
];
// From 12 digits on, Excel shows and saves a number in scientific notation.
const STABLE_INTEGER_PATTERN = /^(?:0|[1-9]\d{0,10})$/;

function isConvertible(text) {
  return CONVERTIBLE_PATTERNS.some((pattern) => pattern.test(text)) && !STABLE_INTEGER_PATTERN.test(text);
}

/** Returns the CSV cell that a spreadsheet reads as `text`, neither evaluating nor converting it. */
export function encodeSpreadsheetText(text) {
  if (FORMULA_PATTERN.test(text)) return `'${text}`;
  return isConvertible(text) ? `="${text}"` : text;
}

/** The inverse of `encodeSpreadsheetText`. Any other cell is returned unchanged. */
export function decodeSpreadsheetText(cell) {
  if (cell.startsWith("'") && FORMULA_PATTERN.test(cell)) return cell.slice(1);
  return cell.match(/^="([^"]*)"$/)?.[1] ?? cell;
}
