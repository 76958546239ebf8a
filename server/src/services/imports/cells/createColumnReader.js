import { findNegatedField } from '../columns/matchColumns.js';
import { quoteCell } from './cellText.js';
import { createConventionReader } from './conventions.js';
import { DATE_ORDER_CONVENTION, readDate } from './dateCells.js';
import { DECIMAL_CONVENTION, readCoordinate, readCreditLimit, readMoney, readQuantity } from './numberCells.js';
import { readBoolean, readCurrency, readDocumentType, readProductReference, readTerms, readText } from './textCells.js';

// The length of the longest field. It also bounds the size of a batch.
const MAX_CELL_LENGTH = 500;
const SPREADSHEET_ERROR_PATTERN = /^#(?:N\/A|NAME\?|(?:DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC|ERROR)!)$/;

// `read(cell, context)` returns `{ value }`, or `{ error }` with the end of a sentence about the cell.
const CELL_TYPES = {
  text: { read: readText },
  productReference: { read: readProductReference },
  boolean: { read: readBoolean },
  terms: { read: readTerms },
  documentType: { read: readDocumentType },
  currency: { read: readCurrency },
  coordinate: { read: readCoordinate },
  quantity: { read: readQuantity, convention: DECIMAL_CONVENTION },
  money: { read: readMoney, convention: DECIMAL_CONVENTION },
  limit: { read: readCreditLimit, convention: DECIMAL_CONVENTION },
  date: { read: readDate, convention: DATE_ORDER_CONVENTION },
};

// Database exports write NULL for a missing value.
const isBlank = (cell) => cell === undefined || cell === '' || cell === 'NULL';

/** Returns a function that reads `column` of a row as `field`: `{ value }`, `{ error }`, or `{}` for a blank cell. */
export function createColumnReader(field, column, { rows, currency, questions }) {
  const { read, convention } = CELL_TYPES[field.type];
  const isNegated = findNegatedField(column.heading, currency) === field.name;

  function readInConvention(cell, conventionName) {
    if (cell.length > MAX_CELL_LENGTH) return { error: 'is too long' };
    if (SPREADSHEET_ERROR_PATTERN.test(cell)) return { error: 'is a formula error' };
    return read(cell, { currency, isNegated, convention: conventionName });
  }

  const listFilledCells = () => rows.map(({ cells }) => cells[column.index]).filter((cell) => !isBlank(cell));
  const readCell = convention
    ? createConventionReader(listFilledCells(), readInConvention, { convention, field, questions })
    : readInConvention;

  return ({ cells }) => {
    const cell = cells[column.index];
    if (isBlank(cell)) return {};
    const { value, error } = readCell(cell);
    return error ? { error: `${field.label} ${quoteCell(cell)} ${error}.` } : { value };
  };
}
