import { randomUUID } from 'node:crypto';
import { saveSignature, startSession } from '@roadtill/server';
import { drawSignature } from '../../../dev/demo/drawSignature.js';
import { PASSWORD as password, setPassword } from '../passwords.js';
import { ADMIN, MANAGERS, USERS } from './roles.js';

const image = drawSignature('Table');
const printOptions = { paper: 'a4', locale: 'en-GB' };

const LIST_NAMES = [
  'cases',
  'creditNotes',
  'customers',
  'dayCloses',
  'invoices',
  'orders',
  'payments',
  'products',
  'routes',
  'stockDocuments',
  'visits',
];
const REPORT_NAMES = ['agedReceivables', 'freeGoods', 'sales', 'takings'];
const LEDGER_NAMES = ['cashBook', 'creditNoteLines', 'invoiceLines', 'stockLevels', 'stockMovements'];
const IMPORT_KINDS = ['customers', 'products', 'stock', 'invoices'];

const isSelfContained = true;
const hasData = true;
const PUBLIC = { isPublic: true };
const COMPANY_WIDE = { isSelfContained, hasData };

/**
 * `build(scenario, caller)` prepares a valid request and returns its `{ params, query, body, file }`. Besides the
 * options of an operation's row, there are fixed path `params`, `isPublic` when it needs no token, `hasData` when the
 * reply shows the company's records, and the `refusalStatus` for other roles.
 */
function defineRow(route, roles, { params = {}, ...options }, build = () => ({})) {
  const name = route.replace(/:(\w+)/g, (placeholder, key) => params[key] ?? placeholder);
  async function buildWithParams(scenario, caller) {
    const request = await build(scenario, caller);
    return { ...request, params: { ...params, ...request.params } };
  }
  return { route, name, roles, features: [], refusalStatus: 403, ...options, build: buildWithParams };
}

async function buildRefreshRequest({ company, otherRep }) {
  const { refreshToken } = await startSession(company.server.dependencies, otherRep.user);
  return { body: { refreshToken } };
}

async function addSignature({ company, otherRep }) {
  const id = randomUUID();
  await saveSignature(company.server.dependencies, otherRep.user, { id, image });
  return id;
}

const buildUserRequest = async (scenario) => ({ params: { id: (await scenario.addRep()).user.id } });

const ACCOUNT_ROWS = [
  defineRow('GET /health', USERS, PUBLIC),
  defineRow('POST /auth/sign-in', USERS, PUBLIC, async (scenario) => {
    const { user } = scenario.otherRep;
    await setPassword(scenario.company, user);
    return { body: { email: user.email, password, deviceId: 'phone', deviceName: scenario.text } };
  }),
  defineRow('POST /auth/refresh', USERS, PUBLIC, buildRefreshRequest),
  defineRow('POST /auth/sign-out', USERS, PUBLIC, buildRefreshRequest),
  defineRow('POST /auth/forgot-password', USERS, PUBLIC, ({ otherRep }) => ({ body: { email: otherRep.user.email } })),
  defineRow('POST /auth/set-password', USERS, PUBLIC, async (scenario) => {
    const { id, email } = (await scenario.addRep()).user;
    await scenario.admin.post(`/users/${id}/invitation`);
    const [, code] = scenario.company.server.sentMails.find(({ to }) => to === email).text.match(/Code: (\S+)/);
    return { body: { email, code, password } };
  }),
  defineRow('POST /auth/change-password', USERS, {}, async (scenario, caller) => {
    await setPassword(scenario.company, caller.user);
    return { body: { currentPassword: password, password } };
  }),
  defineRow('GET /sessions', MANAGERS, COMPANY_WIDE, ({ rep }) => ({ query: { userId: rep.user.id } })),
  defineRow('POST /sessions/:id/sign-out', ADMIN, {}, async (scenario) => {
    const { body } = await scenario.admin.get('/sessions', { userId: (await scenario.addRep()).user.id });
    return { params: { id: body.sessions[0].id } };
  }),
  defineRow('POST /users', ADMIN, {}, ({ text, journalId, warehouseId }) => {
    const assignments = { journalIds: [journalId], warehouseIds: [warehouseId] };
    return {
      body: {
        displayName: text,
        email: `${randomUUID()}@example.com`,
        role: 'rep',
        csr: false,
        ...assignments,
        password: null,
      },
    };
  }),
  defineRow('GET /users/:id/account', ADMIN, {}, buildUserRequest),
  defineRow('POST /users/:id/invitation', ADMIN, {}, buildUserRequest),
  defineRow('POST /users/:id/password', ADMIN, {}, async (scenario) => ({
    ...(await buildUserRequest(scenario)),
    body: { password },
  })),
  defineRow('POST /media/signature', USERS, { isSelfContained }, () => ({ file: image, body: { id: randomUUID() } })),
  defineRow('GET /media/signatures/:id', USERS, {}, async (scenario) => ({
    params: { id: await addSignature(scenario) },
  })),
  defineRow('GET /activity', ADMIN, COMPANY_WIDE, () => ({
    query: { category: 'all', locale: 'en-GB', page: undefined },
  })),
];

const buildDecisionRequest = async (scenario) => ({ body: { id: await scenario.addCodeRequest(scenario.otherRep) } });

const CODE_ROWS = [
  ...Object.entries({ creditLimit: 'orders', largeReturn: 'returns' }).map(([action, feature]) =>
    defineRow('POST /otp/request', USERS, { features: [feature] }, ({ customerId, text }) => ({
      body: { action, targetId: randomUUID(), amount: 600, customerId, note: text },
    })),
  ),
  defineRow('POST /otp/issue', MANAGERS, { hasData }, buildDecisionRequest),
  defineRow('POST /otp/deny', MANAGERS, { hasData }, buildDecisionRequest),
  defineRow('POST /otp/verify', USERS, { hasData }, async (scenario, caller) => {
    const id = await scenario.addCodeRequest(caller);
    const { body } = await scenario.admin.post('/otp/issue', { id });
    return { body: { id, code: body.code } };
  }),
];

const DOCUMENT_FACTORIES = {
  async invoices(scenario) {
    await addSignature(scenario);
    return (await scenario.sell(scenario.otherRep)).invoiceId;
  },
  payments: (scenario) => scenario.addPayment(scenario.otherRep),
  async creditNotes(scenario) {
    const { company, otherRep } = scenario;
    return scenario.apply(otherRep, 'return.record', company.buildReturn(await scenario.sell(otherRep), 1));
  },
};
const PRIVATE_RECORD_FACTORIES = {
  visits: (scenario) => scenario.addVisit(scenario.otherRep),
  dayCloses: (scenario) => scenario.addDayClose(scenario.otherRep),
  otpRequests: (scenario) => scenario.addCodeRequest(scenario.otherRep),
};

function defineRecordRows(route, roles, factories, query) {
  return Object.entries(factories).map(([collection, createRecord]) =>
    defineRow(route, roles, { params: { collection }, hasData, refusalStatus: 404 }, async (scenario) => ({
      params: { id: await createRecord(scenario) },
      query,
    })),
  );
}

const buildPeriod = ({ today }) => ({ from: today, to: today });

const buildStatementRequest = (scenario) => ({
  query: { customerId: scenario.customerId, ...buildPeriod(scenario), ...printOptions },
});

const RECORD_ROWS = [
  defineRow('POST /sync/push', USERS, { isSelfContained }, () => ({
    body: { deviceId: 'phone', operations: [], checkpoint: null },
  })),
  defineRow('GET /sync/pull', USERS, COMPANY_WIDE, () => ({
    query: { since: '1970-01-01T00:00:00Z', page: undefined, checkpoint: undefined },
  })),
  defineRow('POST /sync/history', USERS, COMPANY_WIDE, ({ customerId }) => ({ body: { customerIds: [customerId] } })),
  ...defineRecordRows('GET /records/:collection/:id', USERS, DOCUMENT_FACTORIES),
  ...defineRecordRows('GET /records/:collection/:id', MANAGERS, PRIVATE_RECORD_FACTORIES),
  ...defineRecordRows('GET /documents/:collection/:id/pdf', USERS, DOCUMENT_FACTORIES, printOptions),
  defineRow('GET /statements', USERS, { features: ['statements'], hasData }, buildStatementRequest),
  defineRow('GET /statements/pdf', USERS, { features: ['statements'], hasData }, buildStatementRequest),
  defineRow('GET /day-closes/:id/pdf', USERS, { hasData }, async (scenario, caller) => ({
    params: { id: await scenario.addDayClose(caller) },
    query: printOptions,
  })),
  defineRow('GET /stock/movements', USERS, COMPANY_WIDE, (scenario) => ({
    query: { ...buildLedgerRequest(scenario).query, page: undefined },
  })),
  defineRow('GET /stock/suggested-load', USERS, COMPANY_WIDE, ({ warehouseId }) => ({ query: { warehouseId } })),
];

function buildListRequest(scenario) {
  const unsetFilters = { repId: undefined, customerId: undefined, page: undefined };
  return { query: { ...buildPeriod(scenario), search: '', state: 'all', limit: 50, ...unsetFilters } };
}

function buildLedgerRequest(scenario) {
  return { query: { ...buildPeriod(scenario), warehouseId: scenario.warehouseId, productId: scenario.productId } };
}

function buildReportRequest(scenario, name) {
  return { query: name === 'agedReceivables' ? { groupBy: 'customer' } : { groupBy: 'rep', ...buildPeriod(scenario) } };
}

const defineNamedRows = (route, roles, names, build) =>
  names.map((name) =>
    defineRow(route, roles, { params: { name }, ...COMPANY_WIDE }, (scenario) => build(scenario, name)),
  );

function buildImportBatch({ text, today, warehouseId }, kind) {
  const values = {
    customers: { code: 'C-1', name: text, phone: text, creditLimit: 10, termsDays: 7, lat: 1, lng: 2 },
    products: { sku: 'P-1', name: text, uom: 'case', price: 2.5, taxable: true, active: true },
    stock: { sku: text, qty: 900, warehouse: text },
    invoices: { customer: text, number: 'OLD-1', date: today, dueDate: today, amount: 12.5, type: 'invoice' },
  }[kind];
  return { body: { rows: [{ rowNumber: 2, values }], warehouseId, countedAt: null } };
}

function defineImportRows(kind) {
  const options = { params: { kind }, isSelfContained };
  const batchOptions = { ...options, isSelfContained: kind !== 'stock' };
  return [
    defineRow('GET /imports/:kind/template', MANAGERS, options),
    defineRow('POST /imports/:kind/preview', MANAGERS, batchOptions, (scenario) => buildImportBatch(scenario, kind)),
    defineRow('POST /imports/:kind/apply', MANAGERS, batchOptions, (scenario) => buildImportBatch(scenario, kind)),
  ];
}

/** Every endpoint, with who may call it. */
export const ENDPOINT_ROWS = [
  ...ACCOUNT_ROWS,
  ...CODE_ROWS,
  ...RECORD_ROWS,
  ...defineNamedRows('GET /lists/:name', USERS, LIST_NAMES, buildListRequest),
  ...defineNamedRows('GET /reports/:name', MANAGERS, REPORT_NAMES, buildReportRequest),
  ...defineNamedRows('GET /exports/:name', MANAGERS, LIST_NAMES, buildListRequest),
  ...defineNamedRows('GET /exports/:name', MANAGERS, REPORT_NAMES, buildReportRequest),
  ...defineNamedRows('GET /exports/:name', MANAGERS, LEDGER_NAMES, buildLedgerRequest),
  ...IMPORT_KINDS.flatMap(defineImportRows),
  // Each read starts a process, so one kind stands for all.
  defineRow('POST /imports/:kind/read', MANAGERS, { params: { kind: 'customers' }, isSelfContained }, () => ({
    file: Buffer.from('Code,Name\nC-1,Corner Pantry\n'),
    body: { choices: '{}' },
  })),
];

/** Gives the rep a row in every list, report and export. */
export async function addListedRecords(scenario) {
  const { company, rep } = scenario;
  const order = scenario.buildOrder({ foc: true });
  const sale = { invoiceId: randomUUID(), lineId: order.lines[0].id };
  await scenario.applyAll(rep, [
    ['order.confirm', order],
    ['order.invoice', { id: sale.invoiceId, orderId: order.id }],
    ['return.record', company.buildReturn(sale, 1)],
  ]);
  await Promise.all([
    scenario.addPayment(rep),
    scenario.addCase(rep),
    scenario.addVisit(rep),
    scenario.addDayClose(rep),
  ]);
}
