import { newPasswordSchema, newUserSchema } from '@roadtill/core';
import { useState } from 'react';
import { FormScreen, FormTextField, ListCard, SwitchRow, useAppForm } from '../../../components/index.js';
import { useToast } from '../../../hooks/index.js';
import { useClient } from '../../../store/index.js';
import { EmailField, NewPasswordField, OfflineNotice } from '../../account/index.js';
import { useInvitationReport } from './useInvitationReport.js';
import { UserFields } from './UserFields.js';

const invitedUserSchema = newUserSchema.omit({ password: true });
const userWithPasswordSchema = newUserSchema.extend({ password: newPasswordSchema });
const DEFAULT_VALUES = {
  displayName: '',
  email: '',
  role: 'rep',
  csr: false,
  warehouseIds: [],
  journalIds: [],
  password: '',
};

export function NewUserScreen({ navigation }) {
  const client = useClient();
  const toast = useToast();
  const reportInvitation = useInvitationReport();
  const [isInvited, setIsInvited] = useState(true);
  const form = useAppForm({
    schema: isInvited ? invitedUserSchema : userWithPasswordSchema,
    defaultValues: DEFAULT_VALUES,
    async onSubmit(values) {
      // An assigned warehouse or journal may still be in the queue.
      await client.syncNow();
      const { user, isMailed } = await client.api.post('/users', values);
      await client.syncNow();
      navigation.replace('User', { userId: user.id });
      if (isInvited) reportInvitation(user, isMailed);
      else toast.showSuccess(`${user.displayName} can sign in now`);
    },
  });

  return (
    <FormScreen form={form} submitTitle={isInvited ? 'Add and invite' : 'Add user'}>
      <OfflineNotice activity="Adding a user" />
      <FormTextField name="displayName" label="Name" autoCapitalize="words" autoComplete="off" />
      <EmailField autoComplete="off" />
      <UserFields control={form.control} />
      <ListCard>
        <SwitchRow
          label="Invite by e-mail"
          description="They choose their own password. Turn this off to set one for them."
          value={isInvited}
          onChange={setIsInvited}
        />
      </ListCard>
      {!isInvited && <NewPasswordField label="Password" />}
    </FormScreen>
  );
}
