import {
  describeOtpRequest,
  getOtpState,
  notifyUser,
  OTP_VALIDITY_MINUTES,
  otpDecisionSchema,
  parseInput,
  RuleError,
} from '@roadtill/core';
import { logActivity } from '../activity/logActivity.js';
import { trySendMail } from '../mail/trySendMail.js';
import { generateOtpCode, hashOtpCode } from './otpCodes.js';
import { omitCodeHash, writeOtpRecords } from './writeOtpRecords.js';

const REFUSALS_BY_STATE = {
  issued: 'A code was already issued for this request.',
  used: 'The code for this request was already entered.',
  denied: 'This request was already denied.',
  expired: 'This request has expired or was replaced by a newer one.',
};

function assertState(context, request, allowedStates) {
  const state = getOtpState(request, context.occurredAt);
  if (!allowedStates.includes(state)) throw new RuleError('invalid_state', REFUSALS_BY_STATE[state]);
}

/** Saves the decided `request`, logs the decision as `type`, and notifies the requester. */
function saveDecision(context, request, { type, kind, title }) {
  const { id, requesterId, action, targetId, customerId, amount } = request;
  const body = `To ${describeOtpRequest(request, context.records, context.formatters)}`;
  notifyUser(context, requesterId, { kind, title, body, targetCollection: 'otpRequests', targetId: id });
  logActivity(context, context.actor, type, { id, requesterId, action, targetId, customerId, amount });
  return context.save('otpRequests', { ...request, decidedBy: context.actor.id });
}

function buildCodeMail({ actor, records, formatters }, request, code) {
  const paragraphs = [
    `Your code is ${code}`,
    `${actor.displayName} approved your request to ${describeOtpRequest(request, records, formatters)}.`,
    `The code works once, for ${OTP_VALIDITY_MINUTES} minutes.`,
  ];
  const { email } = records.get('users', request.requesterId);
  return { to: email, subject: 'Your Manager’s code', text: paragraphs.join('\n\n') };
}

/** Returns `{ request, code, isMailed }`. The code cannot be read again afterwards. */
export async function issueOtp(dependencies, manager, input) {
  const { id } = parseInput(otpDecisionSchema, input);
  const code = generateOtpCode();
  const codeHash = hashOtpCode(dependencies.config, id, code);
  const { request, mail } = await writeOtpRecords(dependencies, manager, (context) => {
    const pending = context.getRequired('otpRequests', id);
    assertState(context, pending, ['pending']);
    const expiresAt = new Date(Date.parse(context.occurredAt) + OTP_VALIDITY_MINUTES * 60_000).toISOString();
    const decision = { type: 'otp.issue', kind: 'otpIssued', title: `${manager.displayName} issued your code` };
    const issued = saveDecision(context, { ...pending, state: 'issued', codeHash, expiresAt }, decision);
    return { request: issued, mail: buildCodeMail(context, issued, code) };
  });
  return { request: omitCodeHash(request), code, isMailed: await trySendMail(dependencies, mail) };
}

/** Denies a pending request, or revokes an issued code that has not been entered. Repeating it changes nothing. */
export async function denyOtp(dependencies, manager, input) {
  const { id } = parseInput(otpDecisionSchema, input);
  const denied = await writeOtpRecords(dependencies, manager, (context) => {
    const request = context.getRequired('otpRequests', id);
    if (request.state === 'denied') return request;
    assertState(context, request, ['pending', 'issued']);
    const decision = { type: 'otp.deny', kind: 'otpDenied', title: `${manager.displayName} denied your request` };
    return saveDecision(context, { ...request, state: 'denied', codeHash: null }, decision);
  });
  return omitCodeHash(denied);
}
