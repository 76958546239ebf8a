import { expect } from '@playwright/test';
import axe from 'axe-core';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Describes each serious or critical violation that axe-core finds on `page`. */
export async function listAxeFindings(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ iframes: false, resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

export async function expectAccessible(page) {
  expect(await listAxeFindings(page), 'axe-core findings').toEqual([]);
}
