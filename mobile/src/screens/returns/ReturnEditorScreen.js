import { EmptyState, MissingRecordScreen, Screen } from '../../components/index.js';
import { useToast } from '../../hooks/index.js';
import { useDocument } from '../../store/index.js';
import { useEditorRecords, useFixOperation } from '../documents/editorHooks.js';
import { UnloadedDocumentScreen } from '../documents/UnloadedDocumentScreen.js';
import { UnloadedLines } from '../documents/UnloadedLines.js';
import { ChooseInvoiceStep } from './ChooseInvoiceStep.js';
import { ReturnEditor } from './ReturnEditor.js';

function InvoiceReturn({ navigation, invoiceId, fixOperation }) {
  const toast = useToast();
  const query = useDocument('invoices', invoiceId);
  const records = useEditorRecords(query.records, fixOperation);
  const invoice = records.get('invoices', invoiceId);
  if (!invoice) return <UnloadedDocumentScreen noun="invoice" query={query} />;

  const order = records.get('orders', invoice.orderId);
  const changeInvoice = () => navigation.setParams({ customerId: invoice.customerId, invoiceId: undefined });
  if (!order) {
    const action = { title: 'Choose another invoice', onPress: changeInvoice };
    const message = `${invoice.number} is an opening balance.`;
    return (
      <Screen>
        {invoice.isOpening ? (
          <EmptyState tone="neutral" title="No goods to return" message={message} action={action} />
        ) : (
          <UnloadedLines />
        )}
      </Screen>
    );
  }

  function handleSaved(creditNoteId) {
    toast.showSuccess(fixOperation ? 'Return corrected' : 'Return recorded');
    if (fixOperation) navigation.goBack();
    else navigation.replace('CreditNote', { creditNoteId });
  }

  return (
    <ReturnEditor
      invoice={invoice}
      order={order}
      fixOperation={fixOperation}
      onChangeInvoice={fixOperation ? undefined : changeInvoice}
      onSaved={handleSaved}
    />
  );
}

export function ReturnEditorScreen({ navigation, route }) {
  const { customerId, fixOperationId } = route.params ?? {};
  const fixOperation = useFixOperation(fixOperationId);
  const invoiceId = fixOperation?.payload.invoiceId ?? route.params?.invoiceId;
  if (fixOperationId && !fixOperation) return <MissingRecordScreen noun="return" />;
  if (invoiceId)
    return <InvoiceReturn key={invoiceId} navigation={navigation} invoiceId={invoiceId} fixOperation={fixOperation} />;
  return (
    <ChooseInvoiceStep
      customerId={customerId}
      onSelectCustomer={({ id }) => navigation.setParams({ customerId: id })}
      onSelectInvoice={({ id }) => navigation.setParams({ invoiceId: id })}
    />
  );
}
