export { expect } from '@playwright/test';
export { getTownPosition, TOWN_CENTER } from '@roadtill/dev/demo/town.js';
export { expectAccessible } from './accessibility.js';
export { Company } from './Company.js';
export { DESKTOP_WIDTH, PHONE_WIDTH } from './Device.js';
export { test } from './fixtures.js';
export { readPdfPages, readPdfText } from './pdfText.js';
