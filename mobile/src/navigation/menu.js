import { isManager } from '@roadtill/core';
import { formatBadgeCount } from '../components/index.js';

// An `isAction` entry opens its screen above the tabs instead of being a tab.
const ENTRIES = {
  Today: { label: 'Today', icon: 'home' },
  OrderEditor: { label: 'Sell', icon: 'add', isAction: true },
  Route: { label: 'Route', icon: 'map' },
  Overview: { label: 'Overview', icon: 'grid' },
  Approvals: { label: 'Approvals', icon: 'shield-checkmark' },
  Review: { label: 'To review', icon: 'flag' },
  Routes: { label: 'Routes', icon: 'map' },
  Visits: { label: 'Visits', icon: 'location' },
  Cases: { label: 'Cases', icon: 'chatbubble-ellipses' },
  Orders: { label: 'Orders', icon: 'receipt' },
  Invoices: { label: 'Invoices', icon: 'document-text' },
  Payments: { label: 'Payments', icon: 'cash' },
  Returns: { label: 'Returns', icon: 'return-down-back' },
  DayCloses: { label: 'Day closes', icon: 'moon' },
  Reports: { label: 'Reports', icon: 'bar-chart' },
  Customers: { label: 'Customers', icon: 'people' },
  Products: { label: 'Products', icon: 'pricetags' },
  Stock: { label: 'Stock', icon: 'cube' },
  Import: { label: 'Import', icon: 'push' },
  Admin: { label: 'Admin', icon: 'settings' },
  SyncQueue: { label: 'Sync queue', icon: 'sync' },
  More: { label: 'More', icon: 'menu' },
};

// The first allowed tab is where the user starts. `groups` fill the sidebar, and More lists those that are not tabs.
const REP_MENU = {
  tabs: ['Today', 'Customers', 'OrderEditor', 'Orders', 'More'],
  groups: [
    { title: 'My day', screens: ['OrderEditor', 'Today', 'Route', 'Customers', 'Cases', 'DayCloses'] },
    { title: 'Sales', screens: ['Orders', 'Invoices', 'Payments', 'Returns'] },
    { title: 'My van', screens: ['Products', 'Stock', 'SyncQueue'] },
  ],
};

const MANAGER_MENU = {
  tabs: ['Overview', 'Approvals', 'Routes', 'Orders', 'More'],
  groups: [
    { title: 'In the field', screens: ['Overview', 'Approvals', 'Review', 'Routes', 'Visits', 'Cases'] },
    { title: 'Sales', screens: ['Orders', 'Invoices', 'Payments', 'Returns', 'DayCloses', 'Reports'] },
    { title: 'Company', screens: ['Customers', 'Products', 'Stock', 'Import', 'Admin'] },
  ],
};

const CSR_MENU = { ...MANAGER_MENU, tabs: ['Cases', 'Customers', 'Approvals', 'Orders', 'More'] };

function getRoleMenu(user) {
  if (!isManager(user)) return REP_MENU;
  return user.csr ? CSR_MENU : MANAGER_MENU;
}

/** Returns `{ tabs, groups: [{ title, entries }] }` for `user`, leaving out screens not in `allowedScreens`. */
export function buildMenu(user, allowedScreens) {
  const { tabs, groups } = getRoleMenu(user);
  const listEntries = (names) =>
    names.filter((name) => allowedScreens.has(name)).map((name) => ({ name, ...ENTRIES[name] }));
  return {
    tabs: listEntries(tabs),
    groups: groups
      .map(({ title, screens }) => ({ title, entries: listEntries(screens) }))
      .filter(({ entries }) => entries.length > 0),
  };
}

/** Returns the groups of `menu` without the entries that are tabs. */
export function listMoreGroups({ tabs, groups }) {
  const isTab = (entry) => tabs.some(({ name }) => name === entry.name);
  return groups
    .map(({ title, entries }) => ({ title, entries: entries.filter((entry) => !isTab(entry)) }))
    .filter(({ entries }) => entries.length > 0);
}

/** Returns the accessible name of a menu entry. */
export function describeEntry({ label }, count) {
  return count ? `${label}, ${formatBadgeCount(count)} waiting` : label;
}

/** Returns the screens of the tab navigator, the home screen first. In the wide layout every sidebar entry is one. */
export function listTabNames({ tabs, groups }, isWide) {
  const entries = isWide ? [...tabs, ...groups.flatMap((group) => group.entries)] : tabs;
  return [...new Set(entries.filter(({ isAction }) => !isAction).map(({ name }) => name))];
}
