import { isAdmin } from '@roadtill/core';
import { ActivityScreen } from './ActivityScreen.js';
import { AdminScreen } from './AdminScreen.js';
import { FeaturesScreen } from './FeaturesScreen.js';
import { JournalEditorScreen } from './JournalEditorScreen.js';
import { JournalsScreen } from './JournalsScreen.js';
import { SettingsScreen } from './settings/SettingsScreen.js';
import { NewUserScreen } from './users/NewUserScreen.js';
import { UserEditorScreen } from './users/UserEditorScreen.js';
import { UserScreen } from './users/UserScreen.js';
import { UsersScreen } from './users/UsersScreen.js';
import { WarehouseEditorScreen } from './WarehouseEditorScreen.js';
import { WarehousesScreen } from './WarehousesScreen.js';

export { SetupChecklist } from './SetupChecklist.js';

export const adminScreens = [
  { name: 'Admin', component: AdminScreen, title: 'Admin', path: 'admin' },
  { name: 'Users', component: UsersScreen, title: 'Users', path: 'admin/users' },
  { name: 'NewUser', component: NewUserScreen, title: 'New user', path: 'admin/users/new' },
  { name: 'User', component: UserScreen, title: 'User', path: 'admin/users/:userId' },
  { name: 'UserEditor', component: UserEditorScreen, title: 'Edit user', path: 'admin/users/edit' },
  { name: 'Warehouses', component: WarehousesScreen, title: 'Warehouses', path: 'admin/warehouses' },
  { name: 'WarehouseEditor', component: WarehouseEditorScreen, title: 'Warehouse', path: 'admin/warehouses/edit' },
  { name: 'Journals', component: JournalsScreen, title: 'Journals', path: 'admin/journals' },
  { name: 'JournalEditor', component: JournalEditorScreen, title: 'Journal', path: 'admin/journals/edit' },
  { name: 'Features', component: FeaturesScreen, title: 'Feature access', path: 'admin/features' },
  { name: 'Settings', component: SettingsScreen, title: 'Settings', path: 'admin/settings' },
  { name: 'Activity', component: ActivityScreen, title: 'Activity log', path: 'admin/activity' },
].map((screen) => ({ ...screen, isAllowed: ({ user }) => isAdmin(user) }));
