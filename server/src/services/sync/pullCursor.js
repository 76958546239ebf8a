import { timeSchema } from '@roadtill/core';
import { z } from 'zod';
import { HttpError } from '../../middlewares/HttpError.js';
import { SYNCED_TABLES } from '../../models/index.js';
import { isValidKey } from '../records/lookups.js';

/** The steps of one pass over the tables, in order. */
export const PULL_STEPS = ['changes', 'removed'].flatMap((section) =>
  SYNCED_TABLES.map((table) => ({ name: `${section}.${table.collection}`, section, table })),
);

export const getStepIndex = (name) => PULL_STEPS.findIndex((step) => step.name === name);

function hasValidKey({ step, after }) {
  return !after || isValidKey(PULL_STEPS[getStepIndex(step)].table.columnsByField.get('id'), after.id);
}

// The cursor needs no signature: it holds only a position, and visibility is decided afresh for each page.
const cursorSchema = z
  .object({
    since: timeSchema.nullable(),
    until: timeSchema,
    step: z.enum(PULL_STEPS.map(({ name }) => name)),
    after: z.object({ id: z.string().max(100), updatedAt: timeSchema }).nullable(),
    startedAt: timeSchema,
    sentCount: z.int().min(0),
    totalCount: z.int().min(0).nullable(),
  })
  .refine(hasValidKey);

/** Returns the position at the start of the pass that covers the commits after `since`, up to and including `until`. */
export function startPass(since, until) {
  return { since, until, step: PULL_STEPS[0].name, after: null };
}

export function encodeCursor(cursor) {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw new HttpError(400, 'invalid', 'Page must be the nextPage of the previous reply.', { field: 'page' });
  }
}
