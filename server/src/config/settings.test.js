import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDatabaseUrl } from './database.js';
import { loadServerConfig } from './settings.js';

const REQUIRED_SETTINGS = { DATABASE_URL: 'postgresql:///roadtill', TOKEN_SECRET: 'x'.repeat(32) };

for (const [settings, message] of [
  [{ DATABASE_URL: '' }, /^DATABASE_URL is missing/],
  [{ DATABASE_URL: 'localhost/roadtill' }, /^DATABASE_URL is not a PostgreSQL URL/],
  [{ DATABASE_URL: 'postgresql://user:pass/word@localhost/roadtill' }, /^DATABASE_URL .*percent-encode/],
  [{ TOKEN_SECRET: undefined }, /^TOKEN_SECRET is missing/],
  [{ TOKEN_SECRET: 'x'.repeat(31) }, /^TOKEN_SECRET is too short.*32 or more/],
  [{ PORT: '70000' }, /^PORT must be/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must be the number of proxies/],
  [{ PUBLIC_URL: 'sales.example.com' }, /^PUBLIC_URL must start with/],
]) {
  test(`${Object.entries(settings)[0].join('=')} is refused with a message that names the setting`, () => {
    assert.throws(() => loadServerConfig({ ...REQUIRED_SETTINGS, ...settings }), { name: 'ConfigError', message });
  });
}

test('by default the server listens on loopback and trusts no proxy', () => {
  const { host, port, trustProxy } = loadServerConfig({ ...REQUIRED_SETTINGS, PORT: '' });
  assert.deepEqual({ host, port, trustProxy }, { host: '127.0.0.1', port: 3000, trustProxy: 0 });
});

test('a TCP database URL is decoded', () => {
  const options = parseDatabaseUrl('postgres://sales:p%40ss@db.example.com:6432/roadtill');
  assert.deepEqual(options, {
    host: 'db.example.com',
    port: 6432,
    user: 'sales',
    password: 'p@ss',
    database: 'roadtill',
  });
});

test('both forms of a socket database URL give the socket directory', () => {
  assert.equal(parseDatabaseUrl('postgresql:///roadtill?host=/run/pg').host, '/run/pg');
  assert.equal(parseDatabaseUrl('postgresql://%2Frun%2Fpg/roadtill').host, '/run/pg');
});
