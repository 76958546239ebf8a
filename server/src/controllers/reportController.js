import { prepareExport } from '../services/exports/prepareExport.js';
import { streamCsv } from '../services/exports/streamCsv.js';
import { readListPage } from '../services/lists/readListPage.js';
import { readReport } from '../services/reports/readReport.js';

export async function getListPage({ app, user, params, query }, response) {
  response.json(await readListPage(app.locals, user, params.name, query));
}

export async function getReport({ app, user, params, query }, response) {
  response.json(await readReport(app.locals, user, params.name, query));
}

export async function getExport({ app, user, params, query }, response) {
  await streamCsv(app.locals.database, await prepareExport(app.locals, user, params.name, query), response);
}
