import { z } from 'zod';
import { countDaysBetween } from '../common/dates.js';
import { dateSchema } from '../common/schemas.js';

/** Counts both ends of the range. */
const MAX_STATEMENT_DAYS = 366;

export const statementRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['from'], error: 'The from date must be on or before the to date.' })
  .refine(({ from, to }) => countDaysBetween(from, to) < MAX_STATEMENT_DAYS, {
    path: ['to'],
    error: `A statement can cover at most ${MAX_STATEMENT_DAYS} days.`,
  });
