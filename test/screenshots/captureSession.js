import path from 'node:path';
import { listAxeFindings } from '../journeys/support/accessibility.js';
import { Device } from '../journeys/support/Device.js';
import { listOverflows, listSmallTargets } from './layoutChecks.js';
import {
  getOpenScreenName,
  hasActiveQuery,
  openScreen,
  openSheet,
  scrollToEnd,
  waitForPreview,
  waitForQueries,
  waitForStableDom,
} from './page.js';
import { SESSIONS } from './sessions.js';
import { STATES } from './states.js';

const WIDE_LAYOUT_WIDTH = 900;
const ACTION_TIMEOUT_MS = 20_000;

const getShotName = ({ screen, variant }) => (variant ? `${screen}.${variant}` : screen);

/** The two layouts have different navigators, so a screen is opened once for each and then only resized. */
function groupByLayout(viewports) {
  const isWide = ({ width }) => width >= WIDE_LAYOUT_WIDTH;
  return [viewports.filter((viewport) => !isWide(viewport)), viewports.filter(isWide)].filter(({ length }) => length);
}

async function applyViewport(page, { width, height, colorScheme = 'light' }) {
  await Promise.all([page.setViewportSize({ width, height }), page.emulateMedia({ colorScheme })]);
}

async function captureShot(device, shot, viewports, { stateName, outputDirectory, report }) {
  const { page } = device;
  const { needsQuery, isPending } = STATES[stateName];
  await applyViewport(page, viewports[0]);
  await openScreen(page, { name: shot.screen, params: shot.params });
  await waitForStableDom(page);
  const openName = await getOpenScreenName(page);
  if (openName !== shot.screen) throw new Error(`Session "${shot.session}" cannot reach it, and shows ${openName}.`);
  if (needsQuery && !(await hasActiveQuery(page))) return;
  if (!isPending) await waitForQueries(page);
  await waitForPreview(page);
  if (shot.sheetButton) await openSheet(page, shot.sheetButton);

  for (const viewport of viewports) {
    const fileName = `${stateName}/${getShotName(shot)}-${viewport.name}.png`;
    await applyViewport(page, viewport);
    if (viewport.isScrolledToEnd) await scrollToEnd(page);
    await waitForStableDom(page);
    await page.screenshot({ path: path.join(outputDirectory, fileName) });
    report.fileCount++;
    for (const listProblems of [listAxeFindings, listSmallTargets, listOverflows])
      report.addProblems(fileName, await listProblems(page));
  }
  if (shot.sheetButton) await page.keyboard.press('Escape');
}

/** Takes `shots` on one device, and adds what is wrong with them to `options.report`. */
export async function captureSession({ browser, company, samples, sessionName, shots, viewports, ...options }) {
  const { stateName, report } = options;
  const device = await Device.create(browser, company.server.url);
  device.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await SESSIONS[sessionName](device, company, samples);
  await STATES[stateName].apply?.(device);

  for (const layoutViewports of groupByLayout(viewports)) {
    await applyViewport(device.page, layoutViewports[0]);
    await waitForStableDom(device.page);
    for (const shot of shots) {
      const label = `${stateName}/${getShotName(shot)}`;
      await captureShot(device, shot, layoutViewports, options).catch(({ message }) =>
        report.addProblems(label, [message]),
      );
      report.addProblems(label, device.listUnexpectedErrors());
      device.consoleErrors.length = 0;
    }
  }
  await device.page.context().close();
}
