import {
  assertCurrencyPrecision,
  assertOtpActionAllowed,
  describeOtpRequest,
  notifyManagers,
  OTP_ATTEMPT_COUNT,
  OTP_REQUESTS_BY_TARGET,
  otpRequestSchema,
  parseInput,
} from '@roadtill/core';
import { omitCodeHash, writeOtpRecords } from './writeOtpRecords.js';

// The Manager must see the order's real customer and total, whatever the requester claims.
function bindToOrder(records, approval) {
  const order = approval.action === 'orderCancel' && records.get('orders', approval.targetId);
  return order ? { ...approval, customerId: order.customerId, amount: order.total } : approval;
}

function findPendingRequest({ records, actor }, { action, targetId }) {
  return records
    .find(OTP_REQUESTS_BY_TARGET, targetId)
    .find((request) => request.state === 'pending' && request.requesterId === actor.id && request.action === action);
}

function saveRequest(context, approval, note) {
  const { actor, records, formatters } = context;
  const request = context.save('otpRequests', {
    ...approval,
    id: context.createId(),
    requesterId: actor.id,
    note,
    state: 'pending',
    decidedBy: null,
    expiresAt: null,
    attemptsLeft: OTP_ATTEMPT_COUNT,
    spentByOperationId: null,
    codeHash: null,
    createdAt: context.timestamp,
  });
  notifyManagers(context, {
    kind: 'otpRequested',
    title: `${actor.displayName} asks for a code`,
    body: `To ${describeOtpRequest(request, records, formatters)}`,
    targetCollection: 'otpRequests',
    targetId: request.id,
  });
  return request;
}

/** Asks the Managers for a code. Repeating a pending request returns it; changing its amount or customer replaces it. */
export async function requestOtp(dependencies, user, input) {
  const { note = '', ...claimedApproval } = parseInput(otpRequestSchema, input);
  const request = await writeOtpRecords(dependencies, user, (context) => {
    assertOtpActionAllowed(context, claimedApproval.action);
    const approval = bindToOrder(context.records, claimedApproval);
    if (approval.customerId) context.getRequired('customers', approval.customerId);
    if (approval.amount) assertCurrencyPrecision(approval.amount, context.company.currency);

    const pending = findPendingRequest(context, approval);
    if (pending?.customerId === approval.customerId && pending.amount === approval.amount) return pending;
    if (pending) context.save('otpRequests', { ...pending, state: 'expired' });
    return saveRequest(context, approval, note);
  });
  return omitCodeHash(request);
}
