import { createChoiceSchema, createDateRangeSchema, REPORTS } from '@roadtill/core';
import { z } from 'zod';
import { importDirectory } from '../../../importDirectory.js';

const noDateSchema = z.never('This report is as of today, and takes no dates.').optional();

function createQuerySchema({ groupings, hasPeriod }) {
  const shape = { groupBy: createChoiceSchema(groupings).default(groupings[0]) };
  return hasPeriod ? createDateRangeSchema(shape) : z.object({ ...shape, from: noDateSchema, to: noDateSchema });
}

/*
 * Each file in this directory exports `definition`: the `name` of one of core's REPORTS, and `buildFactsSql(context)`.
 * That SELECT has a numeric column for each measure, named by its key, and the columns that the groupings read.
 */
export const REPORT_DEFINITIONS = (await importDirectory(new URL('.', import.meta.url))).map(({ definition }) => ({
  ...REPORTS[definition.name],
  ...definition,
  querySchema: createQuerySchema(REPORTS[definition.name]),
}));
