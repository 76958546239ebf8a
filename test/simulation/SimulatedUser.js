import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { Random } from '@roadtill/dev/demo/Random.js';
import { issueOtp, requestOtp, verifyOtp } from '@roadtill/server';
import { TestDevice } from '../support/TestDevice.js';
import { ActionContext, NoCandidateError } from './actions/ActionContext.js';
import { performRandomAction } from './actions/index.js';
import { checkView } from './checks/checkView.js';
import { changeDeviceFaults, endDeviceFaults } from './deviceFaults.js';
import { FaultyNetwork } from './FaultyNetwork.js';
import { PASSWORD } from './setUpCompany.js';

const USER_FACING_ERROR_NAMES = ['RuleError', 'ApiError', 'NetworkError', 'StorageFullError', 'SignedOutError'];
const WAIT_FOR_SYNC_PERCENT = 25;

/** A person who works on one device, and remembers everything that it told them was saved. */
export class SimulatedUser {
  /** `{ operation, confirmedOrder?, isRetracted? }` by operation id. */
  savesById = new Map();
  /** The last payment saved in this round, which no pruning can have removed. */
  lastPaymentId = null;
  mayLackCache = true;

  constructor(episode, account) {
    this.episode = episode;
    this.account = account;
    this.tabCount = account.role === 'rep' ? 1 : 2;
    this.random = new Random(episode.seed, account.displayName);
    this.network = new FaultyNetwork(
      episode.server,
      new Random(episode.seed, account.displayName, 'network'),
      episode.tally,
    );
    this.device = new TestDevice(this.network);
  }

  listApps() {
    return [...this.device.runningApps];
  }

  pickApp() {
    return this.random.pickOne(this.listApps());
  }

  async takeStep() {
    await changeDeviceFaults(this);
    await this.launchApps();
    if (this.device.runningApps.size === 0) return;
    const app = this.pickApp();
    const actionCount =
      app.state.session.status === 'ready' ? this.random.nextInteger(1, this.episode.maxActionsPerStep) : 1;
    for (let actionIndex = 0; actionIndex < actionCount; actionIndex += 1) {
      try {
        await this.useApp(app);
      } catch (error) {
        if (!(error instanceof NoCandidateError)) this.assertUserFacing(app, error);
      }
    }
    const isWaiting = app.state.session.status !== 'ready' || this.random.nextBoolean(WAIT_FOR_SYNC_PERCENT);
    if (isWaiting) await app.client.syncNow();
    // Lets messages between tabs arrive.
    await setImmediate();
    if (app.state.sync.error) this.assertUserFacing(app, app.state.sync.error);
  }

  async useApp(app) {
    const { status, error } = app.state.session;
    if (status === 'broken') throw error;
    // Repeated attempts of a deactivated user would reach the server's sign-in limit.
    if (status === 'signedOut' && (await this.episode.isUserActive(this.account))) await this.signIn(app);
    if (status !== 'ready') return;
    this.mayLackCache = false;
    const context = new ActionContext(this, app);
    checkView(app.state, context.pickRecord('customers').id, this.lastPaymentId);
    await performRandomAction(context);
  }

  async commit(app, requests, options = {}) {
    let outcomes;
    try {
      outcomes = await app.client.commit(requests, options);
    } catch (error) {
      this.episode.tally.add('refusedOnDevice', error.code ?? error.name);
      if (error.code !== 'approval_required' || !this.device.isOnline) throw error;
      const otpRequestId = await this.obtainApproval(error.details);
      const approvedRequests = requests.map(({ type, payload }) => ({ type, payload: { ...payload, otpRequestId } }));
      outcomes = await app.client.commit(approvedRequests, options);
    }
    this.retract([...(options.withdraw ?? []), ...(options.replace ?? [])]);
    this.rememberSaves(outcomes.map(({ operation }) => operation));
  }

  async discard(app, queueItem) {
    const discardedOperations = await app.client.discard(queueItem);
    const lostDocument = discardedOperations.find(({ type }) =>
      /^(order\.invoice|payment\.record|return\.record)$/.test(type),
    );
    assert.equal(lostDocument, undefined, 'A sale, payment or return was discarded');
    this.retract(discardedOperations.map(({ id }) => id));
  }

  /** Ends every fault, and syncs until nothing is left that can be sent. */
  async recover() {
    await this.network.heal();
    await endDeviceFaults(this);
    await this.launchApps();
    const [app] = this.listApps();
    await app.client.syncNow();
    // A refused refresh signs out in the background. Reloading waits for that.
    await app.client.reload();
    if (app.state.session.status === 'signedOut') await this.signIn(app);
    await app.client.syncNow();
    await app.client.retry(...app.state.queueItems);
    await app.client.syncNow();
  }

  async launchApps() {
    while (this.device.runningApps.size < this.tabCount) {
      const app = await this.device.launch();
      const isDownloading = app.state.session.status === 'downloading';
      assert.ok(!isDownloading || this.mayLackCache, 'The cache was lost in a restart');
    }
  }

  signIn({ client }) {
    this.mayLackCache = true;
    return client.signIn({ email: this.account.email, password: PASSWORD });
  }

  async obtainApproval(approval) {
    const { server, admin } = this.episode;
    const { id } = await requestOtp(server.dependencies, this.account, approval);
    const { code } = await issueOtp(server.dependencies, admin, { id });
    await verifyOtp(server.dependencies, this.account, { id, code });
    return id;
  }

  rememberSaves(operations) {
    const confirmedOrder = operations.find(({ type }) => type === 'order.confirm')?.payload;
    for (const operation of operations) {
      this.episode.tally.add('saved', operation.type);
      this.savesById.set(operation.id, { operation, confirmedOrder });
      if (operation.type === 'payment.record') this.lastPaymentId = operation.payload.id;
    }
  }

  retract(operationIds) {
    for (const id of operationIds.filter((other) => this.savesById.has(other)))
      this.savesById.get(id).isRetracted = true;
  }

  assertUserFacing(app, error) {
    const isExpected =
      USER_FACING_ERROR_NAMES.includes(error.name) || (app.isKilled && error.name !== 'AssertionError');
    if (!isExpected) throw error;
  }
}
