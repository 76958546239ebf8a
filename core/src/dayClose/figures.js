import { addDecimals, negateDecimal, sumDecimals } from '../common/decimal.js';
import { computeLineValue } from '../orders/totals.js';

export const EMPTY_FIGURES = {
  sold: 0,
  invoiceCount: 0,
  freeValue: 0,
  returned: 0,
  creditNoteCount: 0,
  takings: [],
  expectedCash: 0,
};

function adjustTakings({ takings }, { journalId, amount, paymentCount }, records) {
  const { kind } = records.get('journals', journalId);
  const rowsByJournal = new Map(takings.map((row) => [row.journalId, row]));
  const row = rowsByJournal.get(journalId) ?? { journalId, kind, amount: 0, paymentCount: 0 };
  rowsByJournal.set(journalId, {
    ...row,
    amount: addDecimals(row.amount, amount),
    paymentCount: row.paymentCount + paymentCount,
  });
  const rows = [...rowsByJournal.values()].filter((candidate) => candidate.paymentCount > 0);
  const cashRows = rows.filter((candidate) => candidate.kind === 'cash');
  return { takings: rows, expectedCash: sumDecimals(cashRows, (cashRow) => cashRow.amount) };
}

/** For each collection that a close covers, returns the figures that one more of its documents changes. */
const ACCUMULATORS = {
  invoices(figures, { orderId, total }, { records, company }) {
    const freeLines = records.get('orders', orderId)?.lines.filter(({ foc }) => foc) ?? [];
    const freeValue = sumDecimals(freeLines, (line) => computeLineValue(line, company.currency));
    return {
      sold: addDecimals(figures.sold, total),
      invoiceCount: figures.invoiceCount + 1,
      freeValue: addDecimals(figures.freeValue, freeValue),
    };
  },
  creditNotes: (figures, { total }) => ({
    returned: addDecimals(figures.returned, total),
    creditNoteCount: figures.creditNoteCount + 1,
  }),
  payments: (figures, { journalId, amount, state }, { records }) =>
    state === 'posted' ? adjustTakings(figures, { journalId, amount, paymentCount: 1 }, records) : {},
};

export const COVERED_COLLECTIONS = Object.keys(ACCUMULATORS);

/** Returns a copy of `figures` that includes `record`. `environment` is `{ records, company }`. */
export function addToFigures(figures, { collection, record }, environment) {
  return { ...figures, ...ACCUMULATORS[collection](figures, record, environment) };
}

export function subtractReversal(figures, { journalId, amount }, records) {
  return {
    ...figures,
    ...adjustTakings(figures, { journalId, amount: negateDecimal(amount), paymentCount: -1 }, records),
  };
}
