import { randomUUID } from 'node:crypto';
import { addDecimals, getAvailableCredit, RuleError } from '@roadtill/core';
import { requestOtp } from '@roadtill/server';
import { DEMO_SHOPS } from './shops.js';

const OVERDUE_SHOP = DEMO_SHOPS.find(({ name }) => name === 'Southside Sports Club');

function listRequests(records, users) {
  const availableCredit = getAvailableCredit(records.get('customers', OVERDUE_SHOP.id));
  const creditRequest = {
    action: 'creditLimit',
    targetId: randomUUID(),
    customerId: OVERDUE_SHOP.id,
    amount: addDecimals(Math.max(availableCredit, 0), 86.4),
    note: 'Tournament this weekend. The treasurer promises a cheque on Monday.',
  };
  const cancellationRequests = records
    .list('orders')
    .filter(({ state, repId }) => state === 'confirmed' && repId === users.rep2.id)
    .map(({ id }) => [
      users.rep2,
      { action: 'orderCancel', targetId: id, note: 'They found enough in the back room.' },
    ]);
  return [[users.rep3, creditRequest], ...cancellationRequests];
}

/** Leaves requests waiting for a Manager's code, unless some already are. */
export async function addCodeRequests({ dependencies, records, refusals }, users) {
  if (records.list('otpRequests').some(({ state }) => state === 'pending')) return;
  for (const [user, request] of listRequests(records, users)) {
    try {
      await requestOtp(dependencies, user, request);
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      refusals.push({ type: request.action, message: error.message });
    }
  }
}
