import { randomUUID } from 'node:crypto';

function buildLine(context) {
  const { id: productId, price, taxable } = context.pickRecord('products', ({ active }) => active);
  const foc = context.random.nextBoolean(15);
  const promotionId = foc
    ? context.view.list('promotions').find((other) => other.freeProductId === productId)?.id
    : null;
  return { id: randomUUID(), productId, qty: context.pickQuantity(6), unitPrice: price, taxable, foc, promotionId };
}

export function buildOrder(context, { id = randomUUID(), customerId = context.pickRecord('customers').id } = {}) {
  return {
    id,
    customerId,
    warehouseId: context.pickOne(context.user.warehouseIds),
    taxRate: context.company.taxRate,
    lines: Array.from({ length: context.random.nextInteger(1, 4) }, () => buildLine(context)),
    position: context.getPositionAt(customerId),
  };
}

function buildEditedOrder(context, order) {
  const lines = order.lines.map((line) => ({ ...line, qty: context.pickQuantity(6) }));
  if (context.random.nextBoolean(50)) lines.splice(0, context.random.nextInteger(0, 1), buildLine(context));
  return { ...order, lines, position: context.getPositionAt(order.customerId) };
}

const buildSale = (order) => [
  { type: 'order.confirm', payload: order },
  { type: 'order.invoice', payload: { id: randomUUID(), orderId: order.id } },
];

function pickOrder(context, ...states) {
  const { id, role } = context.user;
  return context.pickRecord('orders', ({ state, repId }) => states.includes(state) && (repId === id || role !== 'rep'));
}

function sellForCash(context) {
  const order = buildOrder(context);
  const [confirm, invoice] = buildSale(order);
  const amount = context.pickAmount(60);
  const payload = {
    id: randomUUID(),
    customerId: order.customerId,
    journalId: context.pickOne(context.user.journalIds),
    amount,
    allocations: [{ invoiceId: invoice.payload.id, amount }],
    position: order.position,
  };
  return context.commit([{ type: 'payment.record', payload }, confirm, invoice]);
}

function editUnsentSale(context) {
  const { id } = context.pickOne(context.app.state.queueItems.filter(({ collection }) => collection === 'orders'));
  const withdrawal = context.pickOne([context.client.getWithdrawableInvoice(id)].filter(({ operation }) => operation));
  const isSwitchToDeliverLater = context.random.nextBoolean(30);
  const requests = isSwitchToDeliverLater ? [] : buildSale(buildEditedOrder(context, context.view.get('orders', id)));
  return context.commit(requests, { withdraw: [withdrawal.operation.id] });
}

function cancelOrder(context) {
  return context.commitOne('order.cancel', {
    orderId: pickOrder(context, 'draft', 'confirmed').id,
    reason: 'Shop closed',
  });
}

export const ORDER_ACTIONS = [
  { weight: 24, perform: (context) => context.commit(buildSale(buildOrder(context))) },
  { weight: 5, perform: sellForCash },
  { weight: 6, perform: (context) => context.commitOne('order.confirm', buildOrder(context)) },
  { weight: 3, perform: (context) => context.commitOne('order.draft', buildOrder(context)) },
  { weight: 2, perform: (context) => context.commit(buildSale(buildOrder(context, pickOrder(context, 'draft')))) },
  { weight: 5, perform: (context) => context.commit(buildSale(pickOrder(context, 'confirmed'))) },
  {
    weight: 4,
    perform: (context) =>
      context.commitOne('order.confirm', buildEditedOrder(context, pickOrder(context, 'confirmed'))),
  },
  { weight: 5, perform: editUnsentSale },
  { weight: 3, perform: cancelOrder },
];
