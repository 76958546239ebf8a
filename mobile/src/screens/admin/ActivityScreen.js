import { ACTIVITY_CATEGORIES } from '@roadtill/core';
import { useState } from 'react';
import { DataList, EmptyState, FilterBar, joinDetails, Screen, TwoLineCell } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { useFormatters } from '../../store/index.js';
import { ActivityRow } from './ActivityRow.js';
import { listOptions } from './labels.js';
import { useActivityQuery } from './useActivityQuery.js';

export function ActivityScreen() {
  const [category, setCategory] = useState('all');
  const query = useActivityQuery(category);
  const { formatDateTime, formatMoney } = useFormatters();
  const getUserName = useNameLookup('users');
  const formatEntryAmount = ({ amount }) => (amount === null ? '' : formatMoney(amount));

  return (
    <Screen scroll={false}>
      <DataList
        data={query.data}
        filterKey={category}
        toolbar={
          <FilterBar pills={{ options: listOptions(ACTIVITY_CATEGORIES), value: category, onChange: setCategory }} />
        }
        renderRow={(entry) => <ActivityRow entry={entry} />}
        columns={[
          { title: 'When', flex: 1.3, render: ({ recordedAt }) => formatDateTime(recordedAt) },
          { title: 'Who', render: ({ userId }) => getUserName(userId) },
          {
            title: 'What',
            flex: 3,
            render: ({ title, details }) => <TwoLineCell isStrong title={title} caption={joinDetails(...details)} />,
          },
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
