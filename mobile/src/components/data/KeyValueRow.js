import { StyleSheet, View } from 'react-native';
import { Text } from '../base/Text.js';
import { LinkButton } from '../buttons/LinkButton.js';

/** A label and its value on one line. `isTotal` makes it the large last line; `onPress` makes the value a link. */
export function KeyValueRow({ label, value, tone, isTotal = false, onPress }) {
  const variant = isTotal ? 'total' : 'small';
  return (
    <View style={styles.row}>
      <Text variant={variant} tone={isTotal ? 'default' : 'secondary'} style={styles.label}>
        {label}
      </Text>
      {onPress ? (
        <LinkButton isInline title={value} onPress={onPress} style={styles.link} />
      ) : (
        <Text variant={variant} tone={tone} style={styles.value}>
          {value}
        </Text>
      )}
    </View>
  );
}

/** `rows` holds KeyValueRow props. Falsy entries are skipped. */
export function KeyValueList({ rows, gap = 8 }) {
  return (
    <View style={{ gap }}>
      {rows.filter(Boolean).map((row, index) => (
        <KeyValueRow key={index} {...row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
  label: { maxWidth: '60%', flexShrink: 0 },
  value: { flex: 1, textAlign: 'right' },
  link: { flexShrink: 1 },
});
