import { MoreScreen } from './MoreScreen.js';

export const moreScreens = [{ name: 'More', component: MoreScreen, title: 'More', path: 'more' }];
