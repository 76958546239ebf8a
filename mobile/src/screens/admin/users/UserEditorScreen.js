import { pickChangedFields, userFieldsSchema } from '@roadtill/core';
import { useState } from 'react';
import { FormScreen, FormTextField, MissingRecordScreen, useAppForm } from '../../../components/index.js';
import { useDialogs, useToast } from '../../../hooks/index.js';
import { useClient, useRecord, useUser } from '../../../store/index.js';
import { UserFields } from './UserFields.js';

const SELF_DEMOTION_QUESTION = {
  title: 'Stop being an Admin?',
  message: 'You lose the Admin panel at once, and only another Admin can give it back.',
  confirmTitle: 'Change my role',
  isDestructive: true,
};

export function UserEditorScreen({ navigation, route }) {
  const client = useClient();
  const toast = useToast();
  const { confirm } = useDialogs();
  const admin = useUser();
  // Only what changed since the form opened is sent, so another Admin's edit meanwhile is kept.
  const [user] = useState(useRecord('users', route.params?.userId));
  const form = useAppForm({
    schema: userFieldsSchema,
    defaultValues: user,
    async onSubmit(values) {
      const changes = pickChangedFields(user, values);
      const operations = [{ type: 'user.update', payload: { ...changes, id: user.id } }];
      // The last Admin is refused before being asked to confirm.
      client.preview(operations);
      if (changes.role && user.id === admin.id && !(await confirm(SELF_DEMOTION_QUESTION))) return false;
      if (Object.keys(changes).length > 0) await client.commit(operations);
      toast.showSuccess(`${values.displayName} saved`);
      // An Admin's own demotion has already closed this screen.
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  if (!user) return <MissingRecordScreen noun="user" />;

  return (
    <FormScreen form={form} submitTitle="Save user">
      <FormTextField name="displayName" label="Name" autoCapitalize="words" autoComplete="off" />
      <UserFields control={form.control} />
    </FormScreen>
  );
}
