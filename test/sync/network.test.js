import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { BEHAVIORS, createErrorResponse } from '../support/MemoryServer.js';
import { SyncFixture } from '../support/SyncFixture.js';
import { waitUntil } from '../support/waitUntil.js';

const PUSH_PATH = '/sync/push';
const PULL_PATH = '/sync/pull';

const getCounts = ({ state: { sync } }) => ({ pending: sync.pendingCount, failed: sync.failedCount });
const createPortalPage = (status) => () =>
  new Response('<html>Sign in to the Wi-Fi</html>', { status, headers: { 'Content-Type': 'text/html' } });

describe('a push', () => {
  const TRANSIENT_FAILURES = {
    'no connection': BEHAVIORS.offline,
    'status 500': () => createErrorResponse(500, 'internal', 'Try again.'),
    'status 429': () => createErrorResponse(429, 'too_many_requests', 'Try again.'),
    'a captive portal’s page': createPortalPage(200),
    'a captive portal’s page with status 401': createPortalPage(401),
    'a captive portal’s page with status 403': createPortalPage(403),
    'another service’s JSON': () => Response.json({ isLoggedIn: false }),
    'another service’s JSON error': () => Response.json({ error: 'blocked' }, { status: 400 }),
  };
  for (const [name, behavior] of Object.entries(TRANSIENT_FAILURES)) {
    it(`stays pending after ${name}`, async (context) => {
      const fixture = await SyncFixture.start(context);
      fixture.server.behavior = behavior;
      await fixture.commitAndSync(fixture.buildSale(5));
      assert.deepEqual(getCounts(fixture), { pending: 1, failed: 0 });
    });
  }

  it('stays pending after a timeout', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const fixture = await SyncFixture.start(context);
    fixture.server.behavior = BEHAVIORS.timeout;
    await fixture.client.commit(fixture.buildSale(5));
    await waitUntil(() => fixture.server.listRequests(PUSH_PATH).length === 1);
    context.mock.timers.tick(31_000);
    await waitUntil(() => fixture.state.sync.error);
    assert.deepEqual(getCounts(fixture), { pending: 1, failed: 0 });
  });

  it('does not keep the user from saving while the server is slow', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const fixture = await SyncFixture.start(context);
    fixture.server.behavior = BEHAVIORS.slow;
    await fixture.client.commit(fixture.buildSale(5));
    await waitUntil(() => fixture.server.listRequests(PUSH_PATH).length === 1);
    await fixture.client.commit(fixture.buildPayment(20));
    assert.equal(fixture.visibleBalance, 25);
  });

  it('is retried by itself, after delays that grow to a minute', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    context.mock.method(Math, 'random', () => 0.5);
    const fixture = await SyncFixture.start(context);
    fixture.server.behavior = BEHAVIORS.offline;
    await fixture.client.commit(fixture.buildSale(5));
    const delays = [];
    for (let previousError = null; delays.length < 7; previousError = fixture.state.sync.error) {
      await waitUntil(() => fixture.state.sync.error !== previousError);
      delays.push(Date.parse(fixture.state.sync.nextRetryAt) - fixture.company.time);
      context.mock.timers.tick(delays.at(-1));
    }
    assert.deepEqual(delays, [1500, 3000, 6000, 12_000, 24_000, 45_000, 45_000]);
  });

  it('posts once when its reply is lost', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.server.behavior = BEHAVIORS.losingReplies;
    await fixture.commitAndSync(fixture.buildSale(5));
    fixture.server.behavior = BEHAVIORS.normal;
    await fixture.client.syncNow();
    assert.deepEqual(
      [fixture.company.customer.balance, fixture.visibleBalance, getCounts(fixture).pending],
      [45, 45, 0],
    );
  });

  it('blocks the pull while its result is unknown', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.server.requests = [];
    fixture.server.setPathBehavior(PUSH_PATH, BEHAVIORS.losingReplies);
    await fixture.commitAndSync(fixture.buildSale(5));
    assert.deepEqual(fixture.server.listRequests(PULL_PATH), []);
  });

  it('keeps an applied sale in the queue until a pull is stored', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.server.setPathBehavior(PULL_PATH, BEHAVIORS.offline);
    await fixture.commitAndSync(fixture.buildSale(5));
    assert.deepEqual([fixture.visibleStock, fixture.server.listRequests(PUSH_PATH).length], [15, 1]);
  });

  it('never shows a sale twice or not at all on its way', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.goOffline();
    await fixture.client.commit(fixture.buildSale(5));
    const shownFigures = new Set();
    fixture.client.store.subscribe(() => shownFigures.add(`${fixture.visibleStock} ${fixture.visibleBalance}`));
    fixture.server.pageSize = 1;
    await fixture.goOnline();
    assert.deepEqual([...shownFigures], ['15 45']);
  });

  it('is narrowed down to the operation at fault when it is refused as a whole', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.goOffline();
    for (let amount = 1; amount <= 9; amount += 1) await fixture.client.commit(fixture.buildPayment(amount));
    fixture.server.setPathBehavior(PUSH_PATH, ({ body }, respond) =>
      body.operations.some(({ payload }) => payload.amount === 6) ? BEHAVIORS.refusing() : respond(),
    );
    await fixture.goOnline();
    const items = fixture.state.queueItems.map(({ amount, error }) => [amount, error.message]);
    assert.deepEqual(items, [[6, 'The server refused this.']]);
  });

  it('does not send an invoice whose edit was refused while narrowing', async (context) => {
    const fixture = await SyncFixture.start(context);
    const [confirm] = fixture.buildSale(5);
    await fixture.commitAndSync([confirm]);
    fixture.server.setPathBehavior(PUSH_PATH, ({ body }, respond) =>
      body.operations[0].type === 'order.confirm' ? BEHAVIORS.refusing() : respond(),
    );
    await fixture.commitAndSync(fixture.buildSale(7, { id: confirm.payload.id }));
    assert.deepEqual(fixture.listServerRecords('invoices'), []);
  });

  it('is split at the operation limit between commits', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.goOffline();
    await fixture.client.commit(Array.from({ length: 999 }, () => fixture.buildPayment(1)[0]));
    await fixture.client.commit(fixture.buildSale(5));
    await fixture.goOnline();
    assert.deepEqual(
      fixture.server.listRequests(PUSH_PATH).map(({ body }) => body.operations.length),
      [999, 2],
    );
  });

  it('is split by size', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.goOffline();
    for (let saleCount = 0; saleCount < 4; saleCount += 1) {
      const lines = Array.from({ length: 2000 }, () => fixture.company.buildLine(fixture.productId, 0.001));
      await fixture.client.commit(fixture.buildSale(1, { lines }));
    }
    await fixture.goOnline();
    const sizes = fixture.server.listRequests(PUSH_PATH).map(({ body }) => JSON.stringify(body).length);
    assert.deepEqual(
      sizes.map((size) => size < 1_000_000),
      [true, true],
    );
  });
});

describe('a pull', () => {
  it('follows a nudge', async (context) => {
    const fixture = await SyncFixture.start(context);
    const customerId = fixture.company.addCustomer({ name: 'Quay Stores' });
    fixture.server.sendNudge();
    await waitUntil(() => fixture.view.get('customers', customerId));
    assert.equal(fixture.view.get('customers', customerId).name, 'Quay Stores');
  });

  it('follows the app coming to the foreground', async (context) => {
    const fixture = await SyncFixture.start(context);
    const customerId = fixture.company.addCustomer({ name: 'Quay Stores' });
    fixture.device.bringToForeground();
    await waitUntil(() => fixture.view.get('customers', customerId));
    assert.equal(fixture.view.get('customers', customerId).name, 'Quay Stores');
  });

  it('gives the server’s time to a device whose clock is wrong', async (context) => {
    const fixture = await SyncFixture.start(context, ({ device }) => (device.clockOffsetMs = 3_600_000));
    assert.equal(fixture.client.getServerTime(), fixture.company.timestamp);
  });

  it('continues a first download with the page that failed', async (context) => {
    const fixture = await SyncFixture.start(context, ({ server }) => {
      server.pageSize = 5;
      server.setPathBehavior(PULL_PATH, ({ params }, respond) => (params.page ? BEHAVIORS.offline() : respond()));
    });
    assert.equal(fixture.state.session.status, 'downloading');
    fixture.server.behavior = BEHAVIORS.normal;
    await fixture.client.syncNow();
    const firstPages = fixture.server.listRequests(PULL_PATH).filter(({ params }) => !params.since && !params.page);
    assert.deepEqual([fixture.state.session.status, firstPages.length], ['ready', 1]);
  });
});
