import { readFile, stat } from 'node:fs/promises';
import { createFormatters, isManager, LIMITS, processImportRows, toLookupKey } from '@roadtill/core';
import { systemClock } from '../config/clock.js';
import { connectDatabase } from '../config/database.js';
import { createLogger } from '../config/logger.js';
import { loadDatabaseUrl } from '../config/settings.js';
import { migrateDatabase } from '../migrations/index.js';
import { applyBatch, previewBatch } from '../services/imports/importBatch.js';
import { readInSubprocess } from '../services/imports/readInSubprocess.js';
import { buildTemplateCsv } from '../services/imports/templates.js';
import { selectStoredRecords } from '../services/records/selectRecords.js';
import { parseOptions, USAGE } from './import/parseOptions.js';
import { clearProgress, describeOpenQuestions, printColumns, printProgress, printRows } from './import/report.js';

const BATCH_HANDLERS = { preview: previewBatch, apply: applyBatch };
const EXIT_CODES = { refusedRows: 1, stopped: 2 };

async function loadFile(filePath) {
  const stats = await stat(filePath).catch(() => undefined);
  if (!stats?.isFile()) throw new Error(`There is no file at ${filePath}.`);
  if (stats.size > LIMITS.importBytes)
    throw new Error(`A file to import can be at most ${LIMITS.importBytes / 1024 / 1024} MB.`);
  return readFile(filePath);
}

async function findUser(database, email) {
  const user = await database.models.User.findOne({ where: { email: toLookupKey(email) }, raw: true });
  if (!user?.active || !isManager(user)) throw new Error(`No active Admin or Manager has the e-mail ${email}.`);
  return user;
}

async function findWarehouseId(database, { companyId }, reference) {
  const warehouses = await selectStoredRecords(database, { companyId, collection: 'warehouses', orderBy: 'name' });
  const matches = warehouses.filter(({ id, name }) => [id, toLookupKey(name)].includes(toLookupKey(reference)));
  if (matches.length === 1) return matches[0].id;
  const problem = `${matches.length === 0 ? 'No' : 'More than one'} warehouse is called “${reference}”. Give --warehouse a name or an id:`;
  throw new Error([problem, ...warehouses.map(({ id, name }) => `  ${name} (${id})`)].join('\n'));
}

async function importFile(dependencies, { kind, filePath, email, warehouseName, choices, isDryRun }) {
  const { database } = dependencies;
  const user = await findUser(database, email);
  const warehouseId = kind === 'stock' ? await findWarehouseId(database, user, warehouseName) : undefined;
  const reading = JSON.parse(
    await readInSubprocess(dependencies, user, { kind, bytes: await loadFile(filePath), choices }),
  );
  if (!reading.rows) throw new Error(`Nothing was imported.\n${describeOpenQuestions(reading)}`);
  printColumns(kind, reading);

  const action = isDryRun ? 'preview' : 'apply';
  const settings = { warehouseId, countedAt: reading.readAt };
  const { rows, error } = await processImportRows(reading.rows, {
    kind,
    action,
    sendBatch: (batch) => BATCH_HANDLERS[action](dependencies, user, kind, { ...settings, rows: batch }),
    onProgress: (progress) => printProgress(action, progress),
  });
  clearProgress();
  if (error) throw new Error(`The import stopped: ${error.message}\nRun it again to finish. No row is imported twice.`);

  const [company] = await selectStoredRecords(database, { companyId: user.companyId, collection: 'companies' });
  printRows(rows, { kind, isDryRun, formatters: createFormatters(company) });
  if (rows.some(({ status }) => status === 'refused')) process.exitCode = EXIT_CODES.refusedRows;
}

async function runCommand() {
  const options = parseOptions();
  if (options.showsHelp || options.showsTemplate) {
    process.stdout.write(options.showsHelp ? `${USAGE}\n` : buildTemplateCsv(options.kind));
    return;
  }
  const database = await connectDatabase(loadDatabaseUrl());
  try {
    await migrateDatabase(database);
    await importFile({ database, clock: systemClock, logger: createLogger('error', process.stderr) }, options);
  } finally {
    await database.close();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(error.message);
  process.exitCode = EXIT_CODES.stopped;
}
