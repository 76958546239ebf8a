import { normalizeSearchText } from '@roadtill/core';
import { isCurrencySign } from '../cells/currencySigns.js';
import { ADDRESS_PARTS, ADDRESS_PREFIXES, HEADINGS, NEGATED_HEADINGS, SETTLEMENT_HEADINGS } from './headings.js';

const MAX_HEADING_LENGTH = 100;

function normalizeHeading(heading) {
  return normalizeSearchText(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' '))
    .replace(/#|\b(?:no|nr|num)\b/g, 'number')
    .replace(/[^\p{L}\p{N}\p{Sc}%]/gu, '');
}

const parseHeadingList = (list) => list.split(',').map(normalizeHeading);

// Only the company's own currency is dropped, so "Price (EUR)" is never taken for a price in dollars.
function getHeadingKey(heading, currency) {
  const text = String(heading).slice(0, MAX_HEADING_LENGTH).trim();
  const [, stem, suffix] = text.match(/^(.+?)[\s([]+([^\s()[\]]+)[)\]]?$/) ?? [];
  const isDropped =
    suffix && (isCurrencySign(suffix, currency) || /^(?:optional|required|y\/n|yes\/no)$/i.test(suffix));
  return normalizeHeading(isDropped ? stem : text);
}

/** Returns the name of the field whose opposite `heading` states, such as "active" for "Discontinued". */
export function findNegatedField(heading, currency) {
  const key = getHeadingKey(heading, currency).replace(/^is/, '');
  return Object.keys(NEGATED_HEADINGS).find((name) => parseHeadingList(NEGATED_HEADINGS[name]).includes(key));
}

/** Returns `scoreHeadings(cells)`, the number of distinct known headings in a row. A one-cell title scores 0. */
export function createHeadingScorer(kind, currency) {
  const lists = [...Object.values(HEADINGS[kind]).flat(), ...(kind === 'customers' ? ADDRESS_PARTS : [])];
  const knownKeys = new Set(lists.flatMap(parseHeadingList));
  return (cells) => {
    const keys = new Set(cells.filter(Boolean).map((cell) => getHeadingKey(cell, currency)));
    return keys.size < 2 ? 0 : [...keys].filter((key) => knownKeys.has(key)).length;
  };
}

function findColumns(columns, list, prefix = '') {
  const keys = parseHeadingList(list).map((key) => prefix + key);
  return columns.filter(({ key }) => keys.includes(key));
}

function findAddressColumns(columns) {
  const addresses = ADDRESS_PREFIXES.map((prefix) => ADDRESS_PARTS.map((list) => findColumns(columns, list, prefix)));
  const isFilled = ({ example }) => example !== '';
  const parts =
    addresses.find(([streetColumns]) => streetColumns.some(isFilled)) ??
    addresses.find((address) => address.flat().some(isFilled));
  return parts?.flat() ?? findColumns(columns, ADDRESS_PARTS[0]);
}

/** Returns the columns whose headings fit `field` best: the parts of an address, or the candidates for another field. */
export function matchColumns(field, columns, { kind, currency }) {
  const keyedColumns = columns.map((column) => ({ ...column, key: getHeadingKey(column.heading, currency) }));
  if (field.name === 'address') return findAddressColumns(keyedColumns);
  const tiers = HEADINGS[kind][field.name].map((list) => findColumns(keyedColumns, list));
  if (field.name === 'amount' && findColumns(keyedColumns, SETTLEMENT_HEADINGS).length > 0) tiers.pop();
  return tiers.find((candidates) => candidates.length > 0) ?? [];
}
