import { FirstDownloadScreen } from './FirstDownloadScreen.js';
import { StorageProblemScreen } from './StorageProblemScreen.js';
import { SyncQueueScreen } from './SyncQueueScreen.js';

export { SyncToasts } from './SyncToasts.js';

export const syncScreens = [
  { name: 'SyncQueue', component: SyncQueueScreen, title: 'Sync queue', path: 'sync-queue' },
  {
    name: 'FirstDownload',
    component: FirstDownloadScreen,
    title: 'Downloading',
    path: 'download',
    gates: ['downloading'],
  },
  {
    name: 'StorageProblem',
    component: StorageProblemScreen,
    title: 'Storage problem',
    path: 'storage-problem',
    gates: ['broken'],
  },
];
