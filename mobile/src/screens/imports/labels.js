import { countImportStatuses, IMPORT_STATUSES, isUnappliedImportRow } from '@roadtill/core';

export const KIND_DETAILS = {
  customers: {
    icon: 'people',
    summary: 'Names, addresses, credit limits and terms',
    guidance: 'Rows are matched on the code: a known code updates that customer, and a new one adds a customer.',
    title: 'Import customers',
  },
  products: {
    icon: 'pricetags',
    summary: 'SKUs, names, units and prices',
    guidance:
      'Rows are matched on the SKU, so a list of SKUs and prices is enough to change prices. Prices are before tax.',
    title: 'Import products',
  },
  stock: {
    icon: 'cube',
    summary: 'What a warehouse or van holds now',
    guidance:
      'Each row sets a product’s sellable quantity; products that are not listed keep theirs. Leave out goods set aside for confirmed orders.',
    title: 'Import stock',
  },
  invoices: {
    icon: 'document-text',
    summary: 'Unpaid invoices and credits from your old system',
    guidance:
      'Give what is still due on each invoice. They keep their number and date, move no stock and count as no sales or tax.',
    title: 'Import balances',
  },
};

export const STATUS_DETAILS = {
  added: { previewLabel: 'To add', label: 'Added', tone: 'success' },
  changed: { previewLabel: 'To change', label: 'Changed', tone: 'info' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
  skipped: { label: 'Skipped', tone: 'attention' },
  refused: { label: 'Refused', tone: 'danger' },
};

export function getStatusLabel(status, isApplied) {
  const { label, previewLabel = label } = STATUS_DETAILS[status];
  return isApplied ? label : previewLabel;
}

/** Returns `{ status, label, count }` for each label that `rows` have. A stopped import has both "Added" and "To add". */
export function countStatusLabels(rows) {
  const totalCounts = countImportStatuses(rows);
  const pendingCounts = countImportStatuses(rows.filter(isUnappliedImportRow));
  return IMPORT_STATUSES.flatMap((status) => [
    { status, label: getStatusLabel(status, true), count: totalCounts[status] - pendingCounts[status] },
    { status, label: getStatusLabel(status, false), count: pendingCounts[status] },
  ]).filter(({ count }) => count > 0);
}
