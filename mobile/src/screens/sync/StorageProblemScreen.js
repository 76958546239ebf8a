import { Banner, Button, EmptyState, getErrorMessage, LinkButton, Screen } from '../../components/index.js';
import { useClient, useSessionState } from '../../store/index.js';

/** Shown instead of the app when its storage cannot be opened. It offers nothing that would erase the queue. */
export function StorageProblemScreen() {
  const client = useClient();
  const { error, userId } = useSessionState();
  return (
    <Screen width="narrow" hasHeader={false}>
      <EmptyState icon="warning" tone="danger" title="Roadtill can’t start" message={getErrorMessage(error)} />
      <Banner
        tone="attention"
        title="Don’t uninstall Roadtill or clear its data"
        message="It may hold sales that the office doesn’t have yet. Restart the device and try again. If this stays, tell your Admin, and sign in on another device to keep selling."
      />
      <Button title="Try again" onPress={client.reload} />
      {userId ? <LinkButton title="Sign out" onPress={client.signOut} /> : null}
    </Screen>
  );
}
