import assert from 'node:assert/strict';
import { computeOrderTotal, sumMillionths, toMillionths } from '../exactArithmetic.js';
import { sumBalanceEffects } from './balances.js';

const NUMBERED_COLLECTIONS = ['orders', 'invoices', 'creditNotes', 'payments', 'paymentReversals', 'stockDocuments'];

function assertAmount(actual, expectedMillionths, subject) {
  assert.equal(
    toMillionths(actual),
    expectedMillionths,
    `${subject} is ${actual}, expected ${expectedMillionths} millionths`,
  );
}

function checkCustomer(books, { id, balance, credit, uninvoicedTotal }) {
  const listOwn = (collection) => books[collection].filter(({ customerId }) => customerId === id);
  const openResiduals = sumMillionths(listOwn('invoices'), ({ residual }) => residual);
  const creditOnAccount = sumMillionths(
    [...listOwn('payments'), ...listOwn('creditNotes')],
    ({ unallocated }) => unallocated,
  );
  const confirmedOrders = listOwn('orders').filter(({ state }) => state === 'confirmed');
  assertAmount(balance, sumBalanceEffects(listOwn), `By its documents, the balance of customer ${id}`);
  assertAmount(balance, openResiduals - creditOnAccount, `By its residuals, the balance of customer ${id}`);
  assertAmount(credit, creditOnAccount, `The credit of customer ${id}`);
  assertAmount(
    uninvoicedTotal,
    sumMillionths(confirmedOrders, ({ total }) => total),
    `The uninvoicedTotal of customer ${id}`,
  );
}

function checkInvoices(books, decimals) {
  const sources = [...books.payments.filter(({ state }) => state !== 'reversed'), ...books.creditNotes];
  const allocations = sources.flatMap((source) => source.allocations);
  const ordersById = new Map(books.orders.map((order) => [order.id, order]));
  for (const { id, number, orderId, total, residual } of books.invoices) {
    const isOfInvoice = ({ invoiceId }) => invoiceId === id;
    const allocated = sumMillionths(allocations.filter(isOfInvoice), ({ amount }) => amount);
    assertAmount(residual, toMillionths(total) - allocated, `The residual of ${number}`);
    assert.ok(residual >= 0, `The residual of ${number} is negative`);
    if (!orderId) continue;
    const order = ordersById.get(orderId);
    assert.equal(order.invoiceId, id, `${order.number} has two invoices`);
    assertAmount(total, computeOrderTotal(order, decimals), `The total of ${number}`);
    checkReturns(order, books.creditNotes.filter(isOfInvoice), decimals);
  }
}

function checkReturns(order, creditNotes, decimals) {
  const returnLines = creditNotes.flatMap(({ lines }) => lines);
  const lines = order.lines.map((line) => {
    const returned = sumMillionths(
      returnLines.filter(({ orderLineId }) => orderLineId === line.id),
      ({ qty }) => qty,
    );
    assert.ok(returned <= toMillionths(line.qty), `More of ${order.number} was returned than sold`);
    return { ...line, qty: Number(returned) / 1e6 };
  });
  const credited = sumMillionths(creditNotes, ({ total }) => total);
  assert.equal(
    credited,
    computeOrderTotal({ ...order, lines }, decimals),
    `The credit for ${order.number} is not its returned value`,
  );
}

/** Returns the `{ warehouseId, lines, sign }` that the documents say happened, without reading the movements. */
function listDocumentEffects({ orders, creditNotes, stockDocuments }) {
  const soldOrders = orders.filter(({ state }) => ['confirmed', 'invoiced'].includes(state));
  const listOfKind = (...kinds) => stockDocuments.filter(({ kind }) => kinds.includes(kind));
  const arrivals = listOfKind('transfer').map(({ toWarehouseId, lines }) => ({ warehouseId: toWarehouseId, lines }));
  const replacedByCounts = listOfKind('count').map(({ warehouseId, lines }) => ({
    warehouseId,
    lines: lines.map(({ productId, expectedQty }) => ({ productId, qty: expectedQty })),
  }));
  return [
    ...[...creditNotes, ...listOfKind('receipt', 'count'), ...arrivals].map((effect) => ({ ...effect, sign: 1n })),
    ...[...soldOrders, ...listOfKind('transfer', 'writeOff'), ...replacedByCounts].map((effect) => ({
      ...effect,
      sign: -1n,
    })),
  ];
}

function sumStock(effects) {
  const quantities = {};
  for (const { warehouseId, lines, sign = 1n } of effects) {
    for (const { productId, qty, unsellable = false } of lines) {
      const key = `warehouse ${warehouseId} product ${productId} unsellable ${unsellable}`;
      quantities[key] = (quantities[key] ?? 0n) + sign * toMillionths(qty);
      if (quantities[key] === 0n) delete quantities[key];
    }
  }
  return quantities;
}

function checkStock(books) {
  const levels = books.stockLevels.map(({ warehouseId, productId, qty, unsellableQty }) => ({
    warehouseId,
    lines: [
      { productId, qty },
      { productId, qty: unsellableQty, unsellable: true },
    ],
  }));
  assert.deepEqual(sumStock(levels), sumStock(books.stockMovements));
  assert.deepEqual(sumStock(levels), sumStock(listDocumentEffects(books)));
}

function checkNumbers(documents) {
  const lastValueByPrefix = {};
  for (const number of documents
    .filter(({ isOpening }) => !isOpening)
    .map((document) => document.number)
    .sort()) {
    const [prefix, value] = number.split('-');
    assert.equal(Number(value), (lastValueByPrefix[prefix] ?? 0) + 1, `${number} is repeated or follows a gap`);
    lastValueByPrefix[prefix] = Number(value);
  }
  const tmpNumbers = documents.map(({ tmpNumber }) => tmpNumber).filter(Boolean);
  assert.equal(new Set(tmpNumbers).size, tmpNumbers.length, 'Two documents have the same TMP number');
}

/** Checks what is always true of a company's records. `books` holds an array for each collection. */
export function checkBooks(books, decimals) {
  for (const customer of books.customers) checkCustomer(books, customer);
  checkInvoices(books, decimals);
  checkStock(books);
  for (const collection of NUMBERED_COLLECTIONS) checkNumbers(books[collection]);
}
