import { readFile } from 'node:fs/promises';
import { expect, test } from './support/index.js';

/** Opens the app, and returns its page with a handle to the portal's own services. */
async function openServices(openDevice, options) {
  const { page } = await openDevice(null, options);
  return { page, services: await getServices(page) };
}

const getServices = (page) => page.waitForFunction(() => window.roadtillDev?.browserServices);

test('storage keeps values through a reload, and gives null for a missing key', async ({ openDevice }) => {
  const { page, services } = await openServices(openDevice);
  await services.evaluate(async ({ storage }) => {
    await storage.set('kept', 'value');
    await storage.set('removed', 'value');
    await storage.remove(['removed']);
  });

  await page.reload();

  const reloadedServices = await getServices(page);
  expect(await reloadedServices.evaluate(({ storage }) => storage.getMany(['removed', 'kept']))).toEqual([
    null,
    'value',
  ]);
});

test('a lock held in one tab makes another tab wait until it closes', async ({ openDevice }) => {
  const { page, services } = await openServices(openDevice);
  const otherPage = await page.context().newPage();
  await otherPage.goto('');
  await services.evaluate(({ instances }) =>
    new Promise((onLocked) => instances.runExclusive('test', () => new Promise(onLocked))).then(() => {}),
  );
  const otherServices = await getServices(otherPage);

  const waitingTask = otherServices.evaluate(({ instances }) => instances.runExclusive('test', () => 'acquired'));

  await expect.poll(() => otherPage.evaluate(async () => (await navigator.locks.query()).pending.length)).toBe(1);
  await page.close();
  expect(await waitingTask).toBe('acquired');
});

test('location returns the browser’s position', async ({ openDevice }) => {
  const geolocation = { latitude: 51.5, longitude: -0.12, accuracy: 9 };
  const { services } = await openServices(openDevice, { geolocation, permissions: ['geolocation'] });

  const position = await services.evaluate(({ location }) => location.getPosition());

  expect(position).toMatchObject({ lat: 51.5, lng: -0.12, accuracyM: 9, isMocked: false });
});

test('a picked file is downloaded byte for byte when the browser has no share sheet', async ({ openDevice }) => {
  const { page, services } = await openServices(openDevice);
  const file = { name: 'Café.csv', mimeType: 'text/csv', buffer: Buffer.from([0xef, 0xbb, 0xbf, 0, 255]) };
  page.on('filechooser', (chooser) => chooser.setFiles(file));

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    services.evaluate(async ({ files, share }) => {
      navigator.canShare = undefined;
      const { name, readBytes } = await files.pick({ mimeTypes: ['text/csv'] });
      await share.shareFile({ name, mimeType: 'text/csv', bytes: await readBytes() });
    }),
  ]);

  expect(await readFile(await download.path())).toEqual(file.buffer);
});

test('printing sets the page size and runs no script of the document', async ({ openDevice }) => {
  const device = await openDevice(null);
  device.allowConsoleError(/Blocked script execution/);
  const printedDocument = {
    html: '<p>Receipt</p><script>parent.hasScriptRun = true</script>',
    page: { widthMm: 80, heightMm: 200 },
  };

  await (await getServices(device.page)).evaluate(({ print }, options) => print.printHtml(options), printedDocument);

  expect(await device.page.evaluate(() => window.frames[0].document.styleSheets[0].cssRules[0].cssText)).toContain(
    '80mm 200mm',
  );
  expect(await device.page.evaluate(() => window.hasScriptRun)).toBeUndefined();
});
