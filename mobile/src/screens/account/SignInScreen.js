import { signInSchema } from '@roadtill/core';
import { Button, Form, FormError, FormTextField, LinkButton, Stack } from '../../components/index.js';
import { useClient, useSessionState } from '../../store/index.js';
import { EmailField, getNextFieldProps } from './accountFields.js';
import { ServerAddressField } from './ServerAddressField.js';
import { SignInNotices } from './SignInNotices.js';
import { useSignedOutForm } from './useSignedOutForm.js';
import { WelcomeScreen } from './WelcomeScreen.js';

export function SignInScreen({ navigation }) {
  const client = useClient();
  const { waitingQueues } = useSessionState();
  const form = useSignedOutForm({
    schema: signInSchema,
    defaultValues: { email: waitingQueues[0]?.email ?? '', password: '' },
    onSubmit: (credentials) => client.signIn(credentials),
  });
  const openWithEmail = (screenName) =>
    navigation.navigate(screenName, { email: form.getValues('email') || undefined });

  return (
    <WelcomeScreen title="Roadtill" message="Sell, invoice and collect, with or without signal.">
      <SignInNotices />
      <Form form={form}>
        <ServerAddressField />
        <EmailField {...getNextFieldProps(form, 'password')} />
        <FormTextField name="password" label="Password" isPassword autoComplete="current-password" />
        <FormError />
      </Form>
      <Button title="Sign in" isBusy={form.formState.isSubmitting} onPress={form.submit} />
      <Stack align="center" gap={0}>
        <LinkButton title="Forgot your password?" onPress={() => openWithEmail('ForgotPassword')} />
        <LinkButton title="Enter a code from an e-mail" onPress={() => openWithEmail('SetPassword')} />
      </Stack>
    </WelcomeScreen>
  );
}
