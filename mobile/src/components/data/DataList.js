import { Children } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { Touchable } from '../base/Touchable.js';
import { Banner } from '../feedback/Banner.js';
import { ErrorState } from '../feedback/ErrorState.js';
import { getErrorMessage } from '../feedback/getErrorMessage.js';
import { SkeletonList } from '../feedback/Skeleton.js';
import { Divider } from '../layout/Card.js';
import { StackedRowsContext } from './ListRow.js';
import { TableHead, TableRow } from './Table.js';
import { useTableColumns } from './useTableColumns.js';
import { ScreenVirtualList } from './VirtualList.js';

/**
 * A virtualized list that fills a `<Screen scroll={false}>`: `renderRow` in a card on a phone, and a table of
 * `columns` in the wide layout.
 *
 * @param {ReactNode} [props.toolbar] Search and filters. On a phone they stay in view while the list scrolls.
 * @param {string} [props.filterKey] The list scrolls to the top when this changes.
 * @param {Function} [props.onLoadMore] Called near the end of the list. Leave it out when there are no more pages.
 */
export function DataList({
  data = [],
  renderRow,
  columns,
  onRowPress,
  keyExtractor,
  toolbar,
  header,
  footer,
  empty,
  filterKey,
  isLoading = false,
  error,
  onRetry,
  onLoadMore,
  isLoadingMore = false,
}) {
  const styles = useStyles();
  const { colors, isWide } = useTheme();
  const tableColumns = useTableColumns(columns, data);
  const hasRows = data.length > 0;

  function renderItem({ item, index }) {
    const isTop = index === 0 && !tableColumns;
    const row = tableColumns ? (
      <TableRow columns={tableColumns} item={item} />
    ) : (
      <StackedRowsContext value>{renderRow(item, index)}</StackedRowsContext>
    );
    return (
      <View style={[styles.segment, isTop && styles.topSegment, index === data.length - 1 && styles.bottomSegment]}>
        {!isTop && <Divider isInset={!tableColumns} />}
        {onRowPress ? (
          <Touchable feedback="highlight" onPress={() => onRowPress(item)} style={styles.pressableRow}>
            {row}
          </Touchable>
        ) : (
          row
        )}
      </View>
    );
  }

  function renderPlaceholder() {
    if (error) return <ErrorState error={error} onRetry={onRetry} />;
    return isLoading ? <SkeletonList /> : empty;
  }

  return (
    <View style={styles.container}>
      {toolbar && !isWide ? <View style={styles.fixedToolbar}>{toolbar}</View> : null}
      <ScreenVirtualList
        filterKey={filterKey}
        // Without pressable rows, the list itself has to take keyboard focus to be scrolled.
        tabIndex={onRowPress ? undefined : 0}

        data={data}
        renderItem={renderItem}
        keyExtractor={keyExtractor}

        onEndReached={onLoadMore && !isLoadingMore && !error ? () => onLoadMore() : undefined}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={(isWide || !toolbar) && styles.header}>
            {Children.toArray(header).length > 0 ? <View style={styles.headerBlock}>{header}</View> : null}
            {toolbar && isWide ? <View style={styles.headerBlock}>{toolbar}</View> : null}
            {tableColumns && hasRows && (
              <View style={[styles.segment, styles.topSegment]}>
                <TableHead columns={tableColumns} />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          <View style={styles.footer}>
            {isLoadingMore && <ActivityIndicator aria-label="Loading more" color={colors.accent} />}
            {error && hasRows ? (
              <Banner
                tone="attention"
                message={getErrorMessage(error)}
                action={onRetry && { title: 'Try again', onPress: onRetry }}
              />
            ) : null}
            {footer}
          </View>
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, isWide, radii, sizes }) => ({
  container: { flex: 1 },
  fixedToolbar: { gap: sizes.gap, paddingHorizontal: sizes.gutter, paddingVertical: sizes.gap },
  content: { paddingHorizontal: sizes.gutter },
  header: { paddingTop: isWide ? 6 : sizes.gap },
  headerBlock: { gap: sizes.gap, paddingBottom: sizes.gap },
  footer: { gap: sizes.gap, paddingVertical: sizes.gap },
  // Rows are recycled, so each draws its own part of the card.
  segment: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  topSegment: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottomSegment: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  pressableRow: { outlineOffset: -2 },
}));
