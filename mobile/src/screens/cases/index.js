import { hasFeature } from '@roadtill/core';
import { CaseEditorScreen } from './CaseEditorScreen.js';
import { CaseScreen } from './CaseScreen.js';
import { CasesScreen } from './CasesScreen.js';

const isAllowed = ({ user, company }) => hasFeature(company, user, 'cases');

export const caseScreens = [
  { name: 'Cases', component: CasesScreen, title: 'Cases', path: 'cases', isAllowed },
  { name: 'Case', component: CaseScreen, title: 'Case', path: 'cases/:caseId', isAllowed },
  { name: 'CaseEditor', component: CaseEditorScreen, title: 'Log case', path: 'cases/edit', isAllowed },
];
