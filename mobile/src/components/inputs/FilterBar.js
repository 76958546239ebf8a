import { Children } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { FilterPills } from './FilterPills.js';
import { SearchField } from './SearchField.js';

/**
 * A list's toolbar: one line in the wide layout, stacked on a phone. `search` holds SearchField props, `pills` holds
 * FilterPills props, and `children` are small fields.
 */
export function FilterBar({ search, pills, children }) {
  const styles = useStyles();
  const fields = Children.toArray(children);
  return (
    <View style={styles.bar}>
      {search ? <SearchField {...search} style={styles.search} /> : null}
      {pills ? <FilterPills {...pills} /> : null}
      {fields.length > 0 && (
        <View style={styles.fields}>
          {fields.map((field) => (
            <View key={field.key} style={styles.field}>
              {field}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ isWide }) => ({
  bar: isWide ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 12 } : { gap: 10 },
  search: isWide ? { flexGrow: 1, flexBasis: 240 } : {},
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: isWide ? { maxWidth: 280 } : { flexGrow: 1, maxWidth: '100%' },
}));
