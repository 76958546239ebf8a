import { caseOperations } from '../cases/index.js';
import { companyOperations } from '../company/index.js';
import { customerOperations } from '../customers/index.js';
import { dayCloseOperations } from '../dayClose/index.js';
import { invoiceOperations } from '../invoices/index.js';
import { notificationOperations } from '../notifications/index.js';
import { orderOperations } from '../orders/index.js';
import { paymentOperations } from '../payments/index.js';
import { productOperations } from '../products/index.js';
import { returnOperations } from '../returns/index.js';
import { reviewOperations } from '../review/index.js';
import { routeOperations } from '../routes/index.js';
import { stockOperations } from '../stock/index.js';

/**
 * Every kind of write. A definition has:
 *
 * - `type`, `label` (the user's word for it) and `schema` (zod, for the payload).
 * - `roles` that may perform it, and optionally the `feature` that must be on for the role.
 * - `apply(payload, context)`, which changes records through the OperationContext and may return `{ number }`.
 * - `prefetch(payload, records, prefetchNested)`, optional: reads what `apply` will read, so the server loads a batch
 *   in bulk. A record that is not loaded yet reads as undefined. An omission costs a query, never a wrong result.
 *   `prefetchNested(operation, actorId)` does the same for an operation that `apply` nests.
 * - `collection`, optional: where the record with `payload.id` is stored.
 * - `isImmutable`: that record is created once, and stores the `operationId` that created it.
 * - `hasTmpNumber`: a device puts a TMP number in the payload when the record is new.
 * - `getDocument(payload)`, optional: `{ collection, id }` of the document it belongs to, if not that record.
 * - `getDependencies(payload)`, optional: `[{ collection, id, needsLatest? }]`. See DependencyTracker.
 * - `describe(payload, records, company)`, optional: `{ customerId, amount }` for the sync queue and the review list.
 * - `isReviewedOnFailure`: it moves goods or money, so a failure goes to the Managers and cannot be discarded.
 */
export const OPERATION_DEFINITIONS = [
  ...companyOperations,
  ...customerOperations,
  ...productOperations,
  ...stockOperations,
  ...orderOperations,
  ...invoiceOperations,
  ...paymentOperations,
  ...returnOperations,
  ...reviewOperations,
  ...routeOperations,
  ...caseOperations,
  ...dayCloseOperations,
  ...notificationOperations,
];

const definitionsByType = new Map(OPERATION_DEFINITIONS.map((definition) => [definition.type, definition]));

export function getOperationDefinition(type) {
  return definitionsByType.get(type);
}

/** Returns `{ collection, id }` of the document that `operation` belongs to, or undefined if it has none. */
export function getOperationDocument({ type, payload, payloadIds }) {
  const definition = getOperationDefinition(type);
  const ids = payload ?? payloadIds;
  const document = definition?.getDocument?.(ids) ?? { collection: definition?.collection, id: ids?.id };
  return document.collection && document.id ? document : undefined;
}
