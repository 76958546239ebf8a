// Renders the PNG icons in mobile/assets from mark.svg. Run it after changing the mark: node dev/renderIcons.js
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './server/chromium.js';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../mobile/assets');
const BRAND_GREEN = '#16A34A';

const ICONS = [
  { fileName: 'icon.png', size: 1024, markWidth: '70%', background: BRAND_GREEN },
  // Android masks an adaptive icon to as little as the central 61% circle.
  { fileName: 'adaptive-icon.png', size: 1024, markWidth: '50%' },
  { fileName: 'splash-icon.png', size: 1024, markWidth: '100%' },
  { fileName: 'logo.png', size: 192, markWidth: '74%', background: BRAND_GREEN, cornerRadius: '24%' },
];

const mark = await readFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { fileName, size, markWidth, background = 'none', cornerRadius = 0 } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <div style="position: fixed; inset: 0; display: flex; background: ${background}; border-radius: ${cornerRadius}">
      <div style="display: grid; margin: auto; width: ${markWidth}">${mark}</div>
    </div>`);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
