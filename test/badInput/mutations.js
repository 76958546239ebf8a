import { createHash, randomUUID } from 'node:crypto';
import fc from 'fast-check';

/** Set FUZZ_SEED and FUZZ_SCALE to try other and more inputs. */
export const SEED = Number(process.env.FUZZ_SEED ?? 1);
export const SCALE = Number(process.env.FUZZ_SCALE ?? 1);

const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const NUMBERS = [
  0,
  -1,
  0.001,
  0.0001,
  0.1 + 0.2,
  5e-324,
  999_999.999,
  1e6,
  2 ** 31,
  999_999_999_999.99,
  1e12,
  2 ** 53 - 1,
  1e21,
  Number.MAX_VALUE,
];
const DATES = ['0000-00-00', '1900-01-01', '2031-02-30', '2199-12-31', '9999-12-31'];
const TIMES = ['1900-01-01T00:00:00+23:59', '8999-12-31T23:59:59.999999999-23:59', '2031-03-10T24:00:00Z'];
const TEXTS = [
  ...['', ' ', '\0', 'ab\0cde', '\ud800', '\u202e', 'a\r\nb: c', '😀'.repeat(30), 'İ'.repeat(64), 'x'.repeat(3000)],
  ...["'; --", '%_\\', '$1 $companyId :id ?', '{"a",b}', '__proto__', 'constructor', 'toString', 'null', '12', '١٢'],
  ...[null, [], ['\0', '\0', '\0', '\0'], {}].map(encodeCursor),
];
const OTHER_VALUES = [undefined, null, true, false, [], [null], [[]], ['a', 'b'], {}, { toString: 1 }, { length: 1e9 }];

const isContainer = (value) => typeof value === 'object' && value !== null;

function listPaths(value) {
  if (!isContainer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

// Values of the original's type get past the schema more often, and so reach the rules and the database.
function createValueArbitrary(original, knownIds) {
  const ids = fc.constantFrom(...knownIds, '00000000-0000-0000-0000-000000000000');
  const texts = fc.oneof(fc.constantFrom(...TEXTS), fc.constantFrom(...TEXTS, ...DATES, ...TIMES), fc.string16bits());
  const numbers = fc.oneof(fc.constantFrom(...NUMBERS), fc.constantFrom(...NUMBERS), fc.double());
  const anyValue = fc.oneof(
    fc.constantFrom(...OTHER_VALUES),
    fc.constantFrom(undefined, null),
    texts,
    numbers,
    ids,
    fc.jsonValue({ maxDepth: 2 }),
  );
  const [, similarValues = anyValue] =
    [
      [typeof original === 'number', numbers],
      [Array.isArray(original), fc.constant([original, original].flat())],
      [/^[\da-f-]{36}$/.test(original), ids],
      [/^\d{4}-\d\d-/.test(original), fc.constantFrom(...DATES, ...TIMES)],
      [typeof original === 'string' || original === undefined, texts],
    ].find(([matches]) => matches) ?? [];
  return fc.oneof(similarValues, anyValue);
}

function replaceAt(container, [key, ...path], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  return Object.assign(copy, { [key]: path.length === 0 ? value : replaceAt(container[key], path, value) });
}

function renewIds(input, ids) {
  const newIds = new Map([...ids].map((id) => [id, randomUUID()]));
  return JSON.parse(JSON.stringify(input).replace(/[\da-f]{8}-[\da-f-]{27}/g, (id) => newIds.get(id) ?? id));
}

/**
 * Returns `count` copies of the valid `input`, each with one value replaced or removed and with its own new ids. They
 * depend only on SEED and `label`.
 */
export function sampleMutations(scenario, input, { count, label }) {
  const { customerId, productId, warehouseId, depotId, journalId, otherRep } = scenario;
  const knownIds = [customerId, productId, warehouseId, depotId, journalId, otherRep.user.id];
  const mutationArbitrary = fc.constantFrom(...listPaths(input)).chain((path) => {
    const original = path.reduce((container, key) => container[key], input);
    return createValueArbitrary(original, knownIds).map((value) => replaceAt(input, path, value));
  });
  const seed = createHash('sha256').update(`${SEED} ${label}`).digest().readInt32BE();
  const mutations = fc.sample(mutationArbitrary, { seed, numRuns: count, unbiased: true });
  return mutations.map((mutation) => renewIds(mutation, scenario.unusedIds));
}
