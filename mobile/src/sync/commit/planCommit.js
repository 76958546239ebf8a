import {
  applyOperation,
  getOperationDefinition,
  LIMITS,
  parseOperation,
  RecordOverlay,
  RuleError,
} from '@roadtill/core';
import { getEntryId } from '../queue/entries.js';
import { listVisibleEntries } from '../queue/settlement.js';
import { replayEntry, restoreReferences } from '../view/replayEntry.js';
import { getOperationTimes } from './operationTimes.js';
import { planSteps } from './planSteps.js';
import { ReferenceRecorder } from './ReferenceRecorder.js';
import { TmpNumberIssuer } from './TmpNumberIssuer.js';

function buildOperation(replica, step) {
  const envelope = { id: replica.services.createId(), type: step.type, ...getOperationTimes(replica, step) };
  // The sequence is the position in a push, which is not known yet.
  const { payload, error } = parseOperation({ ...envelope, sequence: 0, payload: step.payload });
  if (error) throw error;
  return { ...envelope, payload };
}

function applyStep(replica, step, { records, issuer, commitId }) {
  const { userId, cache, fetchedRecords } = replica;
  const recorder = new ReferenceRecorder(records, { syncedRecords: cache.records, fetchedRecords });
  const operation = buildOperation(replica, step);
  const { tmpNumber, ownsNumber } = issuer.chooseNumber(operation, step.predecessor, recorder);
  if (tmpNumber) operation.payload.tmpNumber = tmpNumber;

  const outcome = applyOperation(operation, { records: recorder, actorId: userId, timestamp: operation.createdAt });
  const company = recorder.get('companies', recorder.get('users', userId).companyId);
  const summary = getOperationDefinition(operation.type).describe?.(operation.payload, recorder, company);
  recorder.commit();
  const { wasSent, isShared } = step.predecessor ?? {};
  const references = recorder.listReferences();
  return {
    entry: { operation, commitId, status: 'pending', wasSent, isShared, ownsNumber, summary, references },
    outcome: { ...outcome, operation },
  };
}

/**
 * Checks `requests` (`[{ type, payload }]`) against every rule, and changes nothing. Throws RuleError, or returns the
 * journal `event` that would commit them, their `outcomes`, and the `records` as they would then be.
 */
export function planCommit(replica, requests, options = {}) {
  if (!replica.cache.isUsable) throw new RuleError('not_ready', 'Wait for the download to finish, then try again.');
  if (requests.length > LIMITS.pushOperations) {
    throw new RuleError('limit_exceeded', 'At most 1,000 changes can be saved at once.');
  }
  const { queue, cache, view, services, userId, deviceCode } = replica;
  const { steps, removedIds, retriedIds } = planSteps(replica, requests, options);
  const records = new RecordOverlay(removedIds.length > 0 ? cache.records : view.overlay);
  const issuer = new TmpNumberIssuer(deviceCode, queue.lastRunningNumber);
  const commitId = services.createId();
  const resultsByStep = new Map();

  function applyStepsAt(positionId) {
    for (const step of steps) {
      if (step.positionId === positionId)
        resultsByStep.set(step, applyStep(replica, step, { records, issuer, commitId }));
    }
  }

  // Only a commit that removes entries has to replay the queue without them.
  if (removedIds.length > 0) {
    const visibleEntries = new Set(listVisibleEntries(queue, cache));
    for (const entry of queue.listEntries()) {
      if (removedIds.includes(getEntryId(entry))) applyStepsAt(getEntryId(entry));
      else if (visibleEntries.has(entry)) replayEntry(entry, records, userId);
    }
  }
  applyStepsAt(undefined);

  const additions = steps.map((step) => ({ entry: resultsByStep.get(step).entry, positionId: step.positionId }));
  return {
    event: { type: 'commit', additions, removedIds, retriedIds, lastRunningNumber: issuer.lastRunningNumber },
    outcomes: steps.map((step) => resultsByStep.get(step).outcome),
    records,
  };
}

/** Returns the records as they are before the queued operation `operationId`, against which its fix is checked. */
export function replayBefore({ queue, cache, userId }, operationId) {
  const records = new RecordOverlay(cache.records);
  const visibleEntries = new Set(listVisibleEntries(queue, cache));
  for (const entry of queue.listEntries()) {
    if (getEntryId(entry) === operationId) {
      restoreReferences(entry, records);
      break;
    }
    if (visibleEntries.has(entry)) replayEntry(entry, records, userId);
  }
  return records;
}
