import { readdirSync } from 'node:fs';
import { MemoryServer } from '../../../test/support/MemoryServer.js';

// Each other file in this directory exports `addSamples(company)`, where `company` is core's TestCompany.
const sampleModules = readdirSync(__dirname)
  .filter((fileName) => fileName !== 'index.js')
  .map((fileName) => require(`./${fileName}`));

const COLLECTIONS_BY_IRREGULAR_PARAM = { itemId: 'reviewItems', groupId: 'listedGroups', documentId: 'stockDocuments' };

export function createSampleServer() {
  const server = new MemoryServer();
  for (const { addSamples } of sampleModules) addSamples(server.company);
  return server;
}

/** Returns screen params that name the first record of each collection: `{ customerId, orderId, ... }`. */
export function getSampleParams({ records }) {
  const regularEntries = records.listCollections().map((collection) => [collection.replace(/s$/, 'Id'), collection]);
  const entries = [...regularEntries, ...Object.entries(COLLECTIONS_BY_IRREGULAR_PARAM)];
  return Object.fromEntries(entries.map(([param, collection]) => [param, records.list(collection)[0].id]));
}
