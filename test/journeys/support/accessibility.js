import { expect } from '@playwright/test';
import axe from 'axe-core';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Fails if axe-core finds a serious or critical violation on `page`. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false, resultTypes: ['violations'] }));
  const findings = violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect(findings, 'axe-core findings').toEqual([]);
}
