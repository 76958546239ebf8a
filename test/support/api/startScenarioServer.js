import { startTestServer, TestClock } from '@roadtill/server/test';

/** Starts a test server at noon, so that no test crosses midnight. By default a PDF's reply is its HTML. */
export function startScenarioServer(options) {
  const clock = new TestClock();
  clock.set('2031-03-10T12:00:00Z');
  return startTestServer({ clock, pdf: { render: async (html) => Buffer.from(html) }, ...options });
}
