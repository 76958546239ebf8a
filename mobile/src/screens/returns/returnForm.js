import { createTextSchema, idSchema } from '@roadtill/core';
import { z } from 'zod';

export const OTHER_REASON = 'Other';
const UNSELLABLE_REASONS = ['Damaged', 'Expired'];
const REASONS = [...UNSELLABLE_REASONS, 'Wrong item', 'Too many delivered', 'Not selling', OTHER_REASON];
const NOTE_SEPARATOR = ': ';

export const REASON_OPTIONS = REASONS.map((reason) => ({ value: reason, label: reason }));

/** `quantities` and `sellableOverrides` are keyed by order line id. */
export const returnFormSchema = z
  .object({
    id: idSchema,
    quantities: z
      .record(z.string(), z.number())
      .refine((quantities) => Object.values(quantities).some((qty) => qty > 0), 'Add at least one item to return.'),
    sellableOverrides: z.record(z.string(), z.boolean()),
    reason: z.string('Choose a reason.'),
    note: createTextSchema('Note', { max: 450 }),
    warehouseId: z.string('Choose where the goods go.'),
  })
  .refine(({ reason, note }) => reason !== OTHER_REASON || note !== '', {
    path: ['note'],
    error: 'Say what the reason is.',
  });

export function getBlankReturnValues({ id, warehouseId }) {
  return { id, quantities: {}, sellableOverrides: {}, reason: null, note: '', warehouseId };
}

export function getQueuedReturnValues({ id, warehouseId, lines, reason: reasonText }) {
  const [reason, ...noteParts] = reasonText.split(NOTE_SEPARATOR);
  const isListed = reason !== OTHER_REASON && REASONS.includes(reason);
  return {
    id,
    quantities: Object.fromEntries(lines.map(({ orderLineId, qty }) => [orderLineId, qty])),
    sellableOverrides: Object.fromEntries(lines.map(({ orderLineId, unsellable }) => [orderLineId, !unsellable])),
    reason: isListed ? reason : OTHER_REASON,
    note: isListed ? noteParts.join(NOTE_SEPARATOR) : reasonText,
    warehouseId,
  };
}

/** A line follows the reason until the user sets its switch. */
export function isLineSellable({ reason, sellableOverrides }, orderLineId) {
  return sellableOverrides[orderLineId] ?? !UNSELLABLE_REASONS.includes(reason);
}

/** Returns the `lines` of `return.record`, in the order's sequence. */
export function listReturnLines(order, values) {
  return order.lines
    .filter(({ id }) => values.quantities[id] > 0)
    .map(({ id }) => ({ orderLineId: id, qty: values.quantities[id], unsellable: !isLineSellable(values, id) }));
}

export function formatReason({ reason, note }) {
  return [reason !== OTHER_REASON && reason, note].filter(Boolean).join(NOTE_SEPARATOR);
}
