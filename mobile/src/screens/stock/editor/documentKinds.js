/** What the editor does and says for each kind of stock document. `takesStock` limits a line to the level. */
export const DOCUMENT_KINDS = {
  receipt: {
    type: 'stock.receive',
    title: 'Receive stock',
    warehouseLabel: 'Into',
    submitTitle: 'Receive stock',
    successMessage: 'Stock received',
    notePlaceholder: 'Supplier or delivery note',
  },
  transfer: {
    type: 'stock.transfer',
    title: 'Transfer stock',
    warehouseLabel: 'From',
    submitTitle: 'Transfer stock',
    successMessage: 'Stock transferred',
    takesStock: true,
  },
  count: {
    type: 'stock.count',
    title: 'Count stock',
    warehouseLabel: 'Warehouse',
    submitTitle: 'Save count',
    successMessage: 'Count saved',
  },
  writeOff: {
    type: 'stock.writeOff',
    title: 'Write off stock',
    warehouseLabel: 'From',
    submitTitle: 'Write off stock',
    successMessage: 'Stock written off',
    notePlaceholder: 'Damaged, expired, lost…',
    takesStock: true,
  },
};

export function getKindOfOperation({ type }) {
  return Object.keys(DOCUMENT_KINDS).find((kind) => DOCUMENT_KINDS[kind].type === type);
}
