import { forgotPasswordSchema } from '@roadtill/core';
import { Button, Form, FormError, LinkButton, Stack } from '../../components/index.js';
import { useClient } from '../../store/index.js';
import { EmailField } from './accountFields.js';
import { ServerAddressField } from './ServerAddressField.js';
import { useSignedOutForm } from './useSignedOutForm.js';
import { WelcomeScreen } from './WelcomeScreen.js';

export function ForgotPasswordScreen({ navigation, route }) {
  const client = useClient();
  const form = useSignedOutForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await client.api.postAnonymously('/auth/forgot-password', { email });
      navigation.replace('SetPassword', { email, source: 'reset' });
    },
  });

  return (
    <WelcomeScreen title="Forgot your password?" message="We will e-mail you a code to reset it.">
      <Form form={form}>
        <ServerAddressField />
        <EmailField />
        <FormError />
      </Form>
      <Button title="Send code" isBusy={form.formState.isSubmitting} onPress={form.submit} />
      <Stack align="center">
        <LinkButton title="Back to sign-in" onPress={() => navigation.popToTop()} />
      </Stack>
    </WelcomeScreen>
  );
}
