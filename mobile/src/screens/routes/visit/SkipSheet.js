import { skipFieldsSchema } from '@roadtill/core';
import {
  bindField,
  Button,
  FilterPills,
  Form,
  FormError,
  FormTextField,
  Sheet,
  useAppForm,
} from '../../../components/index.js';
import { useNewId } from '../../../hooks/index.js';
import { useClient } from '../../../store/index.js';

const USUAL_REASONS = ['Shop closed', 'Asked me not to come', 'Out of time', 'Road closed'].map((value) => ({
  value,
  label: value,
}));
const FormPills = bindField(FilterPills);

/** A dialog that resolves with whether today's stop at `customer` was skipped. */
export function SkipSheet({ customer, onResolve }) {
  const client = useClient();
  const id = useNewId();
  const form = useAppForm({
    schema: skipFieldsSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await client.commit([{ type: 'visit.skip', payload: { id, customerId: customer.id, reason } }]);
      onResolve(true);
    },
  });

  return (
    <Sheet
      title="Skip this stop"
      subtitle={customer.name}
      onClose={() => onResolve(false)}
      footer={<Button title="Skip stop" onPress={form.submit} />}
    >
      <Form form={form}>
        <FormPills name="reason" label="Usual reasons" options={USUAL_REASONS} wrap />
        <FormTextField name="reason" label="Reason" placeholder="Choose one or type your own" />
        <FormError />
      </Form>
    </Sheet>
  );
}
