import { DocumentScreen } from './DocumentScreen.js';

export { DocumentViewer } from './DocumentViewer.js';
export { UnloadedDocumentScreen } from './UnloadedDocumentScreen.js';

export const documentScreens = [
  { name: 'Document', component: DocumentScreen, title: 'Document', path: 'documents/:collection/:id' },
];
