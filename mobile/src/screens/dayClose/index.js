import { DayCloseEditorScreen } from './DayCloseEditorScreen.js';
import { DayCloseScreen } from './DayCloseScreen.js';
import { DayClosesScreen } from './DayClosesScreen.js';
import { DayCloseSummaryScreen } from './DayCloseSummaryScreen.js';

export const dayCloseScreens = [
  { name: 'DayCloses', component: DayClosesScreen, title: 'Day closes', path: 'day-closes' },
  { name: 'DayCloseEditor', component: DayCloseEditorScreen, title: 'Close the day', path: 'day-closes/edit' },
  { name: 'DayClose', component: DayCloseScreen, title: 'Day close', path: 'day-closes/:dayCloseId' },
  {
    name: 'DayCloseSummary',
    component: DayCloseSummaryScreen,
    title: 'Day summary',
    path: 'day-closes/:dayCloseId/summary',
  },
];
