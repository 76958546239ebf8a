import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { migrateStorage } from '../../mobile/src/sync/storage/migrateStorage.js';
import { killAtEachWrite } from '../support/killAtEachWrite.js';
import { MemoryStorage } from '../support/MemoryStorage.js';
import { SyncFixture } from '../support/SyncFixture.js';

const MEGABYTE = 1024 * 1024;
const QUEUE_EVENT_KEY = /\/queue\/\d+\/\d+$/;
const CHUNK_KEY = /\/cache\/\w+\/\d+$/;

const findChunkKey = (storage, text) =>
  storage.findKeys(CHUNK_KEY).find((key) => storage.values.get(key).includes(text));

async function startOffline(context, prepare) {
  const fixture = await SyncFixture.start(context, prepare);
  fixture.goOffline();
  return fixture;
}

async function queuePayments(fixture, paymentCount) {
  for (let index = 0; index < paymentCount; index += 1) await fixture.client.commit(fixture.buildPayment(1));
}

/** Adds about 3 MB of paid sales that are too old for the working set. */
function addLargeHistory({ company }) {
  const productId = company.addProduct({ stock: 100_000, price: 1 });
  for (let saleCount = 0; saleCount < 160; saleCount += 1) {
    company.sell(company.buildOrder(Array.from({ length: 100 }, () => company.buildLine(productId, 1))));
  }
  company.submit(company.repId, 'payment.record', company.buildPayment(company.customer.balance));
  company.advanceDays(30);
}

describe('killing the app after each storage write in turn', () => {
  it('leaves the whole sale or none of it, and the whole sale once success was shown', (context) =>
    killAtEachWrite({
      async arrange() {
        const fixture = await startOffline(context);
        await fixture.client.drafts.save('order', { qty: 5 });
        return fixture;
      },
      act: (fixture) => fixture.client.commit(fixture.buildSale(5), { discardDraft: 'order' }),
      async verify(fixture, { hasSucceeded }) {
        const isSaved = hasSucceeded || fixture.state.sync.pendingCount > 0;
        const actual = [fixture.visibleBalance, fixture.visibleStock, await fixture.client.drafts.load('order')];
        assert.deepEqual(actual, isSaved ? [45, 15, undefined] : [0, 20, { qty: 5 }]);
      },
    }));

  it('of a sync shows the sale once and posts it once', (context) =>
    killAtEachWrite({
      async arrange() {
        const fixture = await startOffline(context);
        await fixture.client.commit(fixture.buildSale(5));
        return fixture;
      },
      act: (fixture) => fixture.goOnline(),
      async verify(fixture) {
        assert.deepEqual([fixture.visibleBalance, fixture.visibleStock], [45, 15]);
        await fixture.goOnline();
        assert.deepEqual(
          [fixture.company.customer.balance, fixture.visibleStock, fixture.state.queueItems],
          [45, 15, []],
        );
      },
    }));

  it('of the daily compaction keeps a failed sale and the running number', (context) =>
    killAtEachWrite({
      async arrange() {
        const fixture = await SyncFixture.start(context);
        await fixture.commitAndSync(fixture.buildPayment(5));
        await fixture.commitBeforeUserChange(fixture.buildSale(5), { warehouseIds: [] });
        fixture.company.advanceDays(2);
        return fixture;
      },
      act: (fixture) => fixture.client.syncNow(),
      async verify(fixture) {
        const [{ number }] = await fixture.client.commit(fixture.buildPayment(1));
        assert.deepEqual([fixture.visibleBalance, fixture.state.sync.failedCount, number.slice(-3)], [39, 1, '003']);
      },
    }));
});

describe('storage capped at 6 MB', () => {
  async function startWithQueuedDocuments(context) {
    const fixture = await startOffline(context, (prepared) => {
      prepared.device.storage.capacity = 6 * MEGABYTE;
      addLargeHistory(prepared);
    });
    assert.ok(fixture.device.storage.size > 3 * MEGABYTE);
    await queuePayments(fixture, 70);
    await fixture.restart();
    return fixture;
  }

  const fillStorage = ({ device: { storage } }) => storage.set('filler', 'x'.repeat(storage.capacity - storage.size));

  it('keeps 70 queued documents beside 3 MB of pulled data', async (context) => {
    const fixture = await startWithQueuedDocuments(context);
    assert.deepEqual([fixture.state.sync.pendingCount, fixture.visibleBalance], [70, -70]);
  });

  it('drops history to save a sale when it is full', async (context) => {
    const fixture = await startWithQueuedDocuments(context);
    await fillStorage(fixture);
    await fixture.client.commit(fixture.buildSale(5));
    await fixture.restart();
    await fixture.client.syncNow();
    assert.deepEqual([fixture.state.sync.pendingCount, fixture.visibleStock], [71, 15]);
    assert.equal(fixture.client.getCustomerHistory(fixture.company.customerId), undefined);
  });

  it('refuses a sale visibly when it is full and holds no history', async (context) => {
    const fixture = await startOffline(context);
    fixture.device.storage.capacity = 6 * MEGABYTE;
    await fillStorage(fixture);
    await assert.rejects(fixture.client.commit(fixture.buildSale(5)), /out of storage/);
    assert.equal(fixture.visibleStock, 20);
  });
});

describe('a small delta', () => {
  it('rewrites a small part of a large cache', async (context) => {
    const fixture = await SyncFixture.start(context, (prepared) => {
      for (let index = 0; index < 2000; index += 1) prepared.company.addProduct();
      addLargeHistory(prepared);
    });
    let writtenSize = 0;
    fixture.app.onWrite = (_key, value) => (writtenSize += value.length);
    await fixture.commitAndSync(fixture.buildSale(5));
    assert.ok(writtenSize < 150_000, `Wrote ${writtenSize} characters`);
  });
});

describe('damaged storage', () => {
  const DAMAGES = {
    missing: (storage, key) => storage.remove([key]),
    truncated: async (storage, key) => storage.set(key, (await storage.get(key)).slice(0, 20)),
    garbled: async (storage, key) => storage.set(key, '?'.repeat((await storage.get(key)).length)),
  };

  for (const [name, damage] of Object.entries(DAMAGES)) {
    it(`is downloaded again when a cache chunk is ${name}`, async (context) => {
      const fixture = await startOffline(context);
      const { storage } = fixture.device;
      await fixture.client.commit(fixture.buildSale(5));
      await damage(storage, findChunkKey(storage, 'Corner Pantry'));
      await fixture.restart();
      assert.equal(fixture.state.session.status, 'downloading');
      await fixture.goOnline();
      assert.deepEqual([fixture.visibleBalance, fixture.company.customer.balance], [45, 45]);
    });

    it(`costs only the history when a history chunk is ${name}`, async (context) => {
      const fixture = await startOffline(context, ({ company }) => {
        company.sell(company.buildOrderWithTotal(100));
        company.submit(company.repId, 'payment.record', company.buildPayment(100));
        company.advanceDays(30);
      });
      await damage(fixture.device.storage, findChunkKey(fixture.device.storage, 'PAY-000001'));
      await fixture.restart();
      await fixture.client.commit(fixture.buildSale(5));
      assert.deepEqual(
        [fixture.visibleStock, fixture.client.getCustomerHistory(fixture.company.customerId)],
        [15, undefined],
      );
    });

    it(`is an error, and is left as it is, when a queue event is ${name}`, async (context) => {
      const fixture = await startOffline(context);
      const { storage } = fixture.device;
      await queuePayments(fixture, 3);
      await damage(storage, storage.findKeys(QUEUE_EVENT_KEY)[1]);
      const expectedKeys = storage.findKeys(QUEUE_EVENT_KEY);
      await fixture.restart();
      await fixture.goOnline();
      assert.deepEqual([fixture.state.session.status, storage.findKeys(QUEUE_EVENT_KEY)], ['broken', expectedKeys]);
    });
  }

  it('opens again once the queue can be read', async (context) => {
    const fixture = await startOffline(context);
    const { storage } = fixture.device;
    await queuePayments(fixture, 1);
    const [key] = storage.findKeys(QUEUE_EVENT_KEY);
    const text = await storage.get(key);
    await DAMAGES.garbled(storage, key);
    await fixture.restart();
    await storage.set(key, text);
    await fixture.client.reload();
    assert.deepEqual([fixture.state.session.status, fixture.state.sync.pendingCount], ['ready', 1]);
  });
});

describe('the storage format', () => {
  it('runs each later migration once, in order', async () => {
    const storage = new MemoryStorage();
    const reachedVersions = [];
    const migrations = [2, 3].map((version) => async () => reachedVersions.push(version));
    await migrateStorage(storage, []);
    await migrateStorage(storage, migrations);
    await migrateStorage(storage, migrations);
    assert.deepEqual(reachedVersions, [2, 3]);
  });

  it('is refused when a later release wrote it', async () => {
    const storage = new MemoryStorage();
    await migrateStorage(storage, [async () => {}]);
    await assert.rejects(migrateStorage(storage, []), /Update the app/);
  });
});
