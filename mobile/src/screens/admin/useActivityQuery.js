import { useInfiniteQuery } from '@tanstack/react-query';
import { useClient } from '../../store/index.js';

/** Pages through one category of the activity log. `data` is the list of entries loaded so far. */
export function useActivityQuery(category) {
  const client = useClient();
  const [locale] = new Intl.NumberFormat().resolvedOptions().locale.split('-u-');
  return useInfiniteQuery({
    queryKey: ['/activity', category],
    queryFn: ({ pageParam }) => client.api.get('/activity', { category, locale, page: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextPage }) => nextPage,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
  });
}
