import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { BEHAVIORS } from '../support/MemoryServer.js';
import { SyncFixture } from '../support/SyncFixture.js';
import { waitUntil } from '../support/waitUntil.js';

async function startTwoTabs(context) {
  const fixture = await SyncFixture.start(context);
  fixture.goOffline();
  return { fixture, otherTab: await fixture.device.launch() };
}

describe('two tabs', () => {
  it('get different TMP numbers for simultaneous commits', async (context) => {
    const { fixture, otherTab } = await startTwoTabs(context);
    const commits = [fixture, otherTab].map(({ client }) => client.commit(fixture.buildPayment(1)));
    const runningNumbers = (await Promise.all(commits)).map(([{ number }]) => number.slice(-3));
    assert.deepEqual(runningNumbers, ['001', '002']);
  });

  it('cannot both sell the last units', async (context) => {
    const { fixture, otherTab } = await startTwoTabs(context);
    const commits = [fixture, otherTab].map(({ client }) => client.commit(fixture.buildSale(20)));
    const statuses = (await Promise.allSettled(commits)).map(({ status }) => status);
    assert.deepEqual(statuses, ['fulfilled', 'rejected']);
  });

  it('show each other’s commits', async (context) => {
    const { fixture, otherTab } = await startTwoTabs(context);
    await otherTab.client.commit(fixture.buildSale(5));
    await waitUntil(() => fixture.state.sync.pendingCount === 1);
    assert.equal(fixture.visibleStock, 15);
  });

  it('push the queue once', async (context) => {
    const { fixture, otherTab } = await startTwoTabs(context);
    await otherTab.client.commit(fixture.buildSale(5));
    await Promise.all([fixture.goOnline(), otherTab.client.syncNow()]);
    assert.equal(fixture.server.listRequests('/sync/push').length, 1);
  });

  it('keep a commit of the tab that missed the other’s compaction', async (context) => {
    const { fixture, otherTab } = await startTwoTabs(context);
    fixture.device.events.removeAllListeners();
    await fixture.client.commit(fixture.buildSale(5));
    fixture.company.advanceDays(2);
    await fixture.goOnline();
    fixture.goOffline();
    await otherTab.client.commit(fixture.buildSale(3));
    await fixture.restart();
    assert.equal(fixture.visibleStock, 12);
  });

  it('keep a sale that is saved during a pull while the cache disappears', async (context) => {
    const fixture = await SyncFixture.start(context);
    const { storage } = fixture.device;
    fixture.server.setPathBehavior('/sync/pull', async (_request, respond) => {
      fixture.server.behavior = BEHAVIORS.normal;
      await fixture.client.commit(fixture.buildSale(5));
      // Signing out in another tab does this before its message arrives.
      await storage.remove(storage.findKeys(/\/cache\//));
      return respond();
    });
    await fixture.client.syncNow();
    await fixture.client.syncNow();
    assert.equal(fixture.company.customer.balance, 45);
  });

  it('sign out together', async (context) => {
    const { fixture, otherTab } = await startTwoTabs(context);
    await otherTab.client.signOut();
    await waitUntil(() => fixture.state.session.status === 'signedOut');
    await assert.rejects(fixture.client.commit(fixture.buildSale(5)), { name: 'SignedOutError' });
  });
});
