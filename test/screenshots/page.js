const QUIET_PERIOD_MS = 120;
const SETTLE_TIMEOUT_MS = 3000;

/** Opens a screen as the browser's Back button would, without a reload and without cached server data. */
export function openScreen(page, route) {
  return page.evaluate((target) => {
    const { addressCodec, queryClient } = window.roadtillDev;
    queryClient.resetQueries();
    history.replaceState(null, '', addressCodec.formatAddress(target));
    dispatchEvent(new PopStateEvent('popstate'));
  }, route);
}

export async function openSheet(page, buttonName) {
  await page.getByRole('button', { name: buttonName }).last().click();
  await page.getByRole('dialog').waitFor();
}

/** Waits for the document in the screen's preview frame, if it has one. */
export async function waitForPreview(page) {
  const frame = page.locator('iframe');
  if (await frame.isVisible()) await frame.contentFrame().locator('table').first().waitFor();
}

export function getOpenScreenName(page) {
  return page.evaluate(() => window.roadtillDev.addressCodec.parseAddress(location.pathname)?.name);
}

export function hasActiveQuery(page) {
  return page.evaluate(() => window.roadtillDev.queryClient.getQueryCache().findAll({ type: 'active' }).length > 0);
}

export function waitForQueries(page) {
  return page.waitForFunction(() => window.roadtillDev.queryClient.isFetching() === 0);
}

/** Resolves once no element has been added or removed for QUIET_PERIOD_MS, or after SETTLE_TIMEOUT_MS. */
export function waitForStableDom(page) {
  return page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      const startedAt = performance.now();
      let changedAt = startedAt;
      const observer = new MutationObserver(() => (changedAt = performance.now()));
      observer.observe(document.body, { childList: true, subtree: true });
      do {
        // The second frame paints what `onLayout` measured in the first.
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      } while (performance.now() - changedAt < quietPeriodMs && performance.now() - startedAt < timeoutMs);
      observer.disconnect();
    },
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}

export function scrollToEnd(page) {
  return page.evaluate(() => {
    const isScrollable = (element) => getComputedStyle(element).overflowY === 'auto';
    for (const element of [...document.querySelectorAll('div')].filter(isScrollable))
      element.scrollTop = element.scrollHeight;
  });
}
