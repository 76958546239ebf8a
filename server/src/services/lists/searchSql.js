import { normalizeSearchText, splitSearchWords } from '@roadtill/core';

const SINGLE_LETTER_SOURCES = 'øłđıς٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';
const DOUBLE_LETTER_SOURCES = ['ß', 'æ', 'œ'];

/** Returns the SQL equivalent of core's `normalizeSearchText`. The collations make it independent of the locale. */
export function buildNormalizedTextSql(textSql) {
  const decomposedSql = `normalize(lower(${textSql} COLLATE "und-x-icu") COLLATE "C", NFD)`;
  const unaccentedSql = `regexp_replace(${decomposedSql}, '[\\u0300-\\u036f\\u064b-\\u065f''’]', '', 'g')`;
  let unicodeSql = `translate(${unaccentedSql}, '${SINGLE_LETTER_SOURCES}', '${normalizeSearchText(SINGLE_LETTER_SOURCES)}')`;
  for (const letter of DOUBLE_LETTER_SOURCES) {
    unicodeSql = `replace(${unicodeSql}, '${letter}', '${normalizeSearchText(letter)}')`;
  }
  // Most text is ASCII, which needs none of the slower steps.
  const asciiSql = `replace(lower(${textSql} COLLATE "C"), '''', '')`;
  return `CASE WHEN octet_length(${textSql}) = length(${textSql}) THEN ${asciiSql} ELSE ${unicodeSql} END`;
}

// Unlike LIKE, strpos has no wildcards.
function buildContainsSql(columnNames, wordSql) {
  return columnNames.map((name) => `strpos(${buildNormalizedTextSql(name)}, ${wordSql}) > 0`).join(' OR ') || 'FALSE';
}

/** Returns one SQL condition for each word of `search`. */
export function buildSearchConditions({ searchFields, idFilters }, table, search, parameters) {
  const columnNames = searchFields.map((field) => table.columnsByField.get(field).name);
  return splitSearchWords(search).map((word) => {
    const wordSql = parameters.add(word, 'text');
    const directSql = buildContainsSql(columnNames, wordSql);
    if (!idFilters.customerId) return directSql;
    return `${directSql} OR customer_id IN (
      SELECT id FROM customers WHERE company_id = $companyId AND (${buildContainsSql(['name', 'code'], wordSql)}))`;
  });
}
