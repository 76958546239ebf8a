import { prefetchDayCloses } from '../dayClose/trackOperation.js';
import { FAILURES_BY_DOCUMENT } from '../review/reporting.js';
import { getOperationDefinition, getOperationDocument } from './registry.js';

/** Reads everything that processing the parsed `operation` of `actorId` is expected to read. */
export function prefetchOperation(operation, actorId, records) {
  const definition = getOperationDefinition(operation.type);
  if (!definition) return;
  records.get('operations', operation.id);
  const document = getOperationDocument(operation);
  if (document && definition.isReviewedOnFailure) records.find(FAILURES_BY_DOCUMENT, document.id);
  prefetchDayCloses(operation, actorId, records);
  if (operation.error) return;
  const existingRecord = definition.collection && records.get(definition.collection, operation.payload.id);
  if (existingRecord && definition.isImmutable) records.get('operations', existingRecord.operationId);
  const prefetchNested = (nested, nestedActorId) => prefetchOperation(nested, nestedActorId, records);
  definition.prefetch?.(operation.payload, records, prefetchNested);
}
