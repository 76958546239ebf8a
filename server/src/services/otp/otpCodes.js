import { randomInt, timingSafeEqual } from 'node:crypto';
import { OTP_CODE_LENGTH } from '@roadtill/core';
import { computeKeyedHash } from '../sessions/secretKeys.js';

export function generateOtpCode() {
  return String(randomInt(10 ** OTP_CODE_LENGTH)).padStart(OTP_CODE_LENGTH, '0');
}

export function hashOtpCode(config, requestId, code) {
  return computeKeyedHash(config, 'otp code', `${requestId} ${code}`);
}

export function matchesOtpCode(config, request, code) {
  return timingSafeEqual(Buffer.from(hashOtpCode(config, request.id, code)), Buffer.from(request.codeHash));
}
