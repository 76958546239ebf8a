import { randomUUID } from 'node:crypto';

function recordPayment(context) {
  const customerId = context.pickRecord('customers').id;
  const journalId = context.pickOne(context.user.journalIds);
  const position = context.getPositionAt(customerId);
  return context.commitOne('payment.record', {
    id: randomUUID(),
    customerId,
    journalId,
    amount: context.pickAmount(250),
    position,
  });
}

function payInvoice(context) {
  const { id: invoiceId, customerId, residual } = context.pickRecord('invoices', (invoice) => invoice.residual > 0);
  return context.commitOne('payment.record', {
    id: randomUUID(),
    customerId,
    journalId: context.pickOne(context.user.journalIds),
    amount: residual,
    allocations: [{ invoiceId, amount: residual }],
    position: context.getPositionAt(customerId),
  });
}

function recordReturn(context) {
  const { invoiceId, customerId, lines } = context.pickRecord('orders', ({ state }) => state === 'invoiced');
  const returnLines = context.random.pickMany(lines, 2).map(({ id, qty }) => ({
    orderLineId: id,
    qty: Math.min(qty, context.pickQuantity(4)),
    unsellable: context.random.nextBoolean(30),
  }));
  return context.commitOne('return.record', {
    id: randomUUID(),
    invoiceId,
    warehouseId: context.pickOne(context.user.warehouseIds),
    reason: 'Not sold',
    lines: returnLines,
    position: context.getPositionAt(customerId),
  });
}

function applyCredit(context) {
  return context.commitOne('credit.apply', {
    customerId: context.pickRecord('customers', ({ credit }) => credit > 0).id,
  });
}

function addCustomer(context) {
  // Two devices that are out of touch choose the same next code.
  const code = `C-${context.view.list('customers').length + context.random.nextInteger(1, 2)}`;
  return context.commitOne('customer.save', {
    id: randomUUID(),
    code,
    name: `Shop ${code}`,
    ...context.pickPosition(),
  });
}

function editCustomer(context) {
  const phone = String(context.random.nextInteger(100_000, 999_999));
  return context.commitOne('customer.save', { id: context.pickRecord('customers').id, phone });
}

function requestPin(context) {
  return context.commitOne('pin.request', {
    customerId: context.pickRecord('customers').id,
    position: context.pickPosition(),
  });
}

export const CUSTOMER_ACTIONS = [
  { weight: 9, perform: recordPayment },
  { weight: 10, perform: payInvoice },
  { weight: 8, perform: recordReturn },
  { weight: 3, perform: applyCredit },
  { weight: 2, perform: addCustomer },
  { weight: 2, perform: editCustomer },
  { weight: 1, perform: requestPin },
];
