import { hasFeature } from '@roadtill/core';
import { CreditNoteScreen } from './CreditNoteScreen.js';
import { ReturnEditorScreen } from './ReturnEditorScreen.js';
import { ReturnsScreen } from './ReturnsScreen.js';

const isAllowed = ({ user, company }) => hasFeature(company, user, 'returns');

export const returnScreens = [
  { name: 'Returns', component: ReturnsScreen, title: 'Returns', path: 'returns', isAllowed },
  { name: 'CreditNote', component: CreditNoteScreen, title: 'Credit note', path: 'returns/:creditNoteId' },
  { name: 'ReturnEditor', component: ReturnEditorScreen, title: 'Return', path: 'returns/edit', isAllowed },
];
