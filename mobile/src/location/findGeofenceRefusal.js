import { findGeofenceViolation } from '@roadtill/core';
import { FIX_FAILURE_MESSAGES } from './fixFailures.js';

/** Returns `{ code, title, message }` when `fix`, a result of getFreshFix, does not allow trade with `customer`. */
export function findGeofenceRefusal(company, customer, { position, failure }) {
  const violation = findGeofenceViolation(company, customer, position);
  if (!violation) return undefined;
  const { code, message } = violation;
  if (code === 'location_needed') return { code, title: message, message: FIX_FAILURE_MESSAGES[failure] };
  return { code, title: code === 'pin_missing' ? 'This customer has no pin' : 'Too far from this customer', message };
}
