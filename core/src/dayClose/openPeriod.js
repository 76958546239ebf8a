import { addDaysToDate } from '../common/dates.js';
import { defineIndex } from '../engine/indexes.js';
import { LATEST_DAY_CLOSE_BY_REP } from './dayCloseRecord.js';
import { addToFigures, COVERED_COLLECTIONS, EMPTY_FIGURES } from './figures.js';

const EARLIEST_TIME = '1900-01-01T00:00:00.000Z';

const DOCUMENTS_SINCE_DATE = COVERED_COLLECTIONS.map((collection) =>
  defineIndex({ collection, fields: ['repId'], minimumField: 'date' }),
);
const ORDERS_UPDATED_SINCE = defineIndex({ collection: 'orders', fields: ['repId'], minimumField: 'updatedAt' });

/** Returns `{ collection, record }` for each invoice, credit note and payment of `repId` made after `time`. */
function findDocumentsAfter(records, repId, time) {
  // Document dates are in the company's zone, which is at most a day behind UTC.
  const earliestDate = addDaysToDate(time.slice(0, 10), -1);
  // Makes the server load the invoices' orders in one query instead of one each.
  records.find(ORDERS_UPDATED_SINCE, repId, time);
  return DOCUMENTS_SINCE_DATE.flatMap((index) =>
    records
      .find(index, repId, earliestDate)
      .filter(({ createdAt, isOpening }) => createdAt > time && !isOpening)
      .map((record) => ({ collection: index.collection, record })),
  );
}

/**
 * Returns the period, documents and figures of the close that `repId` would make at `closedAt`. A rep's periods are
 * contiguous, so every document falls in exactly one. `environment` is `{ records, company }`.
 */
export function summarizeOpenPeriod(environment, { repId, closedAt, issuedNumbers }) {
  const { records } = environment;
  const [previous] = records.find(LATEST_DAY_CLOSE_BY_REP, repId);
  const startTime = previous?.periodEnd ?? EARLIEST_TIME;
  const laterDocuments = findDocumentsAfter(records, repId, startTime);

  // A listed document was made before the close, even if the device's clock has since been set back.
  const listedNumbers = new Set(issuedNumbers.map(({ tmpNumber }) => tmpNumber));
  const listedTimes = laterDocuments
    .filter(({ record }) => listedNumbers.has(record.tmpNumber))
    .map(({ record }) => record.createdAt);
  const periodEnd = [startTime, closedAt, ...listedTimes].sort().at(-1);

  const broughtForward = previous?.carriedForward ?? [];
  const documents = [
    ...broughtForward.map(({ collection, id }) => ({ collection, record: records.get(collection, id) })),
    ...laterDocuments,
  ].filter(({ record }) => record && record.createdAt <= periodEnd);
  return {
    ...documents.reduce((figures, document) => addToFigures(figures, document, environment), EMPTY_FIGURES),
    periodStart: previous?.periodEnd ?? null,
    periodEnd,
    documentIds: documents.map(({ record }) => record.id),
    broughtForward,
  };
}
