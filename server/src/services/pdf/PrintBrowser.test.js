import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findChromium } from './findChromium.js';
import { PrintBrowser } from './PrintBrowser.js';

test('consecutive jobs reuse one tab', async (context) => {
  const browser = await PrintBrowser.launch(findChromium(process.env.CHROMIUM_PATH));
  context.after(() => browser.close());
  for (const text of ['one', 'two']) await browser.printHtml(`<p>${text}</p>`, 60_000);
  assert.equal(browser.context.pages().length, 1);
});
