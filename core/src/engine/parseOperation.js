import { z } from 'zod';
import { RuleError } from '../common/RuleError.js';
import { createTextSchema, idSchema, parseInput, timeSchema } from '../common/schemas.js';
import { getOperationDefinition } from './registry.js';

const envelopeSchema = z.object({
  id: idSchema,
  sequence: z.int('Sequence must be a whole number.').min(0),
  type: createTextSchema('Type', { min: 1, max: 60 }),
  createdAt: timeSchema,
  seenAt: timeSchema.nullish(),
  previousNumber: createTextSchema('Previous number', { max: 80 }).nullish(),
});

/**
 * Validates an untrusted operation. Never throws: an invalid operation is returned with `error` set and without
 * `payload`, and without `type` too when its envelope is invalid.
 */
export function parseOperation(input) {
  return parseOperationWith(parseInput, input);
}

/** Like `parseOperation`, with a `parse(schema, input)` that behaves as `parseInput` does. */
export function parseOperationWith(parse, input) {
  let envelope;
  try {
    envelope = parse(envelopeSchema, input);
    const definition = getOperationDefinition(envelope.type);
    if (!definition) throw new RuleError('unknown_type', `“${envelope.type}” is not a known operation.`);
    envelope.payload = parse(definition.schema, input.payload);
    return envelope;
  } catch (error) {
    const id = typeof input?.id === 'string' ? input.id : null;
    const sequence = Number.isFinite(input?.sequence) ? input.sequence : 0;
    return { id, sequence, ...envelope, error, payloadIds: extractPayloadIds(input?.payload) };
  }
}

// An invalid payload still has to hold up its dependents and identify its document.
function extractPayloadIds(payload) {
  return { id: idSchema.safeParse(payload?.id).data, orderId: idSchema.safeParse(payload?.orderId).data };
}
