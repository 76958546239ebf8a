// `npm run screenshots`: captures every screen in every state, and fails on what docs/screenshots.md lists.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { runExpo } from '@roadtill/dev/server/bundler.js';
import { getChromiumLaunchOptions } from '@roadtill/dev/server/chromium.js';
import { startDevServer } from '@roadtill/dev/server/startDevServer.js';
import { createPortalHandler, systemClock } from '@roadtill/server';
import { createTestDatabase } from '@roadtill/server/test';
import { Device } from '../journeys/support/Device.js';
import { captureSession } from './captureSession.js';
import { parseOptions } from './options.js';
import { findSamples } from './samples.js';
import { SHOTS } from './shots.js';
import { STATES } from './states.js';

const outputDirectory = path.join(import.meta.dirname, '../../screenshots');

const report = {
  fileCount: 0,
  problemCount: 0,
  addProblems(label, problems) {
    this.problemCount += problems.length;
    for (const problem of problems) console.error(`${label}: ${problem}`);
  },
};

async function exportBundle() {
  const bundleDirectory = path.join(outputDirectory, 'bundle');
  console.log('Building the app');
  await runExpo('dev', ['export', '--platform', 'web', '--output-dir', bundleDirectory]);
  return bundleDirectory;
}

async function reportUnlistedScreens(browser, server) {
  const device = await Device.create(browser, server.url);
  await device.goto();
  const screenNames = await device.page.evaluate(() => window.roadtillDev.screenNames);
  await device.page.context().close();
  for (const name of screenNames) {
    if (!SHOTS.some(({ screen }) => screen === name)) report.addProblems(name, ['It has no entry in shots.js.']);
  }
}

/** Adds `params` to each shot, and leaves out those whose record is missing, which only the empty state may lack. */
function resolveShots(shots, samples, stateName) {
  return shots.flatMap((shot) => {
    const params = shot.getParams?.(samples) ?? {};
    const missingName = Object.keys(params).find((name) => params[name] === undefined);
    if (!missingName) return { ...shot, params };
    if (stateName !== 'empty') report.addProblems(`${stateName}/${shot.screen}`, [`No sample for "${missingName}".`]);
    return [];
  });
}

async function captureStates(browser, server, { shots: selectedShots, stateNames, viewports }) {
  const companiesByFactory = new Map();
  for (const stateName of stateNames) {
    const { createCompany } = STATES[stateName];
    if (!companiesByFactory.has(createCompany)) companiesByFactory.set(createCompany, await createCompany(server));
    const company = companiesByFactory.get(createCompany);
    const samples = await findSamples(company);
    const stateShots = resolveShots(selectedShots, samples, stateName);
    for (const sessionName of new Set(stateShots.map(({ session }) => session))) {
      console.log(`Capturing ${stateName} as ${sessionName}`);
      const shots = stateShots.filter(({ session }) => session === sessionName);
      await captureSession({
        browser,
        company,
        samples,
        sessionName,
        shots,
        viewports,
        stateName,
        outputDirectory,
        report,
      });
    }
  }
}

const options = parseOptions();
const appHandler = createPortalHandler({ portalDirectory: options.bundleDirectory ?? (await exportBundle()) });
const { database, drop } = await createTestDatabase();
let server, browser;
try {
  server = await startDevServer({ database, appHandler, clock: systemClock });
  browser = await chromium.launch(getChromiumLaunchOptions());
  await reportUnlistedScreens(browser, server);
  await captureStates(browser, server, options);
} finally {
  await browser?.close();
  await server?.close();
  await drop();
}
console.log(`${report.fileCount} screenshots in ${outputDirectory}, ${report.problemCount} problems`);
process.exitCode = report.problemCount > 0 ? 1 : 0;
