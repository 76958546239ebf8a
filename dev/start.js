// `npm run dev`, and with --phone `npm run dev:phone`: the real server, the demo company and the app.
import { parseArgs } from 'node:util';
import { migrateDatabase, systemClock } from '@roadtill/server';
import dotenv from 'dotenv';
import getPort, { portNumbers } from 'get-port';
import { seedDemoCompany } from './demo/seedDemoCompany.js';
import { formatBanner } from './server/banner.js';
import { buildWebBundle, createBundlerProxy, runExpo, waitForBundler } from './server/bundler.js';
import { assertNoOtherCompany, openDevDatabase } from './server/database.js';
import { findLanAddress } from './server/lanAddress.js';
import { startDevServer } from './server/startDevServer.js';

// Fixed, so that a signed-in browser stays signed in across restarts.
const TOKEN_SECRET = 'a-token-secret-for-the-demo-company-only';

const { phone: isPhoneMode } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;

function exitWithError(error) {
  console.error(`\n${error.message}`);
  process.exit(1);
}

/** Resolves once Metro listens. */
async function startBundler(workspace, port, args, env) {
  const options = { env, stdout: workspace === 'mobile' ? 'inherit' : 'ignore', stderr: 'inherit' };
  runExpo(workspace, ['start', '--port', String(port), ...args], options).then(() => process.exit(), exitWithError);
  await waitForBundler(`http://localhost:${port}`);
}

async function prepareWebApp(bundlerUrl) {
  const env = { EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY: process.env.GOOGLE_MAPS_WEB_KEY };
  await startBundler('dev', new URL(bundlerUrl).port, ['--localhost'], env);
  await buildWebBundle(bundlerUrl);
}

async function preparePhoneApp(serverPort) {
  const hostname = process.env.LAN_ADDRESS || findLanAddress();
  const serverUrl = `http://${hostname}:${serverPort}`;
  const port = await getPort({ port: portNumbers(8081, 8099) });
  const env = { ROADTILL_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: hostname };
  await startBundler('mobile', port, ['--dev-client', '--lan'], env);
  return { serverUrl, bundlerUrl: `http://${hostname}:${port}` };
}

async function startEverything() {
  const isDatabaseUrlExplicit = Boolean(process.env.DATABASE_URL);
  dotenv.config({ quiet: true });
  const database = await openDevDatabase(process.env.DATABASE_URL);
  // .env also configures `npm start`, so its database may be a real company's.
  if (process.env.DATABASE_URL && !isDatabaseUrlExplicit) await assertNoOtherCompany(database);
  await migrateDatabase(database);

  console.log('Preparing the demo company and building the app. The first start takes about a minute.');
  const port = Number(process.env.PORT) || (await getPort({ port: portNumbers(3000, 3099) }));
  const bundlerUrl = `http://localhost:${await getPort()}`;
  const [phoneUrls] = await Promise.all([
    isPhoneMode && preparePhoneApp(port),
    prepareWebApp(bundlerUrl),
    seedDemoCompany({ database, clock: systemClock }),
  ]);

  // The server starts last: the demo is simulated on a copy of the company, which a concurrent push would outdate.
  const publicUrl = `http://127.0.0.1:${port}`;
  const { mailbox } = await startDevServer({
    database,
    appHandler: createBundlerProxy(bundlerUrl),
    port,
    host: isPhoneMode ? '0.0.0.0' : '127.0.0.1',
    config: { tokenSecret: TOKEN_SECRET, publicUrl },
  });
  mailbox.on('message', ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`));
  console.log(formatBanner({ appUrl: `${publicUrl}/portal/`, phoneUrls }));
}

// Exiting ends the bundlers too, and PostgreSQL rolls back an unfinished transaction.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

await startEverything().catch(exitWithError);
