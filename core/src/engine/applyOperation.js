import { dequal } from 'dequal';
import { RuleError } from '../common/RuleError.js';
import { assertPermitted } from '../company/permissions.js';
import { trackAppliedOperation } from '../dayClose/trackOperation.js';
import { COLLECTIONS } from './collections.js';
import { OperationContext } from './OperationContext.js';
import { RecordOverlay } from './RecordOverlay.js';
import { getOperationDefinition, getOperationDocument } from './registry.js';

// These fields describe how a document was submitted, not what it says.
const SUBMISSION_FIELDS = ['tmpNumber', 'position', 'otpRequestId'];

/** Returns the fields of `payload` that make its document what it is. An empty field equals one that is left out. */
function pickContentFields(payload) {
  const isContent = ([field, value]) => !SUBMISSION_FIELDS.includes(field) && (value ?? '') !== '';
  return Object.fromEntries(Object.entries(payload).filter(isContent));
}

function getFirstOutcome(context, definition, existingDocument) {
  const original = context.records.get('operations', existingDocument.operationId);
  const { type, payload } = context.operation;
  if (original?.type !== type || !dequal(pickContentFields(original.payload), pickContentFields(payload))) {
    const { label } = COLLECTIONS[definition.collection];
    throw new RuleError(
      'duplicate',
      `This ${label} was already posted as ${existingDocument.number} with other details.`,
    );
  }
  return { number: original.result.number, flags: original.result.flags ?? [], flagMessages: [] };
}

function storeFlags(context, flags) {
  const { collection, id } = getOperationDocument(context.operation);
  const document = context.records.get(collection, id);
  if (document.flags) context.save(collection, { ...document, flags: [...new Set([...document.flags, ...flags])] });
}

function flagIfRenumbered(context, number) {
  const { previousNumber } = context.operation;
  if (!context.isServer || !previousNumber || !number || previousNumber === number) return;
  context.addFlag('renumbered', `${previousNumber} was sent again after a restore and is now ${number}.`);
}

/**
 * Applies one parsed operation atomically: `records` receives all of its changes, or none and a RuleError is thrown.
 * Devices and the server both write through this function.
 *
 * @param {object} environment
 * @param {object} environment.records A RecordStore or RecordOverlay holding at least the actor and the company.
 * @param {string} environment.actorId
 * @param {string} environment.timestamp The commit time on the server; the operation's `createdAt` on a device.
 * @param {boolean} [environment.isServer] Assigns final numbers and forgives what the device could not have known.
 * @param {boolean} [environment.isOverride] Waives the waivable rules: for queue replay and "post anyway".
 * @param {() => string} [environment.createId] Returns a new UUID. Only the server provides it.
 * @returns {{ number?: string, flags: string[], flagMessages: string[] }}
 */
export function applyOperation(operation, environment) {
  if (operation.error) throw operation.error;
  const definition = getOperationDefinition(operation.type);
  const records = new RecordOverlay(environment.records);
  const applyNested = (nested, overrides) => applyOperation(nested, { ...environment, records, ...overrides });
  const context = new OperationContext(operation, { ...environment, records, applyNested });

  const existingDocument = definition.isImmutable && records.get(definition.collection, operation.payload.id);
  if (existingDocument) return getFirstOutcome(context, definition, existingDocument);

  assertPermitted(context, definition);
  const { number } = definition.apply(operation.payload, context) ?? {};
  flagIfRenumbered(context, number);
  const flags = [...context.flagMessages.keys()];
  if (flags.length > 0) storeFlags(context, flags);
  trackAppliedOperation(context, definition);
  records.commit();
  return { number, flags, flagMessages: [...context.flagMessages.values()] };
}
