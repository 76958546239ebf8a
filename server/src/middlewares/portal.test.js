import assert from 'node:assert/strict';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { createTestDatabase, startTestServer } from '../../test/index.js';

let testDatabase;
let portalDirectory;

before(async () => {
  testDatabase = await createTestDatabase();
  portalDirectory = await mkdtemp(join(tmpdir(), 'roadtill-portal-'));
  await copyFile(new URL('../../../portal/public/index.html', import.meta.url), join(portalDirectory, 'index.html'));
  await mkdir(join(portalDirectory, '_expo'));
  await writeFile(join(portalDirectory, '_expo/index-1a2b.js'), 'start();');
});
after(async () => {
  await rm(portalDirectory, { recursive: true });
  await testDatabase.drop();
});

async function startPortal(context, config) {
  const server = await startTestServer({ databaseUrl: testDatabase.url, config: { portalDirectory, ...config } });
  context.after(() => server.stop());
  return server.api;
}

test('the root redirects to the portal', async (context) => {
  const api = await startPortal(context);
  assert.equal((await api.request('/', { redirect: 'manual' })).headers.get('location'), '/portal/');
});

test('an address inside the app gets the page, under a policy that names no other host', async (context) => {
  const api = await startPortal(context);
  const { body, headers } = await api.get('/portal/customers/42');
  assert.match(body, /id="root"/);
  assert.match(headers.get('content-security-policy'), /script-src 'self';/);
  assert.doesNotMatch(headers.get('content-security-policy'), /https:/);
});

test('a Maps key reaches the page and allows Google Maps', async (context) => {
  const api = await startPortal(context, { googleMapsWebKey: 'web-key_1' });
  const { body, headers } = await api.get('/portal');
  assert.match(body, /name="google-maps-key" content="web-key_1"/);
  assert.match(headers.get('content-security-policy'), /script-src 'self' https:\/\/maps.googleapis.com/);
});

test('a hashed file is cached as immutable', async (context) => {
  const api = await startPortal(context);
  const { body, headers } = await api.get('/portal/_expo/index-1a2b.js');
  assert.equal(body, 'start();');
  assert.match(headers.get('cache-control'), /immutable/);
});

test('a missing script is a 404 and not the page', async (context) => {
  const api = await startPortal(context);
  assert.equal((await api.get('/portal/_expo/index-0000.js')).status, 404);
});

test('a portal that is not built says how to build it', async (context) => {
  const api = await startPortal(context, { portalDirectory: join(portalDirectory, 'missing') });
  assert.match((await api.get('/portal')).body, /npm run build/);
});
