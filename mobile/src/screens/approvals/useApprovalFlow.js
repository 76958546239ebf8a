import { getOtpState, listCoveringOtpRequests } from '@roadtill/core';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../components/index.js';
import { useClient, useUser } from '../../store/index.js';
import { useOtpRequests } from './useOtpRequests.js';
import { useServerTime } from './useServerTime.js';

// The live connection normally brings the decision at once. Polling covers networks that block WebSockets.
const POLL_INTERVAL_MS = 5000;

/** The state of the code sheet. `step` is "new" until a request exists, and then that request's state. */
export function useApprovalFlow({ approval, unusableIds, onApproved }) {
  const client = useClient();
  const user = useUser();
  const { requests, postOtp } = useOtpRequests();
  const [ignoredIds, setIgnoredIds] = useState(unusableIds);
  const [note, setNote] = useState(approval.note ?? '');
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState(null);

  const candidates = listCoveringOtpRequests(requests, user.id, approval).filter(({ id }) => !ignoredIds.includes(id));
  const [request] = candidates;
  const time = useServerTime(request?.expiresAt);
  const step = request ? getOtpState(request, time) : 'new';
  // A message belongs to its step: when a reply was lost, a pull can still move the sheet on.
  const errorMessage = failure?.step === step ? failure.message : null;
  const setErrorMessage = (message) => setFailure({ step, message });

  useEffect(() => {
    if (step !== 'pending') return undefined;
    const timer = setInterval(() => client.syncNow(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [client, step]);

  async function sendRequest() {
    setErrorMessage(null);
    setCode('');
    try {
      // The customer or the order may still be in the queue.
      await client.syncNow();
      const reply = await postOtp('/otp/request', { ...approval, note });
      const replacedIds = [...ignoredIds, ...candidates.map(({ id }) => id)];
      setIgnoredIds(replacedIds.filter((id) => id !== reply.request.id));
      if (reply.request.amount < approval.amount)
        setErrorMessage('This order has changed. Close this and check it first.');
    } catch (error) {
      const isUnsynced = error.code === 'not_found';
      setErrorMessage(
        isUnsynced ? 'This customer has not reached the office yet. Check the Sync queue.' : getErrorMessage(error),
      );
    }
  }

  async function verifyCode() {
    setErrorMessage(null);
    try {
      await postOtp('/otp/verify', { id: request.id, code });
      onApproved(request.id);
    } catch (error) {
      // A refusal carries the request, whose new state the sheet explains. After a network failure the code is kept.
      if (error.details?.request) setCode('');
      else setErrorMessage(getErrorMessage(error));
      if (error.code === 'otp_wrong') setErrorMessage('That code is not right.');
    }
  }

  return { step, request, time, note, setNote, code, setCode, errorMessage, sendRequest, verifyCode };
}
