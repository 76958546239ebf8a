import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { BEHAVIORS, TEST_PASSWORD } from '../support/MemoryServer.js';
import { SyncFixture } from '../support/SyncFixture.js';
import { waitUntil } from '../support/waitUntil.js';

const DAY_MS = 86_400_000;

const getStatus = (fixture) => fixture.state.session.status;

async function restartOfflineAfterDays(fixture, dayCount) {
  fixture.goOffline();
  fixture.device.clockOffsetMs = dayCount * DAY_MS;
  await fixture.restart();
}

describe('a 401', () => {
  it('leads to one refresh, shared by parallel requests', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.server.expireAccessTokens();
    await Promise.all([fixture.client.api.get('/sync/pull'), fixture.client.api.get('/sync/pull')]);
    assert.equal(fixture.server.listRequests('/auth/refresh').length, 1);
  });

  it('does not sign out when the refresh gets no reply', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.server.expireAccessTokens();
    fixture.server.setPathBehavior('/auth/refresh', BEHAVIORS.losingReplies);
    await fixture.commitAndSync(fixture.buildSale(5));
    assert.deepEqual([getStatus(fixture), fixture.state.sync.pendingCount], ['ready', 1]);
  });

  it('on the live connection signs a deactivated user out at once', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.updateRep({ active: false });
    for (const socket of fixture.server.sockets) socket.onclose({ code: 4401 });
    await waitUntil(() => getStatus(fixture) !== 'ready');
    assert.equal(getStatus(fixture), 'signedOut');
  });

  it('signs a deactivated user out with the reason, and keeps the queue', async (context) => {
    const fixture = await SyncFixture.start(context);
    await fixture.commitBeforeUserChange(fixture.buildSale(5), { active: false });
    await waitUntil(() => getStatus(fixture) === 'signedOut');
    const { signedOutReason, waitingQueues } = fixture.state.session;
    assert.deepEqual([signedOutReason, waitingQueues[0].count], ['Your session has ended. Sign in again.', 1]);
  });
});

describe('an offline session', () => {
  it('resumes after 7 days', async (context) => {
    const fixture = await SyncFixture.start(context);
    await restartOfflineAfterDays(fixture, 7);
    assert.equal(getStatus(fixture), 'ready');
  });

  it('ends after more than 7 days', async (context) => {
    const fixture = await SyncFixture.start(context);
    await restartOfflineAfterDays(fixture, 7.01);
    assert.equal(getStatus(fixture), 'signedOut');
  });

  it('is not extended by turning the clock back', async (context) => {
    const fixture = await SyncFixture.start(context);
    for (const clockDay of [3, 0, 4.5]) await restartOfflineAfterDays(fixture, clockDay);
    assert.equal(getStatus(fixture), 'signedOut');
  });

  it('survives a correction of the clock by an hour', async (context) => {
    const fixture = await SyncFixture.start(context);
    await restartOfflineAfterDays(fixture, -1 / 24);
    assert.equal(getStatus(fixture), 'ready');
  });

  it('ends while the app stays open', async (context) => {
    context.mock.timers.enable({ apis: ['setInterval'] });
    const fixture = await SyncFixture.start(context);
    fixture.goOffline();
    fixture.device.clockOffsetMs = 8 * DAY_MS;
    context.mock.timers.tick(60_000);
    await waitUntil(() => getStatus(fixture) === 'signedOut');
    assert.match(fixture.state.session.signedOutReason, /7 days/);
  });

  it('starts its 7 days again at each sync', async (context) => {
    const fixture = await SyncFixture.start(context);
    await restartOfflineAfterDays(fixture, 6);
    await fixture.goOnline();
    await restartOfflineAfterDays(fixture, 12);
    assert.equal(getStatus(fixture), 'ready');
  });

  it('is renewed after 7 days when the server confirms it', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.company.advanceDays(9);
    await fixture.restart();
    assert.equal(getStatus(fixture), 'ready');
  });
});

describe('signing out', () => {
  async function signOutWithQueuedSale(context) {
    const fixture = await SyncFixture.start(context);
    fixture.goOffline();
    await fixture.client.commit(fixture.buildSale(5));
    await fixture.client.signOut();
    await fixture.goOnline();
    return fixture;
  }

  it('leaves no token, password or pulled record on the device', async (context) => {
    const { device } = await signOutWithQueuedSale(context);
    assert.equal(device.secrets.size, 0);
    assert.doesNotMatch([...device.storage.values.values()].join(), new RegExp(`${TEST_PASSWORD}|Corner Pantry`));
  });

  it('keeps the queue from the next user', async (context) => {
    const fixture = await signOutWithQueuedSale(context);
    await fixture.signIn(fixture.company.otherRepId);
    assert.deepEqual([fixture.state.queueItems, fixture.listServerRecords('orders')], [[], []]);
  });

  it('syncs the queue when its user is back', async (context) => {
    const fixture = await signOutWithQueuedSale(context);
    await fixture.signIn(fixture.company.otherRepId);
    await fixture.client.signOut();
    await fixture.signIn(fixture.company.repId);
    assert.deepEqual(
      fixture.listServerRecords('invoices').map(({ repId }) => repId),
      [fixture.company.repId],
    );
  });
});

describe('the server’s address', () => {
  const ADDRESSES = {
    ' sales.example.com ': 'https://sales.example.com',
    'Https://sales.example.com/': 'https://sales.example.com',
    'https://portal.example.com/portal/orders': 'https://portal.example.com',
    'http://192.0.2.7:3000': 'http://192.0.2.7:3000',
  };
  for (const [address, expectedUrl] of Object.entries(ADDRESSES)) {
    it(`is stored as ${expectedUrl} when typed as "${address}"`, async (context) => {
      const fixture = await SyncFixture.start(context);
      await fixture.client.signOut();
      await fixture.client.setServerUrl(address);
      await fixture.restart();
      assert.equal(fixture.state.session.serverUrl, expectedUrl);
    });
  }

  it('is refused when it is an e-mail address', async (context) => {
    const fixture = await SyncFixture.start(context);
    await assert.rejects(fixture.client.setServerUrl('rep@example.com'), { code: 'invalid' });
  });
});
