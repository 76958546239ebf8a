import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../common/schemas.js';
import { createSearch, normalizeSearchText } from '../common/search.js';
import { compareStrings } from '../common/text.js';

export const MAX_SEARCH_LENGTH = 100;

const COMPARATORS = {
  '=': (left, right) => left === right,
  '<': (left, right) => left !== null && left < right,
  '>': (left, right) => left !== null && left > right,
  '<=': (left, right) => left !== null && left <= right,
  '>=': (left, right) => left !== null && left >= right,
  in: (left, right) => right.includes(left),
};

const searchCustomerNames = createSearch(({ name, code }) => [name, code]);

/** Builds the schema of a query that has the optional, inclusive dates `from` and `to` beside `shape`. */
export function createDateRangeSchema(shape) {
  return z
    .object({ from: dateSchema.optional(), to: dateSchema.optional(), ...shape })
    .refine(({ from, to }) => !(from > to), { path: ['from'], error: 'The first date must be on or before the last.' });
}

export function createChoiceSchema(choices) {
  return z.enum(choices, `Use one of: ${choices.join(', ')}.`);
}

/** Builds a list's `states` for a field whose values are the keys of `labels`. */
export function buildListStates(field, labels) {
  return Object.fromEntries(
    Object.entries(labels).map(([value, label]) => [value, { label, getConditions: () => [[field, '=', value]] }]),
  );
}

/**
 * Declares a list. The declaration is data, so a device answers it from memory and the server translates it to SQL.
 *
 * @param {object} list
 * @param {string} list.collection
 * @param {string[]} [list.searchFields] With a `customerId` filter, the customer's name and code are searched too.
 * @param {object} [list.idFilters] Maps each query parameter to the fields of which one must equal it.
 * @param {object} [list.states] Maps each value of the `state` parameter to `{ label, getConditions(today) }`. A
 *   condition is `[field, operator, value]`, with a key of COMPARATORS as its operator.
 * @param {string[]} [list.sortFields] Text, date or time fields that are never null. The id breaks ties.
 * @param {string|null} [list.dateField] The field that the `from` and `to` parameters bound.
 */
export function defineList({
  collection,
  name = collection,
  searchFields = ['number', 'tmpNumber'],
  idFilters = { repId: ['repId'], customerId: ['customerId'] },
  states = {},
  sortFields = ['date', 'createdAt', 'number'],
  isAscending = false,
  dateField = 'date',
}) {
  return {
    name,
    collection,
    searchFields,
    idFilters,
    states: { all: { label: 'All', getConditions: () => [] }, ...states },
    sortFields: [...sortFields, 'id'],
    isAscending,
    dateField,
    searchRecords: createSearch((record) => searchFields.map((field) => record[field])),
  };
}

export function createListQuerySchema({ idFilters, states }) {
  return createDateRangeSchema({
    ...Object.fromEntries(Object.keys(idFilters).map((name) => [name, idSchema.optional()])),
    search: createTextSchema('Search', { max: MAX_SEARCH_LENGTH }).default(''),
    state: createChoiceSchema(Object.keys(states)).default('all'),
  });
}

/** Returns the filters of `query`, search aside, as groups of conditions. A record must meet one of each group. */
export function listConditionGroups({ idFilters, states, dateField }, query, today) {
  return [
    ...states[query.state ?? 'all'].getConditions(today).map((condition) => [condition]),
    ...Object.entries(idFilters)
      .filter(([name]) => query[name])
      .map(([name, fields]) => fields.map((field) => [field, '=', query[name]])),
    dateField && query.from && [[dateField, '>=', query.from]],
    dateField && query.to && [[dateField, '<=', query.to]],
  ].filter(Boolean);
}

export function splitSearchWords(search = '') {
  return [...new Set(normalizeSearchText(search).split(/\s+/))].filter(Boolean);
}

function filterByWord(list, records, word, customers) {
  const directMatches = new Set(list.searchRecords(records, word));
  const customerIds = new Set(
    searchCustomerNames(list.idFilters.customerId ? customers : [], word).map(({ id }) => id),
  );
  return records.filter((record) => directMatches.has(record) || customerIds.has(record.customerId));
}

/** Returns the `records` that match `query`, in their given order. */
export function filterListRecords(list, records, query, { today, customers }) {
  const groups = listConditionGroups(list, query, today);
  let matches = records.filter((record) =>
    groups.every((group) => group.some(([field, operator, value]) => COMPARATORS[operator](record[field], value))),
  );
  for (const word of splitSearchWords(query.search)) matches = filterByWord(list, matches, word, customers);
  return matches;
}

export function compareListRecords({ sortFields, isAscending }, left, right) {
  for (const field of sortFields) {
    const order = compareStrings(left[field], right[field]);
    if (order !== 0) return isAscending ? order : -order;
  }
  return 0;
}
