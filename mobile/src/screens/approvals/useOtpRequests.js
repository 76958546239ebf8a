import { useMemo, useState } from 'react';
import { useClient, useRecords } from '../../store/index.js';

function selectLatestVersions(versions) {
  const requestsById = new Map();
  for (const request of versions) {
    const other = requestsById.get(request.id);
    if (!other || other.updatedAt < request.updatedAt) requestsById.set(request.id, request);
  }
  return [...requestsById.values()];
}

/**
 * Returns the synced code `requests` and `postOtp(path, body)`. The request in a reply or a refusal shows in `requests`
 * at once, before a pull brings it.
 */
export function useOtpRequests() {
  const client = useClient();
  const syncedRequests = useRecords('otpRequests');
  const [repliedRequests, setRepliedRequests] = useState([]);
  const requests = useMemo(
    () => selectLatestVersions([...syncedRequests, ...repliedRequests]),
    [syncedRequests, repliedRequests],
  );
  const addVersion = (request) => request && setRepliedRequests((current) => [...current, request]);

  async function postOtp(path, body) {
    try {
      const reply = await client.api.post(path, body);
      addVersion(reply.request);
      return reply;
    } catch (error) {
      addVersion(error.details?.request);
      throw error;
    } finally {
      client.syncNow();
    }
  }

  return { requests, postOtp };
}
