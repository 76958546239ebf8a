import { CASE_STATUS_LABELS, caseNoteSchema } from '@roadtill/core';
import { z } from 'zod';
import {
  bindField,
  Card,
  CaseStatusPill,
  Columns,
  CustomerCard,
  Field,
  FilterPills,
  FormScreen,
  FormTextField,
  ListCard,
  ListRow,
  Row,
  Section,
  SyncStatePill,
  Text,
  useAppForm,
} from '../../components/index.js';
import { useScreenLink, useToast } from '../../hooks/index.js';
import { useClient, useDocument, useFormatters } from '../../store/index.js';
import { RecentOrdersSection } from '../customers/RecentOrdersSection.js';
import { UnloadedDocumentScreen } from '../documents/UnloadedDocumentScreen.js';
import { CaseThread } from './CaseThread.js';

const STATUS_OPTIONS = Object.entries(CASE_STATUS_LABELS).map(([value, label]) => ({ value, label }));
// A null status leaves the case's status alone, so a note never undoes someone else's change.
const BLANK_REPLY = { note: '', status: null };

const replySchema = z
  .object({ note: z.literal('').or(caseNoteSchema), status: z.string().nullable() })
  .refine(({ note, status }) => note || status, { path: ['note'], error: 'Write a note, or choose another status.' });

const FormStatusPills = bindField(({ value, currentStatus, onChange }) => (
  <Field label="Status">
    <FilterPills wrap label="Status" options={STATUS_OPTIONS} value={value ?? currentStatus} onChange={onChange} />
  </Field>
));

function LinkedDocuments({ serviceCase: { orderId, invoiceId }, records }) {
  const linkTo = useScreenLink();
  const { formatDate, formatMoney } = useFormatters();
  const links = [
    { icon: 'receipt', document: orderId && records.get('orders', orderId), onPress: linkTo('Order', { orderId }) },
    {
      icon: 'document-text',
      document: invoiceId && records.get('invoices', invoiceId),
      onPress: linkTo('Invoice', { invoiceId }),
    },
  ].filter(({ document }) => document);
  if (links.length === 0) return null;
  return (
    <ListCard>
      {links.map(({ document, ...rowProps }) => (
        <ListRow
          key={document.id}
          title={document.number}
          subtitle={formatDate(document.date)}
          value={formatMoney(document.total)}
          {...rowProps}
        />
      ))}
    </ListCard>
  );
}

function CaseDetail({ serviceCase, records }) {
  const { id, number, subject, status, customerId } = serviceCase;
  const client = useClient();
  const toast = useToast();
  const linkTo = useScreenLink();
  const form = useAppForm({
    schema: replySchema,
    defaultValues: BLANK_REPLY,
    async onSubmit(reply) {
      await client.commit([
        { type: 'case.update', payload: { id, note: reply.note || undefined, status: reply.status ?? undefined } },
      ]);
      form.reset(BLANK_REPLY);
      toast.showSuccess('Case updated');
    },
  });

  return (
    <FormScreen form={form} title={number} width="full" submitTitle="Update case">
      <Columns>
        <>
          <Card>
            <Text variant="heading">{subject}</Text>
            <Row wrap>
              <CaseStatusPill status={status} />
              <SyncStatePill collection="cases" id={id} />
            </Row>
          </Card>
          <CaseThread serviceCase={serviceCase} />
        </>
        <>
          <FormTextField name="note" label="Add a note" multiline />
          <FormStatusPills name="status" currentStatus={status} />
          <Section title="Customer">
            <CustomerCard
              customer={records.get('customers', customerId)}
              onPress={linkTo('Customer', { customerId })}
            />
          </Section>
          <LinkedDocuments serviceCase={serviceCase} records={records} />
          <RecentOrdersSection customerId={customerId} />
        </>
      </Columns>
    </FormScreen>
  );
}

export function CaseScreen({ route }) {
  const query = useDocument('cases', route.params.caseId);
  if (!query.record) return <UnloadedDocumentScreen noun="case" query={query} />;
  return <CaseDetail serviceCase={query.record} records={query.records} />;
}
