import { Banner } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useDocumentSyncState } from '../../store/index.js';

export function SyncFailureBanner({ collection, id }) {
  const linkTo = useScreenLink();
  if (useDocumentSyncState(collection, id) !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      message="The office has not accepted this yet."
      action={{ title: 'See why', onPress: linkTo('SyncQueue') }}
    />
  );
}
