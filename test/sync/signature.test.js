import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { BEHAVIORS } from '../support/MemoryServer.js';
import { SyncFixture } from '../support/SyncFixture.js';

const IMAGE = Buffer.from('image bytes');
const BASE64_IMAGE = IMAGE.toString('base64');
const DATA_URI = `data:image/png;base64,${BASE64_IMAGE}`;

const getSignatureUrl = ({ view, company }) => view.get('users', company.repId).signatureUrl;

describe('a signature', () => {
  it('can be shown as soon as it is saved offline', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.goOffline();
    await fixture.client.saveSignature(BASE64_IMAGE);
    assert.equal(await fixture.client.loadSignatureImage(getSignatureUrl(fixture)), DATA_URI);
  });

  it('is uploaded in queue order, so each order keeps the one it was signed with', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.goOffline();
    const firstUrl = getSignatureUrl(fixture);
    await fixture.client.commit(fixture.buildSale(1));
    await fixture.client.saveSignature(BASE64_IMAGE);
    const secondUrl = getSignatureUrl(fixture);
    await fixture.client.commit(fixture.buildSale(2));
    await fixture.goOnline();
    assert.deepEqual(
      fixture.listServerRecords('orders').map(({ signatureUrl }) => signatureUrl),
      [firstUrl, secondUrl],
    );
  });

  it('stays queued when its upload fails', async (context) => {
    const fixture = await SyncFixture.start(context);
    fixture.server.setPathBehavior('/media/signature', BEHAVIORS.offline);
    await fixture.client.saveSignature(BASE64_IMAGE);
    await fixture.client.syncNow();
    await fixture.restart();
    assert.deepEqual(
      fixture.state.queueItems.map(({ label, state }) => [label, state]),
      [['Signature', 'pending']],
    );
  });

  it('on another rep’s order is available offline', async (context) => {
    const fixture = await SyncFixture.start(context);
    const { company } = fixture;
    const signatureUrl = company.saveSignature(company.otherRepId, randomUUID(), IMAGE);
    company.sell(company.buildOrderWithTotal(10), company.otherRepId);
    await fixture.client.syncNow();
    fixture.goOffline();
    await fixture.restart();
    assert.equal(await fixture.client.loadSignatureImage(signatureUrl), DATA_URI);
  });

  it('of the user is available offline when the signal is lost before the history arrives', async (context) => {
    const fixture = await SyncFixture.start(context, ({ company, server }) => {
      company.saveSignature(company.repId, randomUUID(), IMAGE);
      server.setPathBehavior('/sync/history', BEHAVIORS.offline);
    });
    fixture.goOffline();
    assert.equal(await fixture.client.loadSignatureImage(getSignatureUrl(fixture)), DATA_URI);
  });

  it('is refused above 1 MB', async (context) => {
    const fixture = await SyncFixture.start(context);
    const oversizedImage = Buffer.alloc(1024 * 1024 + 1).toString('base64');
    await assert.rejects(fixture.client.saveSignature(oversizedImage), { code: 'limit_exceeded' });
  });
});
