import { StyleSheet, View } from 'react-native';
import { Text } from '../base/Text.js';
import { LinkButton } from '../buttons/LinkButton.js';

// A value up to this length, such as an amount, stays on one line, and its label wraps instead.
const MAX_UNBROKEN_LENGTH = 20;

/** A label and its value on one line. `isTotal` makes it the large last line; `onPress` makes the value a link. */
export function KeyValueRow({ label, value, tone, isTotal = false, onPress }) {
  const variant = isTotal ? 'total' : 'small';
  const isUnbroken = String(value).length <= MAX_UNBROKEN_LENGTH;
  return (
    <View style={styles.row}>
      <Text variant={variant} tone={isTotal ? 'default' : 'secondary'} style={isUnbroken ? styles.fill : styles.label}>
        {label}
      </Text>
      {onPress ? (
        <LinkButton isInline align="right" title={value} onPress={onPress} style={styles.link} />
      ) : (
        <Text variant={variant} tone={tone} align="right" style={!isUnbroken && styles.fill}>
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
  fill: { flex: 1, minWidth: 0 },
  link: { flexShrink: 1 },
});
