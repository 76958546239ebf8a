import { ACTIVITY_CATEGORIES } from '@roadtill/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { DataList, EmptyState, FilterBar, joinDetails, Row, Screen, Stack, Text } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { useClient, useFormatters } from '../../store/index.js';
import { createStyles } from '../../theme/index.js';
import { listOptions } from './labels.js';

function useActivityQuery(category) {
  const client = useClient();
  const [locale] = new Intl.NumberFormat().resolvedOptions().locale.split('-u-');
  return useInfiniteQuery({
    queryKey: ['/activity', category],
    queryFn: ({ pageParam }) => client.api.get('/activity', { category, locale, page: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextPage }) => nextPage,
  });
}

function ActivityText({ entry: { title, details } }) {
  return (
    <Stack gap={2} flex={1}>
      <Text variant="label">{title}</Text>
      {details.length > 0 && <Text variant="caption">{joinDetails(...details)}</Text>}
    </Stack>
  );
}

export function ActivityScreen() {
  const styles = useStyles();
  const [category, setCategory] = useState('all');
  const query = useActivityQuery(category);
  const { formatDateTime, formatMoney } = useFormatters();
  const getUserName = useNameLookup('users');
  const formatEntryAmount = ({ amount }) => (amount === null ? '' : formatMoney(amount));

  const renderRow = (entry) => (
    <Stack gap={2} style={styles.row}>
      <Row align="flex-start">
        <ActivityText entry={entry} />
        <Text variant="amount">{formatEntryAmount(entry)}</Text>
      </Row>
      <Text variant="caption">{joinDetails(getUserName(entry.userId), formatDateTime(entry.recordedAt))}</Text>
    </Stack>
  );

  return (
    <Screen scroll={false}>
      <DataList
        data={query.data?.pages.flatMap(({ entries }) => entries)}
        filterKey={category}
        toolbar={
          <FilterBar pills={{ options: listOptions(ACTIVITY_CATEGORIES), value: category, onChange: setCategory }} />
        }
        renderRow={renderRow}
        columns={[
          { title: 'When', width: 200, render: ({ recordedAt }) => formatDateTime(recordedAt) },
          { title: 'Who', render: ({ userId }) => getUserName(userId) },
          { title: 'What', flex: 3, render: (entry) => <ActivityText entry={entry} /> },
          { title: 'Amount', align: 'right', isStrong: true, render: formatEntryAmount },
        ]}
        isLoading={query.isLoading}
        error={query.error}
        onRetry={query.refetch}
        onLoadMore={query.hasNextPage ? query.fetchNextPage : undefined}
        isLoadingMore={query.isFetchingNextPage}
        empty={
          <EmptyState icon="time" title="Nothing here yet" message="Changes appear here as they reach the office." />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ row: { paddingHorizontal: 16, paddingVertical: 11 } }));
