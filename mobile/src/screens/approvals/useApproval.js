import { isOpenOtpRequest, listCoveringOtpRequests, OTP_REQUESTS_BY_TARGET } from '@roadtill/core';
import { useDialogs } from '../../hooks/index.js';
import { useClient } from '../../store/index.js';
import { ApprovalSheet } from './ApprovalSheet.js';

// A request that a pending operation carries is as good as spent, although its record does not say so yet.
function listReservedIds(queueItems) {
  return queueItems
    .filter(({ state }) => state === 'pending')
    .flatMap(({ operations }) => operations.map(({ payload }) => payload?.otpRequestId));
}

/**
 * `await requestApproval({ action, targetId, customerId, amount, note? }, description?)` resolves with the id of a
 * verified request, or null if the user gives up. It returns an unspent verified one at once, and resumes an open one.
 */
export function useApproval() {
  const client = useClient();
  const { showDialog } = useDialogs();

  async function requestApproval(approval, description) {
    const { session, queueItems } = client.store.getState();
    const targetRequests = client.getSyncedRecords().find(OTP_REQUESTS_BY_TARGET, approval.targetId);
    const requests = listCoveringOtpRequests(targetRequests, session.userId, approval);
    const reservedIds = listReservedIds(queueItems);
    const verifiedRequest = requests.find(({ id, state }) => state === 'used' && !reservedIds.includes(id));
    if (verifiedRequest) return verifiedRequest.id;

    const time = client.getServerTime();
    const unusableIds = requests.filter((request) => !isOpenOtpRequest(request, time)).map(({ id }) => id);
    return showDialog(ApprovalSheet, { approval, description, unusableIds });
  }

  return { requestApproval };
}
