const TOTAL_LABEL_PATTERN = /^(?:(?:grand|sub|report)[ -]?)?(?:totals?|sum)(?: for .+| \(.+\))?:?$/i;
const FIGURE_TYPES = ['money', 'limit', 'quantity', 'currency'];

// Some programs end every row but the headings with a delimiter.
function getUsualCellCount({ headings, rows }) {
  const hasTrailingDelimiter = ({ cells }) => cells.length === rows[0].cells.length && cells.at(-1) === '';
  return Math.max(headings.length, rows.length > 1 && rows.every(hasTrailingDelimiter) ? rows[0].cells.length : 0);
}

/** Returns a function that gives `{ status, message }` for a row that is not one well-formed record, else undefined. */
export function createLayoutCheck(table, fields, columnsByField) {
  const { headings } = table;
  const usualCellCount = getUsualCellCount(table);
  const textIndexes = fields
    .filter(({ type }) => !FIGURE_TYPES.includes(type))
    .flatMap(({ name }) => columnsByField[name].map(({ index }) => index));

  // A customer called "Total" has a code before its name, or other text after it.
  function isTotalsRow(cells) {
    const labelIndex = cells.findIndex((cell) => cell !== '');
    if (!TOTAL_LABEL_PATTERN.test(cells[labelIndex])) return false;
    const [keyIndex] = textIndexes;
    const hasOwnText = (index) => (index === keyIndex ? /./ : /\p{L}/u).test(cells[index] ?? '');
    return !textIndexes.some((index) => index !== labelIndex && hasOwnText(index));
  }

  return ({ cells }) => {
    if (isTotalsRow(cells)) return { status: 'skipped', message: 'This is a totals row.' };
    if (cells.every((cell, index) => cell === (headings[index] ?? ''))) {
      return { status: 'skipped', message: 'This row repeats the headings.' };
    }
    if (cells.length > usualCellCount || cells.slice(headings.length).some((cell) => cell !== '')) {
      const message = `This row has ${cells.length} cells for ${headings.length} columns. Put quotes around a value that holds the separator.`;
      return { status: 'refused', message };
    }
    return undefined;
  };
}
