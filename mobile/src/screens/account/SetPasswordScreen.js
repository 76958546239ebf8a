import { setPasswordSchema } from '@roadtill/core';
import { Banner, Button, Form, FormError, FormTextField, LinkButton, Stack } from '../../components/index.js';
import { useToast } from '../../hooks/index.js';
import { useClient } from '../../store/index.js';
import { EmailField, getNextFieldProps, NewPasswordField } from './accountFields.js';
import { ServerAddressField } from './ServerAddressField.js';
import { useSignedOutForm } from './useSignedOutForm.js';
import { WelcomeScreen } from './WelcomeScreen.js';

/** Sets a password with the code from an invitation or a reset. The link in that e-mail fills in the params. */
export function SetPasswordScreen({ navigation, route }) {
  const { email = '', code = '', source } = route.params ?? {};
  const client = useClient();
  const toast = useToast();
  const form = useSignedOutForm({
    schema: setPasswordSchema,
    defaultValues: { email, code, password: '' },
    async onSubmit(values) {
      await client.api.postAnonymously('/auth/set-password', values);
      try {
        await client.signIn({ email: values.email, password: values.password });
      } catch {
        // The code is spent, so submitting this form again could only fail.
        toast.showInfo('Your password is saved. Sign in with it.');
        navigation.popToTop();
      }
    },
  });

  return (
    <WelcomeScreen title="Choose your password" message="Use the code that we e-mailed you.">
      {source === 'reset' && (
        <Banner
          icon="mail"
          message="If this address has an account, a code is on its way. If none arrives, your Admin can set a password for you."
        />
      )}
      <Form form={form}>
        <ServerAddressField />
        <EmailField {...getNextFieldProps(form, 'code')} />
        <FormTextField
          name="code"
          label="Code"
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          {...getNextFieldProps(form, 'password')}
        />
        <NewPasswordField />
        <FormError />
      </Form>
      <Button title="Save and sign in" isBusy={form.formState.isSubmitting} onPress={form.submit} />
      <Stack align="center">
        <LinkButton title="Back to sign-in" onPress={() => navigation.popToTop()} />
      </Stack>
    </WelcomeScreen>
  );
}
