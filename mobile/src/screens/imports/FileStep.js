import {
  Avatar,
  Banner,
  Button,
  Card,
  getErrorMessage,
  ListCard,
  ListRow,
  Screen,
  Stack,
  Text,
} from '../../components/index.js';
import { useAsyncPress, useToast } from '../../hooks/index.js';
import { useClient, useServices, useSyncStatus } from '../../store/index.js';
import { createStyles } from '../../theme/index.js';
import { OfflineNotice } from '../account/index.js';
import { KIND_DETAILS } from './labels.js';

export function FileStep({ kind, title, source }) {
  const styles = useStyles();
  const client = useClient();
  const toast = useToast();
  const { files } = useServices();
  const { isOnline } = useSyncStatus();
  const { icon, guidance } = KIND_DETAILS[kind];

  const templateDownload = useAsyncPress(async () => {
    const name = `${kind}-template.csv`;
    const bytes = await client.api.getBytes(`/imports/${kind}/template`);
    if (await files.save({ name, mimeType: 'text/csv', bytes })) toast.showSuccess(`Saved ${name}`);
  });

  return (
    <Screen
      title={title}
      footer={<Button icon="folder-open" title="Choose a file" disabled={!isOnline} onPress={source.pickFile} />}
    >
      <OfflineNotice activity="Importing" />
      {source.error && <Banner tone="danger" message={getErrorMessage(source.error)} />}
      <Card>
        <Stack align="center" style={styles.introduction}>
          <Avatar icon={icon} size={64} />
          <Text variant="heading" align="center">
            Choose a CSV or Excel file
          </Text>
          <Text variant="small" tone="secondary" align="center">
            {guidance}
          </Text>
          <Text variant="label" align="center">
            You see every change before it is saved.
          </Text>
        </Stack>
      </Card>
      {isOnline && (
        <ListCard>
          <ListRow
            icon="download"
            title="Download the template"
            subtitle="Your old system’s export works too"
            onPress={templateDownload.handlePress}
          />
        </ListCard>
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  introduction: { alignSelf: 'center', maxWidth: 440, paddingVertical: 16 },
}));
