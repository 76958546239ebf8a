import assert from 'node:assert/strict';
import { buildStatement, COLLECTIONS } from '@roadtill/core';
import { selectRecords } from '@roadtill/server';
import { toMillionths } from '../exactArithmetic.js';
import { sumBalanceEffects } from './balances.js';

const MILLISECONDS_PER_DAY = 86_400_000;
const COMPLETE_COLLECTIONS = [
  'companies',
  'users',
  'customers',
  'products',
  'listedGroups',
  'promotions',
  'stockLevels',
];

const isOpen = ({ state, residual, unallocated }) =>
  ['draft', 'confirmed', 'open'].includes(state) || residual > 0 || unallocated > 0;

function checkCollection(syncedRecords, collection, serverRecords) {
  const serverRecordsById = new Map(serverRecords.map((record) => [record.id, record]));
  for (const record of syncedRecords.list(collection)) assert.deepEqual(record, serverRecordsById.get(record.id));
  for (const { id } of COMPLETE_COLLECTIONS.includes(collection) ? serverRecords : serverRecords.filter(isOpen)) {
    assert.ok(syncedRecords.get(collection, id), `The device lacks ${collection} ${id}`);
  }
}

function checkQueue({ queueItems, sync }) {
  assert.equal(sync.error, null);
  for (const { state, waitsFor, operation } of queueItems) {
    assert.ok(
      state === 'failed' || waitsFor,
      `${operation.type} ${operation.id} is still pending on a healthy network`,
    );
  }
}

async function checkStatement({ episode, random }, { client }, books) {
  const customerId = random.pickOne(books.customers).id;
  await client.requestHistory(customerId);
  const history = client.getCustomerHistory(customerId);
  const listBefore = (date) => (collection) =>
    books[collection].filter((record) => record.customerId === customerId && record.date < date);
  assert.equal(toMillionths(history.broughtForward), sumBalanceEffects(listBefore(history.from)));

  const getPastDate = (dayCount) =>
    new Date(episode.server.clock.now() - dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
  const range = {
    customerId,
    from: getPastDate(random.pickOne([3, 20, 360])),
    to: getPastDate(random.nextInteger(0, 2)),
  };
  const actual = buildStatement(client.getSyncedRecords(), { ...range, historyFrom: history.from });
  const expected = await client.api.get('/statements', range);
  const getFigures = ({ openingBalance, lines, closingBalance }) => ({ openingBalance, lines, closingBalance });
  assert.deepEqual(getFigures(actual), getFigures(expected));
  if (actual.ageing) assert.deepEqual(actual.ageing, expected.ageing);
  assert.equal(toMillionths(actual.openingBalance), sumBalanceEffects(listBefore(range.from)));
  episode.tally.add('checks', 'statements');
}

/** Checks that every tab of the user's device agrees with the server. */
export async function checkDevice(user, books) {
  const account = books.users.find(({ id }) => id === user.account.id);
  for (const collection of Object.keys(books).filter((name) => !COLLECTIONS[name].isServerOnly)) {
    const serverRecords = await selectRecords(user.episode.server.database, { user: account, collection });
    for (const { state } of user.listApps()) checkCollection(state.syncedRecords, collection, serverRecords);
  }
  for (const app of user.listApps()) {
    checkQueue(app.state);
    await checkStatement(user, app, books);
  }
}
