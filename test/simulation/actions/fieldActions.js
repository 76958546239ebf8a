import { randomUUID } from 'node:crypto';

const pickRepId = (context) => context.pickRecord('users', ({ role }) => role === 'rep').id;

function publishRoute(context) {
  const customerIds = context.random.pickMany(context.view.list('customers'), 4).map(({ id }) => id);
  return context.commitOne('route.publish', { repId: pickRepId(context), date: context.today, customerIds });
}

function handOverRoute(context) {
  const { repId, date } = context.pickRecord('routes', (route) => route.date >= context.today);
  return context.commitOne('route.handOver', { repId, date, toRepId: pickRepId(context) });
}

function checkIn(context) {
  const customerId = context.pickRecord('customers').id;
  return context.commitOne('visit.checkIn', { id: randomUUID(), customerId, position: context.pickPosition() });
}

function checkOut(context) {
  const { id } = context.pickRecord(
    'visits',
    ({ state, repId }) => state === 'in_progress' && repId === context.user.id,
  );
  return context.commitOne('visit.checkOut', { id });
}

function skipStop(context) {
  return context.commitOne('visit.skip', {
    id: randomUUID(),
    customerId: context.pickRecord('customers').id,
    reason: 'Road closed',
  });
}

function openCase(context) {
  const { id: orderId, invoiceId, customerId } = context.pickRecord('orders');
  return context.commitOne('case.open', {
    id: randomUUID(),
    customerId,
    orderId,
    invoiceId,
    subject: 'Short delivery',
  });
}

function updateCase(context) {
  const status = context.pickOne(['open', 'in_progress', 'closed']);
  return context.commitOne('case.update', { id: context.pickRecord('cases').id, status, note: 'Called the shop' });
}

export const FIELD_ACTIONS = [
  { weight: 3, perform: checkIn },
  { weight: 3, perform: checkOut },
  { weight: 1, perform: skipStop },
  { weight: 1, perform: openCase },
  { weight: 2, perform: updateCase },
];

export const PLANNING_ACTIONS = [
  { weight: 5, perform: publishRoute },
  { weight: 3, perform: handOverRoute },
];
