import { Fragment } from 'react';
import { Banner, DataList, EmptyState, Screen, StatTiles } from '../components/index.js';
import { useRecord } from '../store/index.js';
import { useTheme } from '../theme/index.js';
import { ExportButton } from './ExportButton.js';
import { ListToolbar } from './ListToolbar.js';
import { useDocumentList } from './useDocumentList.js';
import { useListFilters } from './useListFilters.js';

function NoMatches({ pluralNoun, onClear }) {
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={`No ${pluralNoun} match`}
      message="Try a shorter search, or other filters."
      action={{ title: 'Clear filters', kind: 'secondary', onPress: onClear }}
    />
  );
}

/**
 * The screen of a list declared with core's `defineList`. `renderRow`, `columns` and `onRowPress` are DataList's.
 *
 * @param {object} props.empty EmptyState props for when the list has no records and no filter is set. A `footer`
 *   replaces its action.
 * @param {object[]} [props.stats] StatTiles for the wide layout.
 * @param {object[]} [props.recordFilters] RecordFilter props, each with the `name` of one of the list's `idFilters`.
 */
export function DocumentListScreen({
  list,
  pluralNoun,
  title,
  actions,
  footer,
  header,
  stats,
  empty,
  searchPlaceholder = 'Number or customer',
  hasRepFilter = Boolean(list.idFilters.repId),
  recordFilters = [],
  defaultState,
  defaultDates,
  ...dataListProps
}) {
  const { isWide } = useTheme();
  const filters = useListFilters(list, { defaultState, defaultDates });
  const { query, isFiltered, setFilter, clearFilters } = filters;
  const { records, isOffline, isLoading, isLoadingMore, error, loadMore, refetch } = useDocumentList(list, query);
  const customer = useRecord('customers', query.customerId);

  const headerBlocks = [
    isWide && stats && <StatTiles key="stats" stats={stats} />,
    customer && (
      <Banner
        key="customer"
        icon="storefront"
        message={`Only ${customer.name}`}
        action={{ title: 'Show all', onPress: () => setFilter('customerId', undefined) }}
      />
    ),
    isOffline && (
      <Banner
        key="offline"
        tone="attention"
        icon="cloud-offline"
        message={`Offline. Showing the ${pluralNoun} on this device; older ones may be missing.`}
      />
    ),
    header && <Fragment key="header">{header}</Fragment>,
  ];

  return (
    <Screen
      scroll={false}
      title={title}
      footer={footer}
      actions={
        <>
          <ExportButton name={list.name} params={query} />
          {actions}
        </>
      }
    >
      <DataList
        {...dataListProps}
        data={records}
        filterKey={JSON.stringify(query)}
        header={headerBlocks}
        toolbar={
          <ListToolbar
            list={list}
            filters={filters}
            searchPlaceholder={searchPlaceholder}
            hasRepFilter={hasRepFilter}
            recordFilters={recordFilters}
          />
        }
        empty={
          isFiltered ? (
            <NoMatches pluralNoun={pluralNoun} onClear={clearFilters} />
          ) : (
            <EmptyState icon="documents" title={`No ${pluralNoun} yet`} {...empty} action={!footer && empty.action} />
          )
        }
        isLoading={isLoading}
        isLoadingMore={isLoadingMore || (isLoading && records.length > 0)}
        error={error}
        onRetry={refetch}
        onLoadMore={loadMore}
      />
    </Screen>
  );
}
