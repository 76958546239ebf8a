import {
  ACTIVITY_CATEGORIES,
  createFormatters,
  describeActivity,
  idSchema,
  listActivityTypes,
  parseInput,
} from '@roadtill/core';
import { z } from 'zod';
import { selectRows } from '../database/queries.js';
import { buildStoredJsonSql } from '../records/recordJson.js';
import { RecordLoader } from '../records/RecordLoader.js';
import { selectStoredRecords } from '../records/selectRecords.js';

const PAGE_SIZE = 50;

const querySchema = z.object({
  category: z.enum(Object.keys(ACTIVITY_CATEGORIES)).default('all'),
  page: idSchema.nullable().default(null),
  locale: z
    .string('Use a locale such as en-GB.')
    .regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/)
    .default('en'),
});

// It reads the newest rows of each type from the index, so a rare type is found without scanning the common ones.
// $page is the id of the previous page's last entry.
const SELECT_PAGE_SQL = `
  WITH previous AS (
    SELECT updated_at, created_at, id FROM operations WHERE company_id = $companyId AND id = $page::uuid
  ), page AS (
    SELECT newest.* FROM unnest($types::text[]) AS types (type), LATERAL (
      SELECT updated_at, created_at, id FROM operations
      WHERE company_id = $companyId AND type = types.type
        AND updated_at <= COALESCE((SELECT updated_at FROM previous), 'infinity')
        AND ($page::uuid IS NULL OR (updated_at, created_at, id) < (SELECT * FROM previous))
      ORDER BY updated_at DESC FETCH FIRST ($limit) ROWS WITH TIES
    ) newest
    ORDER BY updated_at DESC, created_at DESC, id DESC LIMIT $limit
  )
  SELECT (SELECT ${buildStoredJsonSql('operations')} FROM operations WHERE company_id = $companyId AND id = page.id) AS entry
  FROM page ORDER BY updated_at DESC, created_at DESC, id DESC`;

/** Returns `{ entries, nextPage }`: a page of the company's operation log in words, newest first. */
export async function listActivity({ database }, companyId, query) {
  const { category, page, locale } = parseInput(querySchema, query);
  const bind = { companyId, page, types: listActivityTypes(category), limit: PAGE_SIZE + 1 };
  const rows = await selectRows(database, SELECT_PAGE_SQL, bind);
  const [company] = await selectStoredRecords(database, { companyId, collection: 'companies' });
  const records = new RecordLoader({ database, companyId });
  const context = { records, company, formatters: createFormatters(company, locale) };

  const describePage = () =>
    rows.slice(0, PAGE_SIZE).map(({ entry }) => {
      const { id, type, userId, updatedAt } = entry;
      return { id, type, userId, recordedAt: updatedAt, ...describeActivity(entry, context) };
    });
  while (records.recordReads(describePage)) await records.loadQueued();
  const entries = describePage();
  return { entries, nextPage: rows.length > PAGE_SIZE ? entries.at(-1).id : null };
}
