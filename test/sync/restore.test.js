import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { killAtEachWrite } from '../support/killAtEachWrite.js';
import { BEHAVIORS } from '../support/MemoryServer.js';
import { SyncFixture } from '../support/SyncFixture.js';

/** Sells 1, takes a backup, sells 2 and takes 5.00, and restores the backup `dayCount` days later. */
async function startAfterRestore(context, dayCount = 2) {
  const fixture = await SyncFixture.start(context);
  await fixture.commitAndSync(fixture.buildSale(1));
  const backup = fixture.company.createBackup();
  fixture.company.addCustomer({ name: 'Added after the backup' });
  await fixture.commitAndSync(fixture.buildSale(2));
  fixture.company.advanceDays(dayCount);
  await fixture.client.syncNow();
  await fixture.commitAndSync(fixture.buildPayment(5));
  fixture.company.restore(backup);
  return fixture;
}

describe('after the server is restored from an older backup', () => {
  it('the documents made since come back, once each', async (context) => {
    const fixture = await startAfterRestore(context, 13);
    await fixture.client.syncNow();
    assert.deepEqual(
      [fixture.company.customer.balance, fixture.visibleBalance, fixture.state.queueItems],
      [22, 22, []],
    );
  });

  it('documents that posted more than 14 days ago do not come back', async (context) => {
    const fixture = await startAfterRestore(context, 15);
    await fixture.client.syncNow();
    assert.deepEqual([fixture.company.customer.balance, fixture.visibleBalance], [4, 4]);
  });

  it('they are sent before what is still queued', async (context) => {
    const fixture = await startAfterRestore(context);
    await fixture.commitAndSync(fixture.buildSale(3));
    assert.deepEqual(
      fixture.listServerRecords('invoices').map(({ total }) => total),
      [9, 18, 27],
    );
  });

  it('a document that gets a new number is flagged', async (context) => {
    const fixture = await startAfterRestore(context);
    fixture.company.sell(fixture.company.buildOrderWithTotal(100), fixture.company.otherRepId);
    await fixture.client.syncNow();
    assert.deepEqual(
      fixture.listServerRecords('orders').map(({ flags }) => flags),
      [[], [], ['renumbered']],
    );
  });

  it('records that the server lost leave the phone', async (context) => {
    const fixture = await startAfterRestore(context);
    await fixture.client.syncNow();
    assert.deepEqual(
      fixture.view.list('customers').map(({ name }) => name),
      ['Corner Pantry'],
    );
  });

  it('the rep keeps working while the fresh download fails', async (context) => {
    const fixture = await startAfterRestore(context);
    fixture.server.setPathBehavior('/sync/pull', BEHAVIORS.offline);
    await fixture.commitAndSync(fixture.buildSale(3));
    assert.deepEqual([fixture.state.session.status, fixture.visibleBalance], ['ready', 49]);
  });

  it('killing the app at any write of the recovery loses nothing', (context) =>
    killAtEachWrite({
      arrange: () => startAfterRestore(context),
      act: (fixture) => fixture.client.syncNow(),
      async verify(fixture) {
        assert.equal(fixture.visibleBalance, 22);
        await fixture.goOnline();
        assert.deepEqual([fixture.company.customer.balance, fixture.visibleBalance], [22, 22]);
      },
    }));
});
