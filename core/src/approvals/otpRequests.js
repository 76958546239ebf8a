import { z } from 'zod';
import { createAmountSchema, createOptionalTextSchema, idSchema } from '../common/schemas.js';
import { compareStrings, normalizeDigits } from '../common/text.js';
import { assertFeature } from '../company/permissions.js';
import { OTP_ACTIONS } from '../company/settings.js';
import { defineIndex } from '../engine/indexes.js';

export const OTP_CODE_LENGTH = 6;
export const OTP_ATTEMPT_COUNT = 3;
export const OTP_VALIDITY_MINUTES = 10;

export const OTP_REQUESTS_BY_TARGET = defineIndex({ collection: 'otpRequests', fields: ['targetId'] });

export const otpRequestSchema = z
  .object({
    action: z.enum(OTP_ACTIONS, `Action must be one of ${OTP_ACTIONS.join(', ')}.`),
    targetId: idSchema,
    customerId: idSchema.nullable().default(null),
    amount: createAmountSchema('Amount', { allowZero: true }).nullable().default(null),
    note: createOptionalTextSchema('Note', { max: 500 }),
  })
  .refine(({ action, amount }) => action === 'orderCancel' || amount !== null, {
    path: ['amount'],
    error: 'This action needs the document’s total.',
  })
  .refine(({ action, customerId }) => action === 'orderCancel' || customerId !== null, {
    path: ['customerId'],
    error: 'This action needs the customer.',
  });

/** Returns the ASCII digits in typed or pasted `text`. */
export function extractOtpDigits(text) {
  return normalizeDigits(text).replace(/\D/g, '');
}

export const otpDecisionSchema = z.object({ id: idSchema });

export const otpVerificationSchema = z.object({
  id: idSchema,
  code: z.string(`The code has ${OTP_CODE_LENGTH} digits.`).overwrite(extractOtpDigits).length(OTP_CODE_LENGTH),
});

/** Refuses a request for an `action` whose feature is off for the actor's role. */
export function assertOtpActionAllowed(context, action) {
  assertFeature(context, action === 'largeReturn' ? 'returns' : 'orders');
}

/** Returns the state of `request` at the ISO `time`. An issued code expires without its record being written. */
export function getOtpState({ state, expiresAt }, time) {
  return state === 'issued' && expiresAt <= time ? 'expired' : state;
}

/** Tells whether `request` still waits for a Manager, or for its code to be entered, at the ISO `time`. */
export function isOpenOtpRequest(request, time) {
  return ['pending', 'issued'].includes(getOtpState(request, time));
}

/** Tells whether `request` was made by `requesterId` for this approval, and for at least its amount. */
export function coversApproval(request, requesterId, { action, targetId, customerId, amount }) {
  return (
    request.requesterId === requesterId &&
    request.action === action &&
    request.targetId === targetId &&
    (request.customerId === null || request.customerId === customerId) &&
    (request.amount === null || amount <= request.amount)
  );
}

/** Returns the unspent `requests` that cover `approval`: a verified one first, then the newest first. */
export function listCoveringOtpRequests(requests, requesterId, approval) {
  const getRank = ({ state }) => (state === 'used' ? 0 : 1);
  return requests
    .filter((request) => !request.spentByOperationId && coversApproval(request, requesterId, approval))
    .sort((left, right) => getRank(left) - getRank(right) || compareStrings(right.createdAt, left.createdAt));
}

/** Returns what `request` asks for, such as "cancel SO-000415 for Olive Tree Café, $86.10". */
export function describeOtpRequest({ action, targetId, customerId, amount }, records, { formatMoney }) {
  const customerName = (customerId && records.get('customers', customerId)?.name) || 'a new customer';
  const total = amount === null ? '' : `, ${formatMoney(amount)}`;
  if (action === 'creditLimit') return `sell over the credit limit to ${customerName}${total}`;
  if (action === 'largeReturn') return `take a large return from ${customerName}${total}`;
  const orderNumber = records.get('orders', targetId)?.number ?? 'an order';
  return `cancel ${orderNumber} for ${customerName}${total}`;
}
