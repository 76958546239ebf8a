import { isValidElement } from 'react';

const SAMPLE_ROW_COUNT = 30;
const MIN_ELEMENT_WIDTH = 92;
const MIN_TEXT_WIDTH = 64;
const DOCUMENT_NUMBER_PATTERN = /^[A-Z]+-\d+$/;

function getRequiredWidth({ title, align, render }, rows, characterWidth) {
  function measureContent(content) {
    if (isValidElement(content)) return MIN_ELEMENT_WIDTH;
    const text = String(content ?? '');
    return align === 'right' || DOCUMENT_NUMBER_PATTERN.test(text) ? text.length * characterWidth : 0;
  }
  return Math.max(...[...title.split(' '), ...rows.map((row) => render(row))].map(measureContent));
}

const sumBy = (columns, getValue) => columns.reduce((sum, column) => sum + getValue(column), 0);

/**
 * Returns `columns` with a fixed width for each one whose share of `availableWidth` would break a figure, a document
 * number or a pill in the first rows of `data`. Returns undefined if that leaves the text columns too narrow.
 */
export function fitColumns(columns, data, { availableWidth, characterWidth }) {
  const rows = data.slice(0, SAMPLE_ROW_COUNT);
  const requiredWidths = columns.map((column) => getRequiredWidth(column, rows, characterWidth));
  const fittedColumns = [...columns];
  for (;;) {
    const flexColumns = fittedColumns.filter(({ width }) => !width);
    const flexWidth = availableWidth - sumBy(fittedColumns, ({ width = 0 }) => width);
    const unitWidth = flexWidth / sumBy(flexColumns, ({ flex = 1 }) => flex);
    if (flexWidth < flexColumns.length * MIN_TEXT_WIDTH) return undefined;
    const index = fittedColumns.findIndex(
      ({ flex = 1, width = flex * unitWidth }, columnIndex) => width < requiredWidths[columnIndex],
    );
    if (index === -1) return fittedColumns;
    fittedColumns[index] = { ...columns[index], width: requiredWidths[index] };
  }
}
