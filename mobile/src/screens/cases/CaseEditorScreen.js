import { caseFieldsSchema } from '@roadtill/core';
import { z } from 'zod';
import {
  Banner,
  CustomerCard,
  CustomerPicker,
  FormScreen,
  FormTextField,
  Text,
  useAppForm,
  useFormField,
} from '../../components/index.js';
import { useDisclosure, useNewId, useToast } from '../../hooks/index.js';
import { useClient, useDocument, useRecord } from '../../store/index.js';

const formSchema = caseFieldsSchema.extend({ customerId: z.string('Choose a customer.') });

function CustomerField({ isFixed }) {
  const { value, onChange, error } = useFormField('customerId');
  const picker = useDisclosure();
  return (
    <>
      <CustomerCard customer={useRecord('customers', value)} onPress={isFixed ? undefined : picker.open} />
      {error && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
      <CustomerPicker isOpen={picker.isOpen} onClose={picker.close} onSelect={({ id }) => onChange(id)} />
    </>
  );
}

export function CaseEditorScreen({ navigation, route }) {
  const { customerId = null, orderId, invoiceId } = route.params ?? {};
  const client = useClient();
  const toast = useToast();
  const id = useNewId();
  const { record: document } = useDocument(invoiceId ? 'invoices' : 'orders', invoiceId ?? orderId);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { customerId: customerId ?? document?.customerId ?? null, subject: '', notes: '' },
    async onSubmit(values) {
      await client.commit([{ type: 'case.open', payload: { id, orderId, invoiceId, ...values } }]);
      toast.showSuccess('Case logged');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} submitTitle="Save case">
      <CustomerField isFixed={Boolean(customerId)} />
      {document && <Banner tone="neutral" icon="document-text" message={`About ${document.number}`} />}
      <FormTextField name="subject" label="Subject" placeholder="What is it about?" />
      <FormTextField
        name="notes"
        label="Details (optional)"
        multiline
        placeholder="What happened, and what does the customer expect?"
      />
    </FormScreen>
  );
}
