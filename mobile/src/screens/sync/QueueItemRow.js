import { COLLECTIONS } from '@roadtill/core';
import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow, Text } from '../../components/index.js';
import { useCanOpen } from '../../hooks/index.js';
import { useRecord } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { getDocumentKind } from './documentKinds.js';
import { useQueueItemText } from './useQueueItemText.js';

/** One document of the queue. Pressing it opens the document. */
export function QueueItemRow({ item }) {
  const { isNarrow } = useTheme();
  const navigation = useNavigation();
  const { title, reference, amount } = useQueueItemText(item);
  const { icon, screen, idParam } = getDocumentKind(item);
  const record = useRecord(item.collection, item.id);
  const canOpen = useCanOpen(screen) && Boolean(record);
  const hasFailed = item.state === 'failed';
  const waitingTone = item.waitsFor ? 'attention' : 'success';
  return (
    <ListRow
      leading={isNarrow ? null : <Avatar icon={icon} tone={hasFailed ? 'danger' : waitingTone} />}
      title={title}
      subtitle={reference}
      value={amount}
      onPress={canOpen ? () => navigation.navigate(screen, { [idParam]: item.id }) : undefined}
    >
      {item.waitsFor && !hasFailed ? (
        <Text variant="caption" tone="attention">
          Waits for its {COLLECTIONS[item.waitsFor.collection].label}
        </Text>
      ) : null}
    </ListRow>
  );
}
