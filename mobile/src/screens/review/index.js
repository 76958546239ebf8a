import { isManager } from '@roadtill/core';
import { ReviewItemScreen } from './ReviewItemScreen.js';
import { ReviewScreen } from './ReviewScreen.js';

export { useRecordLink } from './useRecordLink.js';

export const reviewScreens = [
  {
    name: 'Review',
    component: ReviewScreen,
    title: 'To review',
    path: 'review',
    isAllowed: ({ user }) => isManager(user),
  },
  { name: 'ReviewItem', component: ReviewItemScreen, title: 'Review', path: 'review/:itemId' },
];
