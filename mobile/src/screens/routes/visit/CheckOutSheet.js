import { checkOutFieldsSchema, summarizeVisit, VISIT_OUTCOME_LABELS } from '@roadtill/core';
import {
  bindField,
  Button,
  Field,
  FilterPills,
  Form,
  FormError,
  FormTextField,
  Row,
  Sheet,
  Stat,
  useAppForm,
} from '../../../components/index.js';
import { useName } from '../../../hooks/index.js';
import { useClient, useFormatters, useRecordView } from '../../../store/index.js';

const OUTCOME_OPTIONS = Object.entries(VISIT_OUTCOME_LABELS).map(([value, label]) => ({ value, label }));
const FormPills = bindField(FilterPills);

/** A dialog that resolves with whether the user checked out of `visit`. */
export function CheckOutSheet({ visit, onResolve }) {
  const client = useClient();
  const { formatMoney, formatTime } = useFormatters();
  const customerName = useName('customers', visit.customerId);
  const { outcome, salesTotal, collectedTotal } = summarizeVisit(useRecordView(), visit);
  const form = useAppForm({
    schema: checkOutFieldsSchema,
    defaultValues: { outcome, note: '' },
    async onSubmit(values) {
      await client.commit([{ type: 'visit.checkOut', payload: { id: visit.id, ...values } }]);
      onResolve(true);
    },
  });

  return (
    <Sheet
      title="Check out"
      subtitle={customerName}
      onClose={() => onResolve(false)}
      footer={<Button title="Finish visit" onPress={form.submit} />}
    >
      <Row gap={16} justify="space-between" wrap>
        <Stat label="Checked in" value={formatTime(visit.createdAt)} />
        <Stat label="Sales" value={formatMoney(salesTotal)} />
        <Stat label="Collected" value={formatMoney(collectedTotal)} />
      </Row>
      <Form form={form}>
        <Field label="Outcome">
          <FormPills name="outcome" label="Outcome" options={OUTCOME_OPTIONS} wrap />
        </Field>
        <FormTextField name="note" label="Note" placeholder="Optional" />
        <FormError />
      </Form>
    </Sheet>
  );
}
