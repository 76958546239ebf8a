import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { extractText } from 'unpdf';
import { findChromium } from './findChromium.js';
import { PdfService } from './PdfService.js';

function createService(context, options) {
  const service = new PdfService({ chromiumPath: process.env.CHROMIUM_PATH, ...options });
  context.after(() => service.close());
  return service;
}

async function renderText(service, html) {
  const { text } = await extractText(new Uint8Array(await service.render(html)), { mergePages: true });
  return text;
}

test('concurrent jobs each get their own PDF', async (context) => {
  const service = createService(context, { concurrency: 2 });
  const texts = ['one', 'two', 'three', 'four', 'five', 'six'];
  assert.deepEqual(await Promise.all(texts.map((text) => renderText(service, `<p>${text}</p>`))), texts);
});

test('a document runs no script and makes no request', async (context) => {
  let requestCount = 0;
  const imageServer = http.createServer((_request, response) => response.end(String(++requestCount)));
  await once(imageServer.listen(0, '127.0.0.1'), 'listening');
  context.after(() => imageServer.close());
  const imageUrl = `http://127.0.0.1:${imageServer.address().port}/image.png`;

  const html = `<p>static</p><img alt="" src="${imageUrl}"><script>document.write('scripted')</script>`;

  assert.equal(await renderText(createService(context), html), 'static');
  assert.equal(requestCount, 0);
});

test('the next job succeeds after the browser is killed', async (context) => {
  const directory = await mkdtemp(join(tmpdir(), 'roadtill-pdf-'));
  context.after(() => rm(directory, { recursive: true }));
  const chromiumPath = join(directory, 'chromium');
  const script = `#!/bin/sh\necho $$ > "$0.pid"\nexec "${findChromium(process.env.CHROMIUM_PATH)}" "$@"\n`;
  await writeFile(chromiumPath, script, { mode: 0o700 });
  const service = createService(context, { chromiumPath });
  await service.render('<p>before</p>');

  process.kill(Number(await readFile(`${chromiumPath}.pid`, 'utf8')), 'SIGKILL');

  assert.equal(await renderText(service, '<p>recovered</p>'), 'recovered');
});

test('the next job succeeds after the print process is killed', async (context) => {
  const service = createService(context);
  await service.render('<p>before</p>');

  (await service.getBrowser()).child.kill('SIGKILL');

  assert.equal(await renderText(service, '<p>recovered</p>'), 'recovered');
});

test('a browser that cannot start fails the job', async (context) => {
  const service = createService(context, { chromiumPath: 'false' });
  await assert.rejects(service.render('<p>text</p>'), /print process exited/);
});

test('an idle browser closes, and the next job starts another', async (context) => {
  const service = createService(context, { idleTimeoutMs: 20 });
  const browser = await service.getBrowser();
  const exit = new Promise((resolve) => browser.onExit(resolve));
  await service.render('<p>before</p>');
  await exit;
  assert.equal(await renderText(service, '<p>restarted</p>'), 'restarted');
});

test('a job beyond the waiting limit is refused at once', async (context) => {
  const service = createService(context, { concurrency: 1, maxWaitingCount: 0 });
  const runningJob = service.render('<p>running</p>');
  await assert.rejects(service.render('<p>refused</p>'), { status: 503, code: 'pdf_busy' });
  await runningJob;
});

test('a job that exceeds the timeout fails with a message', async (context) => {
  const service = createService(context, { timeoutMs: 1 });
  await assert.rejects(service.render('<p>row</p>'.repeat(20_000)), { status: 503, code: 'pdf_timeout' });
});

test('without Chromium the message names the setting', async (context) => {
  const service = createService(context, { chromiumPath: './no-such-chromium' });
  await assert.rejects(service.render('<p>text</p>'), { code: 'pdf_unavailable', message: /CHROMIUM_PATH/ });
});
