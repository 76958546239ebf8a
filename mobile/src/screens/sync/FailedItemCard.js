import { getOperationDefinition } from '@roadtill/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Card, getErrorMessage, Text } from '../../components/index.js';
import { useCanOpen, useDialogs, useToast } from '../../hooks/index.js';
import { useClient } from '../../store/index.js';
import { FIX_SCREENS_BY_TYPE } from './fixTargets.js';
import { QueueItemRow } from './QueueItemRow.js';

export function FailedItemCard({ item }) {
  const client = useClient();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const toast = useToast();
  const { id: fixOperationId, type } = item.operation;
  const fixScreen = FIX_SCREENS_BY_TYPE[type];
  const canFix = useCanOpen(fixScreen);
  const canDiscard = client.canDiscard(item);

  async function discardItem() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message:
        'It is removed from this device, with anything that waits for it. The office’s records stay as they are.',
      confirmTitle: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.discard(item);
    toast.showInfo('Change discarded');
  }

  return (
    <Card isPadded={false}>
      <QueueItemRow item={item} />
      <View style={styles.body}>
        <Text variant="small" tone="danger" selectable>
          {getErrorMessage(item.error)}
        </Text>
        {getOperationDefinition(type)?.isReviewedOnFailure && !canDiscard ? (
          <Text variant="caption">If you can’t fix it, a Manager can post or dismiss it.</Text>
        ) : null}
        <ButtonRow>
          {canDiscard && <Button kind="dangerOutline" size="small" title="Discard" onPress={discardItem} />}
          <Button
            kind={canFix ? 'secondary' : 'primary'}
            size="small"
            title="Retry"
            onPress={() => client.retry(item)}
          />
          {canFix && (
            <Button size="small" title="Fix" onPress={() => navigation.navigate(fixScreen, { fixOperationId })} />
          )}
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: 16, paddingBottom: 16 },
});
