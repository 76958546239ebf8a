export { ApiError, NetworkError, StorageFullError } from '../sync/index.js';
export { useClient } from './client.js';
export { useDocumentSyncState, useQueue, useQueuedOperation, useSyncStatus } from './queue.js';
export { useIndexedRecords, useRecord, useRecords, useRecordView, useSyncedRecords } from './records.js';
export { useCustomerHistory, useServerQuery, useSignatureImage } from './server.js';
export { ServicesContext, useServices } from './services.js';
export { useCompany, useFeature, useFormatters, useSessionState, useToday, useUser } from './session.js';
export { StoreProvider } from './StoreProvider.js';
export { useDocument } from './useDocument.js';
