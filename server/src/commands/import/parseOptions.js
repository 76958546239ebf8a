import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { isImportKind } from '@roadtill/core';

export const USAGE = `Usage: npm run import -- <customers|products|stock|invoices> FILE --as ADMIN_EMAIL [options]

  --dry-run                        List what would change, and write nothing
  --warehouse NAME                 The warehouse that was counted (stock only)
  --column FIELD=COLUMN            A field's column, by heading or letter; repeat it for an address
  --sheet NAME                     The sheet of a workbook
  --headings yes|no                Whether an unrecognised first row holds headings
  --decimal point|comma            What marks the decimals in 1,234
  --date-order dmy|mdy|ymd         How to read 03/04/2026
  --zero-limit no-credit|no-limit  What a credit limit of 0 means
  --missing-code refuse|name       What to do with a row that has no code or SKU (default: refuse)
  --blank-cells keep|clear         What a blank cell does to a saved value (default: keep)
  --template                       Print the template instead of importing`;

/** The option that answers each question. */
export const OPTIONS_BY_QUESTION = {
  sheet: 'sheet',
  headings: 'headings',
  decimal: 'decimal',
  dateOrder: 'date-order',
  zeroLimit: 'zero-limit',
  missingCode: 'missing-code',
  blankCells: 'blank-cells',
};

const OPTIONS = {
  as: { type: 'string' },
  warehouse: { type: 'string' },
  column: { type: 'string', multiple: true, default: [] },
  'dry-run': { type: 'boolean', default: false },
  template: { type: 'boolean' },
  help: { type: 'boolean' },
  ...Object.fromEntries(Object.values(OPTIONS_BY_QUESTION).map((name) => [name, { type: 'string' }])),
};

const createUsageError = (problem) => new Error(`${problem}\n\n${USAGE}`);

function parseMapping(assignments) {
  const mapping = new Map();
  for (const assignment of assignments) {
    const [, field, column] = assignment.match(/^(\w+)=(.*)$/) ?? [];
    if (!field) throw createUsageError(`--column takes FIELD=COLUMN, not “${assignment}”.`);
    mapping.set(field, column ? [...(mapping.get(field) ?? []), column] : []);
  }
  return Object.fromEntries(mapping);
}

export function parseOptions() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [kind, fileName] = positionals;
  if (values.help) return { showsHelp: true };
  if (!isImportKind(kind)) throw createUsageError('Say what to import.');
  if (values.template) return { kind, showsTemplate: true };
  if (positionals.length !== 2) throw createUsageError('Name one file.');
  if (!values.as) throw createUsageError('--as is missing.');
  if (kind === 'stock' && !values.warehouse) throw createUsageError('--warehouse is missing.');

  const answers = Object.entries(OPTIONS_BY_QUESTION).map(([id, name]) => [id, values[name]]);
  return {
    kind,
    // npm runs a script in the project's root, and sets INIT_CWD to the directory it was called from.
    filePath: resolve(process.env.INIT_CWD ?? '', fileName),
    email: values.as,
    warehouseName: values.warehouse,
    isDryRun: values['dry-run'],
    choices: {
      mapping: parseMapping(values.column),
      answers: Object.fromEntries(answers.filter(([, value]) => value)),
    },
  };
}
