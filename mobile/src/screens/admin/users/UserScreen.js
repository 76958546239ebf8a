import { Button, ButtonRow, Columns, MissingRecordScreen, Screen } from '../../../components/index.js';
import { useDialogs, useToast } from '../../../hooks/index.js';
import { useClient, useRecord, useSyncStatus, useUser } from '../../../store/index.js';
import { Assignments, UserCard } from '../../account/index.js';
import { DevicesSection } from './DevicesSection.js';
import { SignInSection } from './SignInSection.js';

export function UserScreen({ navigation, route }) {
  const client = useClient();
  const toast = useToast();
  const { confirm } = useDialogs();
  const { isOnline } = useSyncStatus();
  const admin = useUser();
  const user = useRecord('users', route.params?.userId);
  if (!user) return <MissingRecordScreen noun="user" />;

  const isOtherUser = user.id !== admin.id;

  async function setActive(active) {
    await client.commit([{ type: 'user.update', payload: { id: user.id, active } }]);
    if (isOnline) toast.showSuccess(`${user.displayName} is ${active ? 'active again' : 'deactivated'}`);
    else toast.showInfo('You are offline. This takes effect when this device syncs.');
  }

  async function deactivateUser() {
    const message =
      'They are signed out at their next sync. Work that has not synced stays on their phone until you reactivate them.';
    if (
      await confirm({
        title: `Deactivate ${user.displayName}?`,
        message,
        confirmTitle: 'Deactivate',
        isDestructive: true,
      })
    )
      await setActive(false);
  }

  const footer = (
    <ButtonRow>
      {isOtherUser && user.active && <Button kind="dangerOutline" title="Deactivate" onPress={deactivateUser} />}
      {!user.active && <Button kind="secondary" title="Reactivate" onPress={() => setActive(true)} />}
      <Button title="Edit user" onPress={() => navigation.navigate('UserEditor', { userId: user.id })} />
    </ButtonRow>
  );

  return (
    <Screen width="full" footer={footer}>
      <Columns>
        <>
          <UserCard user={user} />
          <Assignments user={user} />
        </>
        <>
          {isOtherUser && user.active && <SignInSection user={user} />}
          {user.active && <DevicesSection user={user} />}
        </>
      </Columns>
    </Screen>
  );
}
