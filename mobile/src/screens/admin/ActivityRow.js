import { joinDetails, Stack, Text, TitleLine } from '../../components/index.js';
import { useName } from '../../hooks/index.js';
import { useFormatters } from '../../store/index.js';
import { createStyles } from '../../theme/index.js';

export function ActivityRow({ entry }) {
  const styles = useStyles();
  const { formatDateTime, formatMoney } = useFormatters();
  const userName = useName('users', entry.userId);
  return (
    <Stack gap={2} style={styles.row}>
      <TitleLine title={entry.title} value={entry.amount !== null && formatMoney(entry.amount)} />
      {entry.details.length > 0 && <Text variant="caption">{joinDetails(...entry.details)}</Text>}
      <Text variant="caption">{joinDetails(userName, formatDateTime(entry.recordedAt))}</Text>
    </Stack>
  );
}

const useStyles = createStyles(() => ({ row: { paddingHorizontal: 16, paddingVertical: 11 } }));
