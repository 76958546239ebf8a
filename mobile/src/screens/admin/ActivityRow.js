import { joinDetails, Row, Stack, Text } from '../../components/index.js';
import { useName } from '../../hooks/index.js';
import { useFormatters } from '../../store/index.js';
import { createStyles } from '../../theme/index.js';

export function ActivityText({ entry: { title, details } }) {
  return (
    <Stack gap={2} flex={1}>
      <Text variant="label">{title}</Text>
      {details.length > 0 && <Text variant="caption">{joinDetails(...details)}</Text>}
    </Stack>
  );
}

export function ActivityRow({ entry }) {
  const styles = useStyles();
  const { formatDateTime, formatMoney } = useFormatters();
  const userName = useName('users', entry.userId);
  return (
    <Stack gap={2} style={styles.row}>
      <Row align="flex-start">
        <ActivityText entry={entry} />
        {entry.amount !== null && <Text variant="amount">{formatMoney(entry.amount)}</Text>}
      </Row>
      <Text variant="caption">{joinDetails(userName, formatDateTime(entry.recordedAt))}</Text>
    </Stack>
  );
}

const useStyles = createStyles(() => ({ row: { paddingHorizontal: 16, paddingVertical: 11 } }));
