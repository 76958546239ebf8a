import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { throttleRefetch } from '../../lists/index.js';
import { useClient } from '../../store/index.js';

// Every sale in the company triggers a sync, and a refetch reloads all pages.
const getStaleTime = throttleRefetch(10_000);

/** Pages through GET /stock/movements with the parameters `query`. Returns DataList props. */
export function useStockMovements(query) {
  const client = useClient();
  const isFocused = useIsFocused();
  const { data, error, hasNextPage, isPending, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['stockMovements', query],
    queryFn: ({ pageParam }) => client.api.get('/stock/movements', { ...query, page: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextPage }) => nextPage,
    staleTime: getStaleTime,
    enabled: isFocused,
    gcTime: 0,
  });
  return {
    data: useMemo(() => data?.pages.flatMap(({ movements }) => movements), [data]),
    isLoading: isPending,
    isLoadingMore: isFetchingNextPage,
    error,
    onRetry: refetch,
    onLoadMore: hasNextPage ? fetchNextPage : undefined,
  };
}
