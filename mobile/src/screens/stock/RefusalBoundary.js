import { EmptyState, Screen } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useDocumentSyncState, useRecord } from '../../store/index.js';

/** Renders a document's screen, or leads to the Sync queue if the server refused the operation that makes it. */
export function RefusalBoundary({ collection, id, children }) {
  const linkTo = useScreenLink();
  const record = useRecord(collection, id);
  const hasFailed = useDocumentSyncState(collection, id) === 'failed';
  if (record || !hasFailed) return children;
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="The office could not post this"
        message="What you entered is kept in the Sync queue."
        action={{ title: 'See why', onPress: linkTo('SyncQueue') }}
      />
    </Screen>
  );
}
