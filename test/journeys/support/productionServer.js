import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { expect } from '@playwright/test';
import { createEmptyDatabase } from '@roadtill/server/test';
import { execa } from 'execa';
import getPort from 'get-port';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');
const START_TIMEOUT_MS = 60_000;

/** Builds the portal and runs the production server on a throw-away database, with no stand-in. */
export async function startProductionServer() {
  const database = await createEmptyDatabase();
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: database.url,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    // Empty values keep a developer's .env from sending real mail or loading Google's map.
    SMTP_URL: '',
    GOOGLE_MAPS_WEB_KEY: '',
  };
  const runCommand = execa({ cwd: REPOSITORY_DIRECTORY, env });
  const serverProcess = runCommand('node', ['server/src/index.js'], {
    stdout: 'ignore',
    stderr: 'inherit',
    reject: false,
  });

  /** Runs `npm run create-company`, and returns its Admin's login. */
  async function createCompany(name) {
    const login = {
      email: `owner@${randomBytes(4).toString('hex')}.example`,
      password: randomBytes(12).toString('hex'),
    };
    const options = ['--name', name, '--currency', 'USD', '--time-zone', 'UTC', '--admin-email', login.email];
    await runCommand('npm', ['run', 'create-company', '--', ...options], { input: login.password });
    return login;
  }

  async function stop() {
    serverProcess.kill();
    await serverProcess;
    await database.drop();
  }

  try {
    await runCommand('npm', ['run', 'build']);
    await expect(async () => expect((await fetch(`${url}/health`)).status).toBe(200)).toPass({
      timeout: START_TIMEOUT_MS,
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, createCompany, stop };
}
