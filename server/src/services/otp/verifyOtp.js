import { formatCount, getOtpState, otpVerificationSchema, parseInput, RuleError } from '@roadtill/core';
import { matchesOtpCode } from './otpCodes.js';
import { omitCodeHash, writeOtpRecords } from './writeOtpRecords.js';

function applyGuess(context, request, isCorrect) {
  if (getOtpState(request, context.occurredAt) === 'expired') return { ...request, state: 'expired', codeHash: null };
  if (isCorrect) return { ...request, state: 'used' };
  const attemptsLeft = request.attemptsLeft - 1;
  return attemptsLeft > 0
    ? { ...request, attemptsLeft }
    : { ...request, attemptsLeft, state: 'denied', codeHash: null };
}

function createRefusal(request) {
  const { state, attemptsLeft } = request;
  const deniedMessage =
    attemptsLeft === 0 ? 'Too many wrong codes, so the request is denied.' : 'This request was denied.';
  const [code, message] = {
    pending: ['otp_pending', 'A Manager has not issued this code yet.'],
    issued: ['otp_wrong', `That code is not right. ${formatCount(attemptsLeft, 'try', 'tries')} left.`],
    used: ['otp_used', 'This code has already been used. Make a new request.'],
    denied: ['otp_denied', `${deniedMessage} Make a new request.`],
    expired: ['otp_expired', 'This code has expired. Make a new request.'],
  }[state];
  return new RuleError(code, message, { request: omitCodeHash(request) });
}

/** Checks the requester's code. The right code succeeds again, for a lost reply, until an operation spends it. */
export async function verifyOtp(dependencies, user, input) {
  const { id, code } = parseInput(otpVerificationSchema, input);
  const { request, isCorrect } = await writeOtpRecords(dependencies, user, (context) => {
    const stored = context.getRequired('otpRequests', id);
    if (stored.requesterId !== user.id)
      throw new RuleError('forbidden', 'Only the person who asked can enter this code.');
    const isMatch = stored.codeHash !== null && matchesOtpCode(dependencies.config, stored, code);
    const updated =
      stored.state === 'issued' ? context.save('otpRequests', applyGuess(context, stored, isMatch)) : stored;
    return { request: updated, isCorrect: isMatch };
  });
  // Throwing inside the transaction would roll back the counted attempt.
  if (!isCorrect || request.state !== 'used' || request.spentByOperationId) throw createRefusal(request);
  return omitCodeHash(request);
}
