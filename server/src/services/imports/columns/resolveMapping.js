import { IMPORT_KINDS, RuleError, toLookupKey } from '@roadtill/core';
import { quoteCell } from '../cells/cellText.js';
import { matchColumns } from './matchColumns.js';

function findChosenColumn(columns, reference) {
  const key = toLookupKey(reference);
  const columnWithId = columns.find(({ id }) => id === reference);
  const matches = columnWithId ? [columnWithId] : columns.filter(({ heading }) => toLookupKey(heading) === key);
  if (matches.length === 1) return matches[0];
  const problem = matches.length === 0 ? 'no column' : 'more than one column';
  throw new RuleError('invalid', `The file has ${problem} ${quoteCell(reference)}. Name it by its letter, such as B.`);
}

function assertValidChoices(fields, choices) {
  for (const [name, references] of Object.entries(choices)) {
    const field = fields.find((candidate) => candidate.name === name);
    if (!field) {
      const names = fields.map((candidate) => candidate.name).join(', ');
      throw new RuleError('invalid', `${quoteCell(name)} is not a field. Use one of ${names}.`);
    }
    if (references.length > 1 && !field.isMultiple) throw new RuleError('invalid', `${field.label} takes one column.`);
  }
}

/**
 * Returns `{ columnsByField, mappingErrors }`. `choices` holds column letters or headings by field name and overrides
 * the matching; an empty list leaves the field out.
 */
export function resolveMapping(columns, choices, context) {
  const { fields } = IMPORT_KINDS[context.kind];
  assertValidChoices(fields, choices);
  const columnsByField = {};
  const mappingErrors = {};
  for (const field of fields) {
    const chosenColumns = choices[field.name]?.map((reference) => findChosenColumn(columns, reference));
    const matches = chosenColumns ?? matchColumns(field, columns, context);
    const isAmbiguous = matches.length > 1 && !field.isMultiple;
    columnsByField[field.name] = isAmbiguous ? [] : matches;
    if (isAmbiguous) {
      const candidates = matches.map(({ id, heading }) => `${quoteCell(heading)} (column ${id})`).join(' or ');
      mappingErrors[field.name] = `${field.label} could be ${candidates}. Choose one.`;
    } else if (field.isRequired && matches.length === 0) {
      mappingErrors[field.name] = `Choose the column for “${field.label}”.`;
    }
  }
  return { columnsByField, mappingErrors };
}
