import { StyleSheet, View } from 'react-native';
import { Text } from '../base/Text.js';
import { LinkButton } from '../buttons/LinkButton.js';

/** A titled group. `action` holds LinkButton props, or is falsy. */
export function Section({ title, action, description, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="label" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action ? <LinkButton isInline {...action} /> : null}
      </View>
      {description ? <Text variant="caption">{description}</Text> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, zIndex: 1 },
  title: { flex: 1 },
});
