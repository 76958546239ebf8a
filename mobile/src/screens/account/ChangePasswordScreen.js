import { changePasswordSchema } from '@roadtill/core';
import { FormScreen, FormTextField, Text, useAppForm } from '../../components/index.js';
import { useToast } from '../../hooks/index.js';
import { useClient } from '../../store/index.js';
import { getNextFieldProps, NewPasswordField } from './accountFields.js';
import { OfflineNotice } from './OfflineNotice.js';

export function ChangePasswordScreen({ navigation }) {
  const client = useClient();
  const toast = useToast();
  const form = useAppForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(values) {
      await client.api.post('/auth/change-password', values);
      toast.showSuccess('Password changed');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} submitTitle="Save password">
      <OfflineNotice activity="Changing your password" />
      <FormTextField
        name="currentPassword"
        label="Current password"
        isPassword
        autoComplete="current-password"
        {...getNextFieldProps(form, 'password')}
      />
      <NewPasswordField />
      <Text variant="small" tone="secondary">
        You stay signed in here. Your other devices are signed out.
      </Text>
    </FormScreen>
  );
}
