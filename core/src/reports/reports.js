import { AGEING_BUCKETS } from '../statements/ageing.js';

export const GROUPING_LABELS = {
  day: 'Day',
  month: 'Month',
  rep: 'Rep',
  customer: 'Customer',
  product: 'Product',
  journal: 'Journal',
};

const QUANTITY_MEASURE = { key: 'qty', label: 'Quantity', isQuantity: true };

/** Each report sums its `measures` by one of its `groupings`. `mainMeasure` ranks the rows that are not periods. */
export const REPORTS = {
  sales: {
    label: 'Sales and tax',
    groupings: ['day', 'month', 'rep', 'product', 'customer'],
    hasPeriod: true,
    mainMeasure: 'net',
    measures: [
      QUANTITY_MEASURE,
      { key: 'sales', label: 'Sales' },
      { key: 'returns', label: 'Returns' },
      { key: 'net', label: 'Net sales' },
      { key: 'tax', label: 'Tax' },
      { key: 'total', label: 'Total with tax' },
    ],
  },
  agedReceivables: {
    label: 'Aged receivables',
    groupings: ['customer'],
    hasPeriod: false,
    mainMeasure: 'balance',
    measures: [
      ...AGEING_BUCKETS.map(({ key, label, maxDaysOverdue }) => ({
        key,
        label: maxDaysOverdue === 0 ? label : `${label} days`,
      })),
      { key: 'credit', label: 'On account' },
      { key: 'balance', label: 'Balance' },
    ],
  },
  takings: {
    label: 'Takings',
    groupings: ['journal', 'rep', 'day', 'month'],
    hasPeriod: true,
    mainMeasure: 'net',
    measures: [
      { key: 'received', label: 'Received' },
      { key: 'reversed', label: 'Reversed' },
      { key: 'net', label: 'Net takings' },
    ],
  },
  freeGoods: {
    label: 'Free goods',
    groupings: ['rep', 'product', 'customer', 'month'],
    hasPeriod: true,
    mainMeasure: 'net',
    measures: [
      QUANTITY_MEASURE,
      { key: 'promotion', label: 'Promotion' },
      { key: 'manual', label: 'Manual' },
      { key: 'returned', label: 'Came back' },
      { key: 'net', label: 'Given away' },
    ],
  },
};

/** Quantities of different products have different units, so only the rows of a product have one. */
export function listReportMeasures({ measures }, groupBy) {
  return measures.filter(({ isQuantity }) => !isQuantity || groupBy === 'product');
}
