import { Banner, ListCard, ListRow, Section } from '../../../components/index.js';
import { useAsyncPress, useDialogs, useToast } from '../../../hooks/index.js';
import { useClient, useServerQuery } from '../../../store/index.js';
import { AssignPasswordSheet } from './AssignPasswordSheet.js';
import { useInvitationReport } from './useInvitationReport.js';

export function SignInSection({ user }) {
  const client = useClient();
  const toast = useToast();
  const { showDialog } = useDialogs();
  const reportInvitation = useInvitationReport();
  const isInvited = useServerQuery(`/users/${user.id}/account`).data?.hasPassword === false;

  const invitation = useAsyncPress(async () => {
    const { isMailed } = await client.api.post(`/users/${user.id}/invitation`);
    reportInvitation(user, isMailed);
  });

  async function assignPassword() {
    if (!(await showDialog(AssignPasswordSheet, { user }))) return;
    toast.showSuccess('Password saved');
    client.syncNow();
  }

  return (
    <Section title="Signing in">
      {isInvited && <Banner icon="mail" message={`${user.displayName} has not chosen a password yet.`} />}
      <ListCard>
        {isInvited && (
          <ListRow
            icon="paper-plane"
            title={invitation.isBusy ? 'Sending…' : 'Send the invitation again'}
            onPress={invitation.handlePress}
          />
        )}
        <ListRow icon="key" title="Set a password" onPress={assignPassword} />
      </ListCard>
    </Section>
  );
}
