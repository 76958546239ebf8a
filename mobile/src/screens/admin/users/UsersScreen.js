import { createSearch } from '@roadtill/core';
import { useState } from 'react';
import {
  Avatar,
  DataList,
  EmptyState,
  FilterBar,
  HeaderAction,
  joinDetails,
  ListRow,
  Screen,
} from '../../../components/index.js';
import { useNameLookup, useSearch, useSortedRecords } from '../../../hooks/index.js';
import { useFormatters, useServerQuery } from '../../../store/index.js';
import { describeRole } from '../../account/index.js';

const FILTER_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'deactivated', label: 'Deactivated' },
];

const searchUsers = createSearch((user) => [user.displayName, user.email, describeRole(user)]);

export function UsersScreen({ navigation }) {
  const [filter, setFilter] = useState('active');
  const { query, setQuery, results } = useSearch(useSortedRecords('users'), searchUsers);
  const sessions = useServerQuery('/sessions').data?.sessions;
  const { formatDateTime } = useFormatters();
  const getWarehouseName = useNameLookup('warehouses');
  const describeWarehouses = ({ warehouseIds }) => warehouseIds.map(getWarehouseName).join(', ');

  function describeLastSync(user) {
    if (!sessions) return '';
    const session = sessions.find(({ userId }) => userId === user.id);
    return session?.lastSyncAt ? formatDateTime(session.lastSyncAt) : 'Not signed in';
  }

  return (
    <Screen
      scroll={false}
      actions={
        <HeaderAction kind="primary" icon="add" title="New user" onPress={() => navigation.navigate('NewUser')} />
      }
    >
      <DataList
        data={results.filter(({ active }) => active === (filter === 'active'))}
        filterKey={`${filter}:${query}`}
        onRowPress={({ id }) => navigation.navigate('User', { userId: id })}
        toolbar={
          <FilterBar
            search={{ value: query, onChange: setQuery, placeholder: 'Name, e-mail or role' }}
            pills={{ options: FILTER_OPTIONS, value: filter, onChange: setFilter }}
          />
        }
        renderRow={(user) => (
          <ListRow
            hasChevron
            leading={<Avatar name={user.displayName} tone={user.active ? 'success' : 'neutral'} />}
            title={user.displayName}
            subtitle={joinDetails(describeRole(user), describeWarehouses(user))}
          />
        )}
        columns={[
          { title: 'Name', flex: 3, isStrong: true, render: ({ displayName }) => displayName },
          { title: 'E-mail', flex: 4, render: ({ email }) => email },
          { title: 'Role', flex: 2.5, render: describeRole },
          { title: 'Warehouses', flex: 2.5, render: describeWarehouses },
          { title: 'Last sync', flex: 3, render: describeLastSync },
        ]}
        empty={
          <EmptyState
            icon="people"
            tone="neutral"
            title={query ? 'No user matches' : 'Nobody is deactivated'}
            message={query ? 'Try another name or e-mail.' : undefined}
          />
        }
      />
    </Screen>
  );
}
