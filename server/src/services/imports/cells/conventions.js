import { quoteCell } from './cellText.js';

// A convention, `{ id, labels, formatValue }`, lists the ways in which a column can be written.

function askForConvention({ cell, readings }, { convention, field, questions }) {
  questions.ask({
    id: `${convention.id}.${field.name}`,
    field: field.name,
    title: `What does ${quoteCell(cell)} mean under ${field.label}?`,
    message: 'The answer applies to the whole column.',
    options: readings
      .filter(({ error }) => !error)
      .map(({ name, value }) => ({
        value: name,
        label: convention.formatValue(value),
        description: convention.labels[name],
      })),
  });
}

/**
 * Returns `readCell(cell)` for a column that can be written in several ways. The way is the user's answer, or else
 * the one that fits every readable cell. If that leaves a cell with two meanings, a question is added.
 *
 * @param {Function} read `read(cell, conventionName)` returns `{ value }` or `{ error }`.
 */
export function createConventionReader(cells, read, context) {
  const { convention, field, questions } = context;
  const allNames = Object.keys(convention.labels);
  const readEveryWay = (cell) => allNames.map((name) => ({ name, ...read(cell, name) }));
  const readingsByCell = new Map([...new Set(cells)].map((cell) => [cell, readEveryWay(cell)]));

  const readableCells = [...readingsByCell].filter(([, readings]) => readings.some(({ error }) => !error));
  const fittingNames = allNames.filter((_name, index) => readableCells.every(([, readings]) => !readings[index].error));
  // A column that mixes conventions proves none.
  const possibleNames = fittingNames.length > 0 ? fittingNames : allNames;
  const listPossible = (readings) => readings.filter(({ name, error }) => !error && possibleNames.includes(name));
  const isAmbiguous = (readings) => new Set(listPossible(readings).map(({ value }) => value)).size > 1;

  const answer = questions.getAnswer(`${convention.id}.${field.name}`, allNames);
  const [cell, readings] = readableCells.find((entry) => isAmbiguous(entry[1])) ?? [];
  if (readings) askForConvention({ cell, readings }, context);

  return (cellToRead) => {
    const cellReadings = readingsByCell.get(cellToRead);
    const [possibleReading] = listPossible(cellReadings);
    if (!answer) return possibleReading ?? cellReadings[0];
    const reading = cellReadings.find(({ name }) => name === answer);
    return reading.error && possibleReading
      ? { error: `does not fit the answer “${convention.labels[answer]}”` }
      : reading;
  };
}
