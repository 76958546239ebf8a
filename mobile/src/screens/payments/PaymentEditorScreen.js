import { MissingRecordScreen } from '../../components/index.js';
import { useNewId, useToast } from '../../hooks/index.js';
import { useRecord } from '../../store/index.js';
import { useFixOperation } from '../documents/editorHooks.js';
import { PaymentEditor } from './PaymentEditor.js';
import { getBlankPaymentValues, getQueuedPaymentValues } from './paymentForm.js';
import { useOwnJournals } from './useOwnJournals.js';

function NewPayment({ navigation, customerId, invoiceId, draftKey }) {
  const id = useNewId();
  const customer = useRecord('customers', customerId);
  const invoice = useRecord('invoices', invoiceId);
  const { defaultJournalId } = useOwnJournals();
  return (
    <PaymentEditor
      defaultValues={getBlankPaymentValues({ id, customer, invoice, journalId: defaultJournalId })}
      invoiceId={invoiceId}
      draftKey={draftKey}
      onSaved={(paymentId) => navigation.replace('Paid', { paymentId })}
    />
  );
}

function PaymentFix({ navigation, fixOperationId, draftKey }) {
  const toast = useToast();
  const fixOperation = useFixOperation(fixOperationId);
  if (!fixOperation) return <MissingRecordScreen noun="payment" />;

  function finishFix() {
    toast.showSuccess('Payment corrected');
    navigation.goBack();
  }

  return (
    <PaymentEditor
      defaultValues={getQueuedPaymentValues(fixOperation.payload)}
      fixOperation={fixOperation}
      draftKey={draftKey}
      onSaved={finishFix}
    />
  );
}

export function PaymentEditorScreen({ navigation, route }) {
  const { customerId, invoiceId, fixOperationId } = route.params ?? {};
  const draftKey = `payment.${fixOperationId ?? invoiceId ?? customerId ?? 'new'}`;
  const Editor = fixOperationId ? PaymentFix : NewPayment;
  return <Editor key={draftKey} {...{ navigation, customerId, invoiceId, fixOperationId, draftKey }} />;
}
