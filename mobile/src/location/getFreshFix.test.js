import { getFreshFix } from './getFreshFix.js';

const MAX_WAIT_MS = 15_000;
const FIRST_SHOP = { lat: 44, lng: 9, accuracyM: 8 };
const SECOND_SHOP = { lat: 44.009, lng: 9, accuracyM: 8 };

const buildFix = (position, ageMs = 0) => ({ ...position, timestamp: Date.now() - ageMs, isMocked: false });
const getOldFix = async () => buildFix(FIRST_SHOP, 15 * 60_000);

/** Returns the result after MAX_WAIT_MS, or undefined if there is none by then. */
async function getResultWithinMaxWait(getPosition) {
  const onResult = jest.fn();
  getFreshFix({ location: { getPosition }, clock: { now: () => new Date() } }).then(onResult);
  await jest.advanceTimersByTimeAsync(MAX_WAIT_MS);
  return onResult.mock.lastCall?.[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a 15-minute-old fix from the previous shop is never returned', async () => {
  expect(await getResultWithinMaxWait(getOldFix)).toEqual({ failure: 'stale' });
});

test('a fresh fix that follows an old one is returned', async () => {
  const getPosition = jest.fn(async () => buildFix(SECOND_SHOP)).mockImplementationOnce(getOldFix);
  expect(await getResultWithinMaxWait(getPosition)).toEqual({ position: SECOND_SHOP });
});

test('polling stops at the timeout', async () => {
  await getResultWithinMaxWait(getOldFix);
  expect(jest.getTimerCount()).toBe(0);
});

test('a receiver that never answers times out within 15 seconds', async () => {
  expect(await getResultWithinMaxWait(() => new Promise(() => {}))).toEqual({ failure: 'timeout' });
});

test('a mocked fix is never returned', async () => {
  const getPosition = async () => ({ ...buildFix(SECOND_SHOP), isMocked: true });
  expect(await getResultWithinMaxWait(getPosition)).toEqual({ failure: 'mocked' });
});

test.each(['permission_denied', 'unavailable'])('the error code %s becomes the failure', async (code) => {
  expect(await getResultWithinMaxWait(() => Promise.reject({ code }))).toEqual({ failure: code });
});
