import { RuleError } from '../common/RuleError.js';
import { trackFailedOperation } from '../dayClose/trackOperation.js';
import { clearFailure, isSuperseded, reportFailure, reportFlags } from '../review/reporting.js';
import { applyOperation } from './applyOperation.js';
import { COLLECTIONS } from './collections.js';
import { DependencyTracker } from './DependencyTracker.js';
import { OperationContext } from './OperationContext.js';
import { logOperation } from './operationLog.js';
import { RecordOverlay } from './RecordOverlay.js';
import { RecordsNotLoadedError } from './RecordsNotLoadedError.js';
import { getOperationDefinition, getOperationDocument } from './registry.js';

const createFailedResult = (operation, error) => ({ id: operation.id, status: 'failed', error: error.toJSON() });

function getRepeatedResult(logEntry, operation, actorId) {
  const payloadId = (operation.payload ?? operation.payloadIds).id;
  if (logEntry.userId === actorId && logEntry.type === operation.type && logEntry.payload.id === payloadId) {
    return { id: operation.id, ...logEntry.result };
  }
  // Answering "applied" here would silently drop a different document.
  return createFailedResult(operation, new RuleError('id_reused', 'Another operation already has this id.'));
}

/**
 * The server's side of one push: idempotency, dependencies, the operation log and the review list.
 * Call `process` with each parsed operation in `sequence` order.
 */
export class PushProcessor {
  dependencies = new DependencyTracker();

  /** `environment` is `{ records, actorId, deviceId, timestamp, createId, onUnexpectedError(error, operation) }`. */
  constructor(environment) {
    this.environment = { ...environment, isServer: true };
  }

  /** Returns the API result. If it throws RecordsNotLoadedError, nothing has changed and it can be called again. */
  process(operation) {
    const records = new RecordOverlay(this.environment.records);
    const result = this.computeResult(operation, { ...this.environment, records });
    records.commit();
    if (result.status === 'failed') this.dependencies.markFailed(operation);
    else if (operation.payload) this.dependencies.markApplied(operation);
    return result;
  }

  computeResult(operation, environment) {
    const definition = getOperationDefinition(operation.type);
    if (!definition) return createFailedResult(operation, this.toRuleError(operation.error, operation));
    const { records, actorId } = environment;
    const logEntry = records.get('operations', operation.id);
    if (logEntry) return getRepeatedResult(logEntry, operation, actorId);

    const document = getOperationDocument(operation);
    const isReviewed = definition.isReviewedOnFailure && document;
    const createContext = () => new OperationContext(operation, environment);
    let outcome;
    try {
      this.assertDependenciesMet(operation, records);
      // A delayed or repeated request can carry a failed edit that would now apply, and undo a newer one.
      if (isReviewed && !definition.isImmutable && isSuperseded(operation, document, environment)) {
        throw new RuleError('superseded', 'A newer version of this has already been posted.');
      }
      outcome = applyOperation(operation, environment);
    } catch (cause) {
      const error = this.toRuleError(cause, operation);
      if (isReviewed) {
        const context = createContext();
        reportFailure(context, { definition, document, error });
        trackFailedOperation(context, definition);
      }
      return createFailedResult(operation, error);
    }
    if (isReviewed) clearFailure(operation, document, environment);
    if (outcome.flagMessages.length > 0) reportFlags(createContext(), { document, outcome });
    return logOperation(records, operation, outcome, environment);
  }

  assertDependenciesMet(operation, records) {
    const unmet = operation.payload && this.dependencies.findUnmetDependency(operation, records);
    if (!unmet) return;
    const { label } = COLLECTIONS[unmet.collection];
    throw new RuleError('dependency_failed', `This is waiting for its ${label}, which was refused.`);
  }

  toRuleError(error, operation) {
    if (error instanceof RuleError) return error;
    if (error instanceof RecordsNotLoadedError) throw error;
    this.environment.onUnexpectedError(error, operation);
    return new RuleError('internal', 'The server could not process this. Try again, or tell your Admin.');
  }
}
