import { StyleSheet } from 'react-native';
import { Avatar, Card, SyncStatePill, Text } from '../../components/index.js';

/** Confirms that the document `id` of `collection` is saved. `amount` is already formatted. */
export function ConfirmationCard({ collection, id, amount, message }) {
  return (
    <Card style={styles.card}>
      <Avatar icon="checkmark" tone="success" size={64} />
      <Text variant="figure">{amount}</Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
      <SyncStatePill collection={collection} id={id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, paddingVertical: 28 },
});
