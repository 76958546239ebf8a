import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { throttleRefetch } from './throttleRefetch.js';

/** Loads a query, then invalidates it three times at once, as a burst of syncs does. */
async function countFetches(intervalMs, fetchData = async () => 'page') {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(fetchData);
  const observer = new QueryObserver(queryClient, {
    queryKey: ['list'],
    queryFn,
    retry: false,
    staleTime: throttleRefetch(intervalMs),
  });
  const unsubscribe = observer.subscribe(() => {});
  await observer.refetch();
  await Promise.all([1, 2, 3].map(() => queryClient.invalidateQueries()));
  unsubscribe();
  queryClient.clear();
  return queryFn.mock.calls.length;
}

test('a recent result is not refetched', async () => {
  expect(await countFetches(60_000)).toBe(1);
});

test('a running refetch is not restarted', async () => {
  expect(await countFetches(0)).toBe(2);
});

test('a failed query is refetched at once', async () => {
  expect(await countFetches(60_000, () => Promise.reject(new Error('Offline')))).toBe(2);
});
