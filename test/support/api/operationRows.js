import { randomUUID } from 'node:crypto';
import { addDaysToDate } from '@roadtill/core';
import { ADMIN, MANAGERS, USERS } from './roles.js';

const position = { lat: 51.5, lng: -0.1, accuracyM: 10 };
const isSelfContained = true;

/**
 * `build(scenario, caller)` prepares what the operation needs and returns a valid payload. `options` may have the
 * `features` that it needs, and `isSelfContained` when it refers to no record, so that it works in any company.
 */
const defineRow = (type, roles, options, build) => ({ type, name: type, roles, features: [], ...options, build });

function buildNumberedFields(scenario) {
  const id = scenario.createId();
  return { id, tmpNumber: `TMP-${id}` };
}

function buildStockFields(scenario) {
  const { warehouseId, productId, text } = scenario;
  const lines = [{ productId, qty: 2, unsellable: false }];
  return { ...buildNumberedFields(scenario), warehouseId, lines, note: text };
}

function buildOrder(scenario, lineFields) {
  return { ...scenario.buildOrder(lineFields), ...buildNumberedFields(scenario), position, otpRequestId: null };
}

function buildOpeningFields(scenario) {
  const id = scenario.createId();
  return { id, customerId: scenario.customerId, number: id, date: scenario.today, amount: 12.5 };
}

const SET_UP_ROWS = [
  defineRow('company.update', ADMIN, { isSelfContained }, ({ text }) => ({
    name: text,
    address: text,
    phone: text,
    taxId: text,
    currency: 'USD',
    timeZone: 'UTC',
    taxRate: 0,
    allowNegativeStock: false,
    geofenceEnabled: false,
    geofenceRadiusM: 300,
    otpActions: ['largeReturn'],
    returnThreshold: 400,
    newCustomerCreditLimit: 400,
    invoicePrefix: 'INV-',
    firstInvoiceNumber: 1,
  })),
  defineRow('feature.set', ADMIN, { isSelfContained }, () => ({ feature: 'statements', roles: USERS })),
  defineRow('user.update', ADMIN, {}, async (scenario) => ({
    id: (await scenario.addRep()).user.id,
    displayName: scenario.text,
    role: 'manager',
    csr: true,
    journalIds: [scenario.journalId],
    warehouseIds: [scenario.depotId],
    active: true,
  })),
  defineRow('warehouse.save', ADMIN, {}, ({ warehouseId, text, rep }) => ({
    id: warehouseId,
    name: text,
    type: 'van',
    ownerUserId: rep.user.id,
  })),
  defineRow('journal.save', ADMIN, { isSelfContained }, (scenario) => ({
    id: scenario.createId(),
    name: scenario.text,
    kind: 'bank',
  })),
];

const CATALOGUE_ROWS = [
  defineRow('customer.save', USERS, { features: ['customerEdit'], isSelfContained }, (scenario) => {
    const { text } = scenario;
    const id = scenario.createId();
    return { id, code: id, name: text, phone: text, address: text, lat: 1, lng: 2, creditLimit: 50, termsDays: 7 };
  }),
  defineRow('pin.request', USERS, {}, ({ customerId }) => ({ customerId, position })),
  defineRow('product.save', MANAGERS, { isSelfContained }, (scenario) => {
    const id = scenario.createId();
    return { id, sku: id, name: scenario.text, uom: scenario.text, price: 1.25, taxable: true, active: true };
  }),
  defineRow('listedGroup.save', MANAGERS, {}, (scenario) => ({
    id: scenario.createId(),
    name: scenario.text,
    productIds: [scenario.productId],
    sortOrder: 1,
  })),
  defineRow('listedGroup.delete', MANAGERS, { isSelfContained }, async (scenario, caller) => ({
    id: await scenario.apply(caller, 'listedGroup.save', { name: scenario.text }),
  })),
  defineRow('promotion.save', MANAGERS, {}, (scenario) => {
    const { text, productId, today } = scenario;
    const terms = { productId, buyQty: 10, freeProductId: productId, freeQty: 1 };
    return { id: scenario.createId(), name: text, ...terms, startDate: today, endDate: today, active: true };
  }),
  defineRow('stock.receive', MANAGERS, {}, buildStockFields),
  defineRow('stock.transfer', MANAGERS, {}, (scenario) => ({
    ...buildStockFields(scenario),
    toWarehouseId: scenario.depotId,
  })),
  defineRow('stock.writeOff', MANAGERS, {}, (scenario) => ({
    ...buildStockFields(scenario),
    note: undefined,
    reason: scenario.text,
  })),
  defineRow('stock.count', MANAGERS, {}, (scenario) => ({
    ...buildStockFields(scenario),
    lines: [{ productId: scenario.productId, qty: 900 }],
  })),
];

const TRADE_ROWS = [
  defineRow('order.draft', USERS, { features: ['orders'] }, (scenario) => buildOrder(scenario)),
  defineRow('order.confirm', USERS, { features: ['orders'] }, (scenario) => buildOrder(scenario)),
  defineRow('order.confirm', USERS, { name: 'order.confirm with FOC', features: ['orders', 'foc'] }, (scenario) =>
    buildOrder(scenario, { foc: true, promotionId: null }),
  ),
  defineRow('order.invoice', USERS, { features: ['orders'] }, async (scenario, caller) => ({
    ...buildNumberedFields(scenario),
    orderId: await scenario.apply(caller, 'order.confirm', scenario.buildOrder({ foc: true })),
  })),
  defineRow('order.cancel', USERS, { features: ['orders'] }, async (scenario, caller) => ({
    orderId: await scenario.apply(caller, 'order.confirm', scenario.buildOrder()),
    reason: scenario.text,
    otpRequestId: null,
  })),
  defineRow(
    'order.cancel',
    MANAGERS,
    { name: 'order.cancel for another rep', features: ['orders'] },
    async (scenario) => ({
      orderId: await scenario.apply(scenario.otherRep, 'order.confirm', scenario.buildOrder()),
      reason: scenario.text,
    }),
  ),
  defineRow('return.record', USERS, { features: ['returns'] }, async (scenario, caller) => {
    const { invoiceId, lineId } = await scenario.sell(caller);
    const lines = [{ orderLineId: lineId, qty: 0.5, unsellable: true }];
    const { warehouseId, text: reason } = scenario;
    return { ...buildNumberedFields(scenario), invoiceId, warehouseId, reason, lines, position, otpRequestId: null };
  }),
  defineRow('payment.record', USERS, { features: ['payments'] }, async (scenario, caller) => {
    const allocations = [{ invoiceId: (await scenario.sell(caller)).invoiceId, amount: 2 }];
    const fields = { ...buildNumberedFields(scenario), reference: scenario.text, allocations, position };
    return scenario.company.buildPayment(2.5, fields);
  }),
  defineRow('payment.reverse', MANAGERS, { features: ['payments'] }, async (scenario) => ({
    ...buildNumberedFields(scenario),
    paymentId: await scenario.addPayment(scenario.rep),
    reason: scenario.text,
  })),
  defineRow('credit.apply', USERS, { features: ['payments'] }, async (scenario, caller) => {
    const { invoiceId } = await scenario.sell(caller);
    await scenario.addPayment(caller, { allocations: [] });
    return { customerId: scenario.customerId, allocations: [{ invoiceId, amount: 1 }] };
  }),
  defineRow('opening.invoice', MANAGERS, {}, (scenario) => ({
    ...buildOpeningFields(scenario),
    dueDate: scenario.today,
  })),
  defineRow('opening.credit', MANAGERS, {}, buildOpeningFields),
];

const FIELD_ROWS = [
  defineRow('route.publish', MANAGERS, { features: ['routes'] }, ({ rep, today, customerId }) => ({
    repId: rep.user.id,
    date: today,
    customerIds: [customerId],
    repeatDates: [addDaysToDate(today, 7)],
  })),
  defineRow('route.handOver', MANAGERS, { features: ['routes'] }, async (scenario, caller) => {
    const route = { repId: (await scenario.addRep()).user.id, date: scenario.today };
    await scenario.apply(caller, 'route.publish', { ...route, customerIds: [scenario.customerId] });
    return { ...route, toRepId: scenario.otherRep.user.id };
  }),
  // It precedes the check-in, which would end its visit.
  defineRow('visit.checkOut', USERS, { features: ['routes'] }, async (scenario, caller) => ({
    id: await scenario.addVisit(caller),
    outcome: 'noOrder',
    note: scenario.text,
  })),
  defineRow('visit.checkIn', USERS, { features: ['routes'] }, (scenario) => ({
    id: scenario.createId(),
    customerId: scenario.customerId,
    position,
  })),
  defineRow('visit.skip', USERS, { features: ['routes'] }, (scenario) => ({
    id: scenario.createId(),
    customerId: scenario.customerId,
    reason: scenario.text,
  })),
  defineRow('case.open', USERS, { features: ['cases'] }, async (scenario, caller) => {
    const { orderId, invoiceId } = await scenario.sell(caller);
    const { customerId, text } = scenario;
    return { ...buildNumberedFields(scenario), customerId, subject: text, notes: text, orderId, invoiceId };
  }),
  defineRow('case.update', USERS, { features: ['cases'] }, async (scenario, caller) => {
    const { text } = scenario;
    return { id: await scenario.addCase(caller), subject: text, notes: text, status: 'in_progress', note: text };
  }),
];

const SUPERVISION_ROWS = [
  defineRow('review.post', MANAGERS, {}, async (scenario) => ({
    id: await scenario.addFailedSale(),
    note: scenario.text,
  })),
  defineRow('review.dismiss', MANAGERS, {}, async (scenario) => ({
    id: await scenario.addFailedSale(),
    reason: scenario.text,
  })),
  defineRow('review.accept', MANAGERS, {}, async (scenario) => {
    const customerId = await scenario.apply(scenario.rep, 'customer.save', { code: randomUUID(), name: scenario.text });
    return { id: await scenario.findReviewItemId(customerId), note: scenario.text };
  }),
  defineRow('dayClose.submit', USERS, {}, (scenario) => ({
    ...buildNumberedFields(scenario),
    countedCash: 10,
    note: scenario.text,
    count: { warehouseId: scenario.warehouseId, lines: [{ productId: scenario.productId, qty: 3 }] },
    issuedNumbers: [{ tmpNumber: 'TMP-A-1', collection: 'orders', id: randomUUID(), isWithdrawn: true }],
  })),
  defineRow('dayClose.writeOff', MANAGERS, {}, async (scenario) => {
    const issuedNumbers = [{ tmpNumber: 'TMP-B-1', collection: 'payments', id: randomUUID() }];
    const id = await scenario.addDayClose(scenario.otherRep, { issuedNumbers });
    return { id, issuedNumber: 'TMP-B-1', reason: scenario.text };
  }),
  defineRow('dayClose.accept', MANAGERS, {}, async (scenario) => ({
    id: await scenario.addDayClose(scenario.otherRep),
    expectedCash: 0,
    note: scenario.text,
  })),
  defineRow('notification.read', USERS, { isSelfContained }, async (scenario) => {
    await scenario.addCase(scenario.otherRep);
    return { ids: (await scenario.company.listRecords('notifications', { limit: 3 })).map(({ id }) => id) };
  }),
];

/** Every operation, with who may perform it. All rows can be prepared first and then applied in this order. */
export const OPERATION_ROWS = [...SET_UP_ROWS, ...CATALOGUE_ROWS, ...TRADE_ROWS, ...FIELD_ROWS, ...SUPERVISION_ROWS];

/** Gives the company a record of every kind, by applying each row as the lowest role that may. */
export async function applyEveryOperation(scenario) {
  for (const { type, roles, build } of OPERATION_ROWS) {
    const caller = scenario[roles[0]];
    await scenario.applyAll(caller, [[type, await build(scenario, caller)]]);
  }
}
