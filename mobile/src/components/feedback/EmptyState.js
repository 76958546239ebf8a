import { StyleSheet, View } from 'react-native';
import { Avatar } from '../base/Avatar.js';
import { Text } from '../base/Text.js';
import { Button } from '../buttons/Button.js';

/** `action` holds Button props for the next step, or is falsy. */
export function EmptyState({ icon = 'file-tray', tone = 'success', title, message, action }) {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <Button size="small" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 16, paddingHorizontal: 16, paddingVertical: 48 },
  action: { minWidth: 168 },
  texts: { gap: 6, width: '100%', maxWidth: 360 },
});
