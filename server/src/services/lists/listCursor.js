import { createTextSchema, dateSchema, idSchema, RuleError, timeSchema } from '@roadtill/core';
import { z } from 'zod';
import { getSortColumns } from './listSql.js';

const SCHEMAS_BY_SQL_TYPE = {
  date: dateSchema,
  text: createTextSchema('Cursor', { max: 1000 }),
  timestamptz: timeSchema,
  uuid: idSchema,
};

export function encodeListCursor({ sortFields }, record) {
  return Buffer.from(JSON.stringify(sortFields.map((field) => record[field]))).toString('base64url');
}

export function decodeListCursor(list, page) {
  const schema = z.tuple(getSortColumns(list).map(({ sqlType }) => SCHEMAS_BY_SQL_TYPE[sqlType]));
  try {
    return schema.parse(JSON.parse(Buffer.from(page, 'base64url').toString()));
  } catch {
    throw new RuleError('invalid', 'Use the nextPage of this list’s previous page. (page)', { field: 'page' });
  }
}
