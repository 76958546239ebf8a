import { randomUUID } from 'node:crypto';
import { drawSignature } from '@roadtill/dev/demo/drawSignature.js';
import { buildOrder } from './orderActions.js';

export const SIGNATURE_IMAGE = drawSignature('Simulated');

const CORRECTIONS_BY_TYPE = {
  'order.confirm': buildOrder,
  'order.draft': buildOrder,
  'customer.save': () => ({ code: randomUUID() }),
  'payment.record': (context) => ({ journalId: context.pickOne(context.user.journalIds), allocations: null }),
  'return.record': (context) => ({ warehouseId: context.pickOne(context.user.warehouseIds) }),
};

function pickFailedItem(context, isCandidate = () => true) {
  return context.pickOne(context.app.state.queueItems.filter((item) => item.state === 'failed' && isCandidate(item)));
}

function fixItem(context) {
  const { id, type, payload } = pickFailedItem(
    context,
    ({ operation }) => CORRECTIONS_BY_TYPE[operation.type],
  ).operation;
  return context.commitOne(type, { ...payload, ...CORRECTIONS_BY_TYPE[type](context, payload) }, { replace: [id] });
}

function readNotifications(context) {
  return context.commitOne('notification.read', {
    ids: [context.pickRecord('notifications', ({ readAt }) => !readAt).id],
  });
}

export const QUEUE_ACTIONS = [
  { weight: 4, perform: fixItem },
  { weight: 3, perform: (context) => context.client.retry(pickFailedItem(context)) },
  {
    weight: 6,
    perform: (context) =>
      context.simulatedUser.discard(context.app, pickFailedItem(context, context.client.canDiscard)),
  },
  { weight: 1, perform: readNotifications },
  { weight: 1, perform: ({ client }) => client.saveSignature(SIGNATURE_IMAGE.toString('base64')) },
];
