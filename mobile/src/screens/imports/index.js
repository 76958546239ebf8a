import { isManager } from '@roadtill/core';
import { ImportFileScreen } from './ImportFileScreen.js';
import { ImportScreen } from './ImportScreen.js';

const isAllowed = ({ user }) => isManager(user);

export const importScreens = [
  { name: 'Import', component: ImportScreen, title: 'Import', path: 'import', isAllowed },
  { name: 'ImportFile', component: ImportFileScreen, title: 'Import a file', path: 'import/file', isAllowed },
];
