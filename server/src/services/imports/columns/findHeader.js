export const MAX_HEADER_SEARCH_ROWS = 50;

const countFilledCells = ({ cells }) => cells.filter((cell) => cell !== '').length;

/** Returns `{ index, score }` for the row with the most known headings, or else the first that is as wide as a table. */
export function findHeader(rows, scoreHeadings) {
  const candidates = rows.slice(0, MAX_HEADER_SEARCH_ROWS);
  const scores = candidates.map(({ cells }) => scoreHeadings(cells));
  const bestScore = Math.max(...scores);
  if (bestScore >= 2) return { index: scores.indexOf(bestScore), score: bestScore };
  const widths = candidates.map(countFilledCells);
  const index = Math.max(
    0,
    widths.findIndex((width) => width > Math.max(...widths) / 2),
  );
  return { index, score: scores[index] };
}
