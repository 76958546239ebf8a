import { assignPasswordSchema } from '@roadtill/core';
import { Button, Form, FormError, Sheet, useAppForm } from '../../../components/index.js';
import { useClient } from '../../../store/index.js';
import { NewPasswordField } from '../../account/index.js';

/** A dialog that resolves with whether the password of `user` was set. */
export function AssignPasswordSheet({ user, onResolve }) {
  const client = useClient();
  const form = useAppForm({
    schema: assignPasswordSchema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await client.api.post(`/users/${user.id}/password`, values);
      onResolve(true);
    },
  });

  return (
    <Sheet
      title="Set a password"
      subtitle={`${user.displayName} then signs in again with it on every device.`}
      onClose={() => onResolve(false)}
      footer={<Button title="Save password" isBusy={form.formState.isSubmitting} onPress={form.submit} />}
    >
      <Form form={form}>
        <NewPasswordField />
        <FormError />
      </Form>
    </Sheet>
  );
}
