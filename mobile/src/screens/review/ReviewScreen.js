import { compareStrings, formatCount, LIMITS } from '@roadtill/core';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  DataList,
  EmptyState,
  FilterBar,
  HeaderAction,
  joinDetails,
  Screen,
  Stack,
  Text,
  TitleLine,
  TwoLineCell,
} from '../../components/index.js';
import { useDialogs, useNameLookup } from '../../hooks/index.js';
import { useClient, useFormatters, useRecords } from '../../store/index.js';
import { describeReviewItem } from './describeReviewItem.js';
import { ReviewPills } from './ReviewPills.js';

const isOpenOfKind =
  (kinds) =>
  ({ state, kind }) =>
    state === 'open' && kinds.includes(kind);

const FILTERS = [
  { value: 'open', label: 'Waiting', matches: ({ state }) => state === 'open' },
  { value: 'failed', label: 'Not posted', matches: isOpenOfKind(['failed']) },
  { value: 'flagged', label: 'Flagged', matches: isOpenOfKind(['flagged']) },
  { value: 'customers', label: 'Customers', matches: isOpenOfKind(['newCustomer', 'pinRequest']) },
  { value: 'resolved', label: 'Recently done', matches: ({ state }) => state !== 'open' },
];

export function ReviewScreen({ navigation }) {
  const client = useClient();
  const { confirm } = useDialogs();
  const { formatDateTime, formatMoney } = useFormatters();
  const getCustomerName = useNameLookup('customers');
  const getUserName = useNameLookup('users');
  const allItems = useRecords('reviewItems');
  const [filter, setFilter] = useState('open');
  const items = useMemo(
    () =>
      allItems
        .filter(FILTERS.find(({ value }) => value === filter).matches)
        .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
    [allItems, filter],
  );
  const flaggedItems = items.filter(isOpenOfKind(['flagged'])).slice(0, LIMITS.pushOperations);
  const formatItemAmount = ({ amount }) => (amount === null ? undefined : formatMoney(amount));

  async function acceptFlaggedItems() {
    const title = `Mark ${formatCount(flaggedItems.length, 'flagged document')} as reviewed?`;
    if (!(await confirm({ title, message: 'They stay posted and keep their flags.', confirmTitle: 'Mark reviewed' })))
      return;
    await client.commit(flaggedItems.map(({ id }) => ({ type: 'review.accept', payload: { id } })));
  }

  const renderCause = (item) => (
    <Stack gap={4} style={styles.cause}>
      <ReviewPills item={item} />
      <Text variant="caption" numberOfLines={3}>
        {item.message}
      </Text>
    </Stack>
  );
  const getTitle = (item) => (item.customerId ? getCustomerName(item.customerId) : describeReviewItem(item));
  const getCaption = (item) => item.customerId && describeReviewItem(item);
  const columns = [
    {
      title: 'Item',
      flex: 2.2,
      render: (item) => <TwoLineCell isStrong title={getTitle(item)} caption={getCaption(item)} />,
    },
    { title: 'Cause', flex: 3.5, render: renderCause },
    {
      title: 'From',
      flex: 2,
      render: ({ userId, createdAt }) => (
        <TwoLineCell title={getUserName(userId)} caption={formatDateTime(createdAt)} />
      ),
    },
    { title: 'Amount', flex: 1.5, align: 'right', isStrong: true, render: formatItemAmount },
  ];
  const renderRow = (item) => (
    <Stack gap={0} style={styles.row}>
      <TitleLine title={getTitle(item)} value={formatItemAmount(item)} />
      <Text variant="caption">{joinDetails(getCaption(item), getUserName(item.userId))}</Text>
      {renderCause(item)}
    </Stack>
  );

  return (
    <Screen
      scroll={false}
      actions={
        flaggedItems.length > 1 && (
          <HeaderAction icon="checkmark-done" title="Mark flagged as reviewed" onPress={acceptFlaggedItems} />
        )
      }
    >
      <DataList
        data={items}
        filterKey={filter}
        columns={columns}
        renderRow={renderRow}
        onRowPress={({ id }) => navigation.navigate('ReviewItem', { itemId: id })}
        toolbar={<FilterBar pills={{ label: 'Show', options: FILTERS, value: filter, onChange: setFilter }} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title="Nothing to review"
            message="Flagged and failed documents, new customers and pin requests appear here as phones sync."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
  cause: { flexShrink: 1, paddingVertical: 8 },
});
