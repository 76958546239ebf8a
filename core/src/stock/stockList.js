import { buildListStates, defineList } from '../reports/lists.js';

export const STOCK_DOCUMENT_LABELS = {
  receipt: 'Receipt',
  transfer: 'Transfer',
  count: 'Count',
  writeOff: 'Write-off',
};

export const STOCK_MOVEMENT_LABELS = {
  ...STOCK_DOCUMENT_LABELS,
  sale: 'Sale',
  saleEdit: 'Order changed',
  saleCancel: 'Order cancelled',
  return: 'Return',
};

export const STOCK_DOCUMENT_LIST = defineList({
  collection: 'stockDocuments',
  searchFields: ['number', 'tmpNumber', 'note'],
  idFilters: { warehouseId: ['warehouseId', 'toWarehouseId'] },
  states: buildListStates('kind', STOCK_DOCUMENT_LABELS),
});
