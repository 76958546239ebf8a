import { StyleSheet, View } from 'react-native';
import { useSearch } from '../../hooks/index.js';
import { useTheme } from '../../theme/index.js';
import { VirtualList } from '../data/VirtualList.js';
import { EmptyState } from '../feedback/EmptyState.js';
import { SearchField } from '../inputs/SearchField.js';

/** The body of a `<Sheet scroll={false}>`: a search field over a virtualized list. Enter picks a single match. */
export function SearchList({ items, search, placeholder, renderRow, keyExtractor, onPick, empty }) {
  const { isWide } = useTheme();
  const { query, setQuery, results } = useSearch(items, search);
  const noMatches = (
    <EmptyState icon="search" tone="neutral" title="Nothing matches" message="Check the spelling, or type less." />
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          autoFocus={isWide}
          value={query}
          onChange={setQuery}
          placeholder={placeholder}
          onSubmitEditing={() => results.length === 1 && onPick(results[0])}
        />
      </View>
      <VirtualList
        filterKey={query}
        data={results}
        renderItem={({ item }) => renderRow(item)}
        keyExtractor={keyExtractor}

        ListEmptyComponent={items.length === 0 ? empty : noMatches}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 },
});
