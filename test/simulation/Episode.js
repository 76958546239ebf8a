import assert from 'node:assert/strict';
import { Random } from '@roadtill/dev/demo/Random.js';
import { listTables, pushOperations, selectStoredRecords } from '@roadtill/server';
import { buildOperation } from '@roadtill/server/test';
import { checkBooks } from './checks/checkBooks.js';
import { checkDayCloses } from './checks/checkDayCloses.js';
import { checkDevice } from './checks/checkDevice.js';
import { checkSaves } from './checks/checkSaves.js';
import { setUpCompany } from './setUpCompany.js';
import { SimulatedUser } from './SimulatedUser.js';

const REGIONS = [
  { currency: 'JPY', decimals: 0, timeZone: 'Asia/Tokyo' },
  { currency: 'USD', decimals: 2, timeZone: 'America/Los_Angeles' },
  { currency: 'KWD', decimals: 3, timeZone: 'Asia/Kuwait' },
];
// A step's actions are saved faster than the network answers, so more of them make longer queues.
const MAX_ACTIONS_PER_STEP = [3, 10, 30];
const STEPS_PER_ROUND = 15;
const ROUNDS_PER_CHECKPOINT = 4;
const HOUR_MS = 3_600_000;
// Long enough to expire tokens and offline sessions, and to age documents out of the working set.
const HOURS_BETWEEN_ROUNDS = [1, 1, 5, 30];
const DAYS_BETWEEN_CHECKPOINTS = [1, 9, 20, 50, 390];
const ERROR_LOG_LEVEL = 50;

/** The life of one company: its users work at the same time under faults, with checkpoints on a healthy network. */
export class Episode {
  users = [];

  constructor({ server, seed, tally }) {
    Object.assign(this, { server, seed, tally }, REGIONS[seed % REGIONS.length]);
    this.random = new Random(seed);
    this.maxActionsPerStep = MAX_ACTIONS_PER_STEP[Math.floor(seed / REGIONS.length) % MAX_ACTIONS_PER_STEP.length];
  }

  /** Runs until the users have saved at least `operationCount` operations. */
  async run(operationCount) {
    const accounts = await setUpCompany(this.server, this);
    [this.admin] = accounts;
    this.users = accounts.map((account) => new SimulatedUser(this, account));
    await this.runForEachUser((user) => user.recover());
    const isUnfinished = () => this.users.reduce((count, user) => count + user.savesById.size, 0) < operationCount;
    while (isUnfinished()) {
      for (const { network } of this.users) network.isFaulty = true;
      for (let roundIndex = 0; roundIndex < ROUNDS_PER_CHECKPOINT && isUnfinished(); roundIndex += 1)
        await this.runRound();
      await this.runCheckpoint();
    }
  }

  stop() {
    return this.runForEachUser(async ({ device, network }) => {
      await device.shutDown();
      await network.heal();
    });
  }

  async runRound() {
    this.server.clock.advance(this.random.pickOne(HOURS_BETWEEN_ROUNDS) * HOUR_MS);
    await this.runForEachUser(async (user) => {
      user.lastPaymentId = null;
      for (let stepIndex = 0; stepIndex < STEPS_PER_ROUND; stepIndex += 1) await user.takeStep();
    });
  }

  async runCheckpoint() {
    this.server.clock.advance(this.random.pickOne(DAYS_BETWEEN_CHECKPOINTS) * 24 * HOUR_MS);
    await this.runForEachUser(({ network }) => network.heal());
    // The Admin's queue may still hold a deactivation.
    await this.users[0].recover();
    await this.restoreAccess();
    await this.runForEachUser((user) => user.recover());
    await this.syncUntilIdle();

    const books = await this.loadBooks();
    checkBooks(books, this.decimals);
    checkDayCloses(books);
    await this.runForEachUser(async (user) => {
      checkSaves(books, user, this.decimals);
      await checkDevice(user, books);
      const failures = user.listApps()[0].state.queueItems.filter(({ error }) => error);
      for (const { error } of failures) this.tally.add('failedOnServer', error.code);
    });
    assert.deepEqual(
      this.server.logEntries.splice(0).filter(({ level }) => level >= ERROR_LOG_LEVEL),
      [],
    );
    this.tally.add('checks', 'checkpoints');
  }

  /** A pull can release held operations, so one device's sync can give another something new to pull. */
  async syncUntilIdle() {
    const apps = this.users.flatMap((user) => user.listApps());
    const describeProgress = () =>
      apps.map(({ state }) => [state.pulledAt, state.sync.pendingCount, state.sync.failedCount]).join();
    let previousProgress;
    do {
      previousProgress = describeProgress();
      await Promise.all(apps.map(({ client }) => client.syncNow()));
    } while (describeProgress() !== previousProgress);
  }

  /** Lets every user sync and read statements, which the checks need. */
  restoreAccess() {
    const operations = [
      ...this.users.map(({ account }) => buildOperation('user.update', { id: account.id, active: true })),
      buildOperation('feature.set', { feature: 'statements', roles: ['admin', 'manager', 'rep'] }),
    ];
    return pushOperations(this.server.dependencies, this.admin, { deviceId: 'checkpoint', operations });
  }

  async isUserActive({ id, companyId }) {
    const users = await selectStoredRecords(this.server.database, { companyId, collection: 'users' });
    return users.find((user) => user.id === id).active;
  }

  async loadBooks() {
    const books = {};
    for (const { collection } of listTables()) {
      books[collection] = await selectStoredRecords(this.server.database, {
        companyId: this.admin.companyId,
        collection,
      });
    }
    return books;
  }

  /** Waits for every user before it reports a failure, so that nobody is still working when the episode stops. */
  async runForEachUser(task) {
    const results = await Promise.allSettled(this.users.map(task));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }
}
