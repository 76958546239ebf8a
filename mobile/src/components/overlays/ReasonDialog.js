import { reasonSchema } from '@roadtill/core';
import { z } from 'zod';
import { Button } from '../buttons/Button.js';
import { ButtonRow } from '../buttons/ButtonRow.js';
import { FormTextField } from '../forms/boundFields.js';
import { Form, FormError } from '../forms/Form.js';
import { useAppForm } from '../forms/useAppForm.js';
import { Sheet } from './Sheet.js';

const schema = z.object({ reason: reasonSchema });

/** An optional `onSubmit(reason)` runs before the dialog closes; if it fails or returns false, the text stays. */
export function ReasonDialog({
  title,
  message,
  label = 'Reason',
  placeholder,
  initialReason = '',
  confirmTitle = 'Save',
  cancelTitle = 'Not now',
  isDestructive,
  onSubmit,
  onResolve,
}) {
  const form = useAppForm({
    schema,
    defaultValues: { reason: initialReason },
    async onSubmit({ reason }) {
      if ((await onSubmit?.(reason)) !== false) onResolve(reason);
    },
  });
  const cancel = () => onResolve(null);
  const buttons = (
    <ButtonRow>
      <Button kind="secondary" title={cancelTitle} onPress={cancel} />
      <Button kind={isDestructive ? 'danger' : 'primary'} title={confirmTitle} onPress={form.submit} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} subtitle={message} onClose={cancel} footer={buttons}>
      <Form form={form}>
        <FormTextField name="reason" label={label} placeholder={placeholder} autoFocus />
        <FormError />
      </Form>
    </Sheet>
  );
}
