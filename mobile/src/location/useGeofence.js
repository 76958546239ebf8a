import { findGeofenceViolation, hasPin, isGeofenced } from '@roadtill/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useToast } from '../hooks/index.js';
import { useCompany, useServices, useUser } from '../store/index.js';
import { findGeofenceRefusal } from './findGeofenceRefusal.js';
import { GeofenceNotice } from './GeofenceNotice.js';
import { getFreshFix } from './getFreshFix.js';

const NO_FIX = {};

/**
 * Applies the geofence to an order, payment or return for `customer`, which may still be undefined. When a failed
 * operation is being fixed, its `recordedPosition` stands if it is inside the geofence: the rep has driven on since.
 *
 * - `geofenceNotice` is the element that says why the user is blocked, or null.
 * - `isBlocked` is true until a fix inside the radius arrives, and again after a refusal at saving.
 * - `getVerifiedPosition()` takes a new fix. It resolves with `{ position }`, or with null when that fix is refused.
 *   A user whom the geofence does not bind is not located.
 */
export function useGeofence(customer, recordedPosition) {
  const services = useServices();
  const toast = useToast();
  const company = useCompany();
  const user = useUser();
  const isEnforced =
    Boolean(customer) &&
    isGeofenced(company, user) &&
    findGeofenceViolation(company, customer, recordedPosition) !== null;
  // Without a pin there is nothing to measure from.
  const pinnedCustomerId = isEnforced && hasPin(customer) ? customer.id : null;
  const [latestCheck, setLatestCheck] = useState(null);
  const requestCountRef = useRef(0);

  const checkPosition = useCallback(async () => {
    const requestNumber = ++requestCountRef.current;
    const fix = await getFreshFix(services);
    if (requestNumber === requestCountRef.current) setLatestCheck({ customerId: pinnedCustomerId, fix });
    return fix;
  }, [services, pinnedCustomerId]);

  const restartCheck = useCallback(() => {
    setLatestCheck(null);
    if (pinnedCustomerId) checkPosition();
  }, [pinnedCustomerId, checkPosition]);

  useEffect(restartCheck, [restartCheck]);

  async function getVerifiedPosition() {
    if (!isEnforced) return { position: recordedPosition ?? undefined };
    const newFix = pinnedCustomerId ? await checkPosition() : NO_FIX;
    const newRefusal = findGeofenceRefusal(company, customer, newFix);
    if (!newRefusal) return { position: newFix.position };
    // The notice may be scrolled out of view.
    toast.showError('Not saved yet: your location could not be confirmed.');
    return null;
  }

  const checkedFix = latestCheck?.customerId === pinnedCustomerId ? latestCheck.fix : undefined;
  const fix = pinnedCustomerId ? checkedFix : NO_FIX;
  const refusal = isEnforced && fix ? findGeofenceRefusal(company, customer, fix) : undefined;
  const isBlocked = isEnforced && (!fix || Boolean(refusal));
  return {
    geofenceNotice: isBlocked ? <GeofenceNotice customer={customer} refusal={refusal} onRetry={restartCheck} /> : null,
    isBlocked,
    getVerifiedPosition,
  };
}
