import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { ADMIN_ROLES } from './permissions.js';

export const journalFieldsSchema = z.object({
  name: createTextSchema('Name', { min: 1 }),
  kind: z.enum(['cash', 'bank'], 'Kind must be cash or bank.'),
});

export const saveJournalOperation = {
  type: 'journal.save',
  label: 'Journal',
  collection: 'journals',
  schema: journalFieldsSchema.extend({ id: idSchema }),
  roles: ADMIN_ROLES,
  apply(journal, context) {
    context.save('journals', { ...journal });
  },
};
