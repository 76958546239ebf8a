import { formatCount } from '@roadtill/core';

// Each function asks about `entries`, `[{ rowNumber, values, errors }]`, and applies the answer to their `values`.

const CLEARED_CUSTOMER_VALUES = { phone: '', address: '', creditLimit: null, termsDays: 0, lat: null, lng: null };

const isBlank = ({ values, errors }, name) => values[name] === undefined && !errors[name];

function describeRows(entries) {
  const [{ rowNumber }] = entries;
  return entries.length === 1
    ? `Row ${rowNumber} has`
    : `Row ${rowNumber} and ${formatCount(entries.length - 1, 'other')} have`;
}

function resolveMissingKeys(entries, { questions }, { name, noun }) {
  const keylessEntries = entries.filter((entry) => isBlank(entry, name) && entry.values.name);
  if (keylessEntries.length === 0) return;
  const answer = questions.ask({
    id: 'missingCode',
    field: name,
    title: `What about rows with no ${noun}?`,
    message: `${describeRows(keylessEntries)} a name but no ${noun}.`,
    options: [
      { value: 'refuse', label: 'Refuse them' },
      { value: 'name', label: `Use the name as the ${noun}` },
    ],
    defaultValue: 'refuse',
  });
  if (answer !== 'name') return;
  for (const { values } of keylessEntries) values[name] = values.name;
}

function resolveZeroLimits(entries, { questions }) {
  const zeroEntries = entries.filter(({ values }) => values.creditLimit === 0);
  if (zeroEntries.length === 0) return;
  const answer = questions.ask({
    id: 'zeroLimit',
    field: 'creditLimit',
    title: 'What does a credit limit of 0 mean?',
    message: `${describeRows(zeroEntries)} 0, which some programs write for “no limit”.`,
    options: [
      { value: 'no-credit', label: 'No credit', description: 'They pay as they buy' },
      { value: 'no-limit', label: 'No limit', description: 'They can owe any amount' },
    ],
  });
  if (answer !== 'no-limit') return;
  for (const { values } of zeroEntries) values.creditLimit = null;
}

function resolveBlankCells(entries, { questions, columnsByField }) {
  const names = Object.keys(CLEARED_CUSTOMER_VALUES).filter((name) => columnsByField[name].length > 0);
  if (!entries.some((entry) => entry.values.isAddressPartial || names.some((name) => isBlank(entry, name)))) return;
  const answer = questions.ask({
    id: 'blankCells',
    title: 'What does a blank cell do to an existing customer?',
    options: [
      { value: 'keep', label: 'Keeps what is saved' },
      { value: 'clear', label: 'Clears what is saved', description: 'A blank credit limit then means no limit' },
    ],
    defaultValue: 'keep',
  });
  if (answer !== 'clear') return;
  for (const { values } of entries) {
    delete values.isAddressPartial;
    for (const name of names) values[name] ??= CLEARED_CUSTOMER_VALUES[name];
  }
}

export function resolveRowQuestions(entries, context) {
  if (context.kind === 'products') resolveMissingKeys(entries, context, { name: 'sku', noun: 'SKU' });
  if (context.kind !== 'customers') return;
  resolveZeroLimits(entries, context);
  resolveMissingKeys(entries, context, { name: 'code', noun: 'code' });
  resolveBlankCells(entries, context);
}
