export { ApiClient, buildOperation } from './ApiClient.js';
export { CompanyFixture } from './CompanyFixture.js';
export { countQueries } from './queryCounting.js';
export { TestClock } from './TestClock.js';
export { createEmptyDatabase, createTestDatabase } from './testDatabase.js';
export { startTestServer, TEST_TOKEN_SECRET } from './testServer.js';
