import { LIMITS } from '@roadtill/core';
import base64 from 'base64-js';
import { assertExpectedReply } from '../api/sendRequest.js';
import { isRefusal, isServerRestored } from '../errors.js';
import { getEntryId, getSignatureUrl, isSignatureEntry } from '../queue/entries.js';
import { findHeldEntries } from '../queue/heldEntries.js';
import { countJsonBytes } from '../storage/json.js';
import { getCheckpoint } from './checkpoint.js';

// Far below the server's limit: a request must finish on a weak signal, and proxies often stop at 1 MB.
const MAX_BATCH_BYTES = 900_000;

function* iterateCommits(entries) {
  let start = 0;
  for (let end = 1; end <= entries.length; end += 1) {
    if (entries[end]?.commitId === entries[start].commitId) continue;
    yield entries.slice(start, end);
    start = end;
  }
}

/** Returns the leading whole commits that fit one request. A signature travels alone. */
function selectBatch(entries) {
  const batch = [];
  let byteCount = 0;
  for (const commit of iterateCommits(entries)) {
    if (isSignatureEntry(commit[0])) return batch.length > 0 ? batch : commit;
    byteCount += countJsonBytes(commit.map(({ operation }) => operation));
    const isOverLimit = byteCount > MAX_BATCH_BYTES || batch.length + commit.length > LIMITS.pushOperations;
    if (isOverLimit && batch.length > 0) break;
    batch.push(...commit);
  }
  return batch;
}

async function setStatus(replica, entries, fields) {
  const ids = entries.filter(({ status }) => status !== fields.status).map(getEntryId);
  if (ids.length > 0) await replica.appendEvent({ type: 'update', ids, fields });
}

/** Marks the next batch as sent, durably, and returns it. */
function claimBatch(replica, maxLength) {
  return replica.transact(async () => {
    const entries = replica.queue.listEntries();
    const heldEntries = findHeldEntries(entries, replica.cache.records);
    // Narrowing a refused push can fail an entry after its dependents were marked as sent.
    await setStatus(replica, [...heldEntries.keys()], { status: 'pending' });
    const isSendable = (entry) => ['pending', 'sent'].includes(entry.status) && !heldEntries.has(entry);
    const batch = selectBatch(entries.filter(isSendable)).slice(0, maxLength);
    await setStatus(replica, batch, { status: 'sent', wasSent: true });
    return batch;
  });
}

async function uploadSignature({ api, signatures }, entry) {
  const path = '/media/signature';
  const { id, base64Png } = entry.operation.payload;
  const file = { name: `${id}.png`, mimeType: 'image/png', bytes: base64.toByteArray(base64Png) };
  const reply = await api.upload(path, file, { id });
  assertExpectedReply(reply?.signatureUrl, path);
  await signatures.save(getSignatureUrl(entry), base64Png);
  return { results: [{ id: getEntryId(entry), status: 'applied' }] };
}

async function pushOperations({ api, replica, deviceId }, batch) {
  const path = '/sync/push';
  const operations = batch.map(({ operation }, index) => ({ ...operation, sequence: index + 1 }));
  const reply = await api.post(path, { deviceId, checkpoint: getCheckpoint(replica), operations });
  assertExpectedReply(reply?.timestamp && operations.every(({ id }, index) => reply.results?.[index]?.id === id), path);
  return { timestamp: reply.timestamp, results: reply.results };
}

const isBatchAtFault = (error) => isRefusal(error) && error.status !== 401 && !isServerRestored(error);

/**
 * Sends everything that can be sent, in order. When it resolves, every operation that was ever sent has a known result.
 * A push that is refused as a whole is halved until the operation at fault stands alone.
 */
export async function pushQueue(context) {
  const { replica } = context;
  let maxLength = Infinity;
  for (let batch = await claimBatch(replica); batch.length > 0; batch = await claimBatch(replica, maxLength)) {
    let reply;
    try {
      reply = await (isSignatureEntry(batch[0]) ? uploadSignature(context, batch[0]) : pushOperations(context, batch));
    } catch (error) {
      if (!isBatchAtFault(error)) throw error;
      if (batch.length > 1) {
        maxLength = Math.ceil(batch.length / 2);
        continue;
      }
      maxLength = Infinity;
      const { code, message } = error;
      reply = { results: [{ id: getEntryId(batch[0]), status: 'failed', error: { code, message } }] };
    }
    await replica.transact(() => replica.appendEvent({ type: 'results', ...reply }));
  }
}
