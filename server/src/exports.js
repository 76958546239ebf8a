export { systemClock } from './config/clock.js';
export { connectDatabase, parseDatabaseUrl } from './config/database.js';
export { createLogger } from './config/logger.js';
export { createServer } from './createServer.js';
export { createPortalHandler } from './middlewares/portal.js';
export { migrateDatabase } from './migrations/index.js';
export { selectRecords, selectStoredRecords } from './services/records/selectRecords.js';
export { writeCompanyRecords } from './services/records/writeCompanyRecords.js';
export { pushOperations } from './services/sync/push.js';
