import { isManager } from '../company/permissions.js';
import { coversApproval } from './otpRequests.js';

/** Tells whether `user` needs a Manager's code for the OTP `action`. */
export function needsApproval(company, user, action) {
  return !isManager(user) && company.otpActions.includes(action);
}

function isRequestSpendable(request, requesterId, approval) {
  return request?.state === 'used' && !request.spentByOperationId && coversApproval(request, requesterId, approval);
}

/**
 * Enforces a protected action, and spends the verified OTP request that covers it.
 *
 * @param {object} approval `{ action, targetId, customerId, amount }`, which is also the body of POST /otp/request.
 * @param {object} options `otpRequestId` from the payload, and the `reason` that starts the refusal.
 * @returns {string | null} The approver's user id; null when the action is unprotected or only a device has seen it.
 */
export function requireApproval(context, approval, { otpRequestId, reason }) {
  const { actor, company } = context;
  if (isManager(actor)) return actor.id;
  if (!needsApproval(company, actor, approval.action)) return null;
  if (!otpRequestId) {
    context.refuseUnlessOverridden('approval_required', `${reason} needs a Manager’s code.`, approval);
    return null;
  }
  // A device may not have pulled the verified request yet.
  if (!context.isServer) return null;

  const request = context.records.get('otpRequests', otpRequestId);
  if (!isRequestSpendable(request, actor.id, approval)) {
    context.refuseUnlessOverridden(
      'approval_invalid',
      'The Manager’s code does not cover this. Ask for a new one.',
      approval,
    );
    return null;
  }
  context.save('otpRequests', { ...request, spentByOperationId: context.operation.id });
  return request.decidedBy;
}
