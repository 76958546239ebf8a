import { useIsFocused } from '@react-navigation/native';
import { filterListRecords } from '@roadtill/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isNetworkError } from '../components/index.js';
import { useDebouncedValue } from '../hooks/index.js';
import { useClient, useRecords, useSyncStatus, useToday } from '../store/index.js';
import { mergeListPages } from './mergeListPages.js';
import { throttleRefetch } from './throttleRefetch.js';

// A pull brings every changed record and the device's copy wins, so pages rarely need refetching.
const getStaleTime = throttleRefetch(600_000);

/**
 * Returns the records of `list` that match `query`: at once those on the device, then the server's page by page.
 * `query` holds the parameters of GET /lists/:name and must be memoized.
 */
export function useDocumentList(list, query) {
  const client = useClient();
  const today = useToday();
  const { isOnline } = useSyncStatus();
  const isFocused = useIsFocused();
  const deviceRecords = useRecords(list.collection);
  const customers = useRecords('customers');
  const isTyping = useDebouncedValue(query.search) !== query.search;

  const path = `/lists/${list.name}`;
  const { data, error, hasNextPage, isPending, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['list', path, query, today],
    queryFn: ({ pageParam }) => client.api.get(path, { ...query, page: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextPage }) => nextPage,
    staleTime: getStaleTime,
    enabled: isOnline && isFocused && !isTyping,
    // Every keystroke makes a new query, so unused pages are dropped at once.
    gcTime: 0,
  });

  const isOffline = !isOnline || Boolean(error && isNetworkError(error));
  const hasMorePages = hasNextPage && !isOffline;
  const mergedRecords = useMemo(() => {
    const serverRecords = data?.pages.flatMap((page) => page.records) ?? [];
    return mergeListPages(list, { deviceRecords, serverRecords, hasMorePages });
  }, [list, deviceRecords, data, hasMorePages]);
  const records = useMemo(
    () => filterListRecords(list, mergedRecords, query, { today, customers }),
    [list, mergedRecords, query, today, customers],
  );

  return {
    records,
    isOffline,
    isLoading: isPending && !isOffline,
    isLoadingMore: isFetchingNextPage,
    error: isOffline ? null : error,
    loadMore: hasMorePages ? fetchNextPage : undefined,
    refetch,
  };
}
