import { isValidElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { Card, Divider } from '../layout/Card.js';

// A column is `{ title, render(item), flex = 1 | width, align: 'right', isStrong }`.

function getCellLayout({ flex = 1, width, align }) {
  return [width ? { width } : { flex }, align === 'right' && { justifyContent: 'flex-end' }];
}

export function TableHead({ columns }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.head]}>
      {columns.map((column) => (
        <View key={column.title} style={[styles.cell, getCellLayout(column)]}>
          <Text variant="captionStrong" tone="secondary" align={column.align} style={styles.text}>
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TableRow({ columns, item }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {columns.map((column) => {
        const content = column.render(item);
        return (
          <View key={column.title} style={[styles.cell, getCellLayout(column)]}>
            {isValidElement(content) ? (
              content
            ) : (
              <Text
                variant={column.isStrong ? 'label' : 'small'}
                numberOfLines={2}
                style={[styles.text, column.align === 'right' && styles.number]}
              >
                {content}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** A short table inside a scrolling screen. DataList is the one for long lists. */
export function Table({ columns, data, onRowPress, keyExtractor = (item) => item.id }) {
  const visibleColumns = columns.filter(Boolean);
  return (
    <Card isPadded={false}>
      <TableHead columns={visibleColumns} />
      {data.map((item, index) => {
        const row = <TableRow columns={visibleColumns} item={item} />;
        return (
          <View key={keyExtractor(item, index)}>
            <Divider />
            {onRowPress ? (
              <Touchable feedback="highlight" onPress={() => onRowPress(item)}>
                {row}
              </Touchable>
            ) : (
              row
            )}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors, isExtraWide }) => ({
  row: {
    minHeight: 53,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isExtraWide ? 16 : 8,
    paddingHorizontal: isExtraWide ? 20 : 12,
    paddingVertical: 4,
  },
  head: { minHeight: 44, backgroundColor: colors.page },
  cell: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1, ...(!isExtraWide && { fontSize: 13, lineHeight: 18 }) },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
