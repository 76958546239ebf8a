import { EmptyState } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';

/** Explains why the device cannot build a statement for `range`, and offers the part of it that it can. */
export function MissingHistory({ historyFrom, range, onChangeRange }) {
  const { formatDate } = useFormatters();
  const message = historyFrom
    ? `This device holds the account from ${formatDate(historyFrom)}. Earlier dates need a connection.`
    : 'This customer’s history has not synced to this device yet. Connect, and it loads by itself.';
  const action = historyFrom <= range.to && {
    title: `Start from ${formatDate(historyFrom)}`,
    kind: 'secondary',
    onPress: () => onChangeRange({ preset: 'custom', from: historyFrom, to: range.to }),
  };
  return (
    <EmptyState icon="cloud-offline" tone="attention" title="Not on this device" message={message} action={action} />
  );
}
