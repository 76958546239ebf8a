import { isManager } from '@roadtill/core';
import { StockDocumentScreen } from './StockDocumentScreen.js';
import { StockDocumentsScreen } from './StockDocumentsScreen.js';
import { StockEditorScreen } from './StockEditorScreen.js';
import { StockMovementsScreen } from './StockMovementsScreen.js';
import { StockScreen } from './StockScreen.js';

export { DocumentLineRow } from './DocumentLineRow.js';
export { DraftNotices } from './DraftNotices.js';
export { StockLineList } from './editor/StockLineList.js';
export { useCountCheck } from './editor/useCountCheck.js';
export { RefusalBoundary } from './RefusalBoundary.js';
export { useStoredDraft } from './useStoredDraft.js';
export { WarehouseField } from './WarehouseField.js';

export const stockScreens = [
  { name: 'Stock', component: StockScreen, title: 'Stock', path: 'stock' },
  {
    name: 'StockEditor',
    component: StockEditorScreen,
    title: 'Move stock',
    path: 'stock/edit',
    isAllowed: ({ user }) => isManager(user),
  },
  { name: 'StockMovements', component: StockMovementsScreen, title: 'Movements', path: 'stock/movements' },
  { name: 'StockDocuments', component: StockDocumentsScreen, title: 'Stock documents', path: 'stock/documents' },
  {
    name: 'StockDocument',
    component: StockDocumentScreen,
    title: 'Stock document',
    path: 'stock/documents/:documentId',
  },
];
