import { computeReturn, formatCount, RuleError } from '@roadtill/core';
import { useWatch } from 'react-hook-form';
import {
  Banner,
  CustomerCard,
  FormPickerField,
  FormScreen,
  FormTextField,
  joinDetails,
  KeyValueList,
  LinkButton,
  useAppForm,
} from '../../components/index.js';
import { useNewId } from '../../hooks/index.js';
import { useGeofence } from '../../location/index.js';
import { useClient, useCompany, useFormatters, useRecord, useUser } from '../../store/index.js';
import { useApproval } from '../approvals/index.js';
import { useFormDraft, useValueBeforeSubmit } from '../documents/editorHooks.js';
import { EditorNotice } from '../documents/EditorNotice.js';
import { commitWithApproval } from '../orders/commitWithApproval.js';
import {
  formatReason,
  getBlankReturnValues,
  getQueuedReturnValues,
  listReturnLines,
  OTHER_REASON,
  REASON_OPTIONS,
  returnFormSchema,
} from './returnForm.js';
import { ReturnLines } from './ReturnLines.js';
import { ReturnWarehouseField } from './ReturnWarehouseField.js';

/** Like computeReturn, but gives `{ lines: [], error }` when a sync has left less to return than the form holds. */
function priceReturn(options) {
  try {
    return computeReturn(options);
  } catch (error) {
    if (error instanceof RuleError) return { lines: [], error };
    throw error;
  }
}

function ReturnTotals({ pricedReturn: { lines, subtotal, tax, total, error }, taxRate }) {
  const { formatMoney, formatPercent } = useFormatters();
  if (error) return <Banner tone="attention" message={error.message} />;
  const rows = [
    tax > 0 && { label: formatCount(lines.length, 'line'), value: formatMoney(subtotal) },
    tax > 0 && { label: `Tax ${formatPercent(taxRate)}`, value: formatMoney(tax) },
    { label: 'Credit', value: formatMoney(total), isTotal: true },
  ];
  return <KeyValueList gap={4} rows={rows} />;
}

export function ReturnEditor({ invoice: currentInvoice, order, fixOperation, onChangeInvoice, onSaved }) {
  const client = useClient();
  const { currency } = useCompany();
  const { warehouseIds } = useUser();
  const { formatDate } = useFormatters();
  const { requestApproval } = useApproval();
  const customer = useRecord('customers', order.customerId);
  const { geofenceNotice, isBlocked, getVerifiedPosition } = useGeofence(customer, fixOperation?.payload.position);
  const draftKey = `return.${fixOperation?.id ?? currentInvoice.id}`;

  // The id is a form value so that the draft keeps it: a Manager's code is bound to it.
  const blankValues = getBlankReturnValues({ id: useNewId(), warehouseId: warehouseIds[0] ?? null });
  const defaultValues = fixOperation ? getQueuedReturnValues(fixOperation.payload) : blankValues;
  const form = useAppForm({ schema: returnFormSchema, defaultValues, onSubmit: recordReturn });
  const isRestored = useFormDraft(form, draftKey);
  const formValues = useWatch({ control: form.control });
  const invoice = useValueBeforeSubmit(form, currentInvoice);
  const pricedReturn = priceReturn({ invoice, order, returnLines: listReturnLines(order, formValues), currency });

  async function recordReturn(values) {
    const verified = await getVerifiedPosition();
    if (!verified) return false;
    const payload = {
      id: values.id,
      invoiceId: invoice.id,
      warehouseId: values.warehouseId,
      reason: formatReason(values),
      lines: listReturnLines(order, values),
      position: verified.position,
    };
    const options = { replace: fixOperation && [fixOperation.id], discardDraft: draftKey };
    const isSaved = await commitWithApproval(requestApproval, (otpRequestId) =>
      client.commit([{ type: 'return.record', payload: { ...payload, otpRequestId } }], options),
    );
    if (isSaved) onSaved(values.id);
    return isSaved;
  }

  const canChangeInvoice = onChangeInvoice && !form.formState.isDirty;
  return (
    <FormScreen
      form={form}
      title={fixOperation ? 'Fix return' : 'Return'}
      submitTitle="Record return"
      isSubmitDisabled={isBlocked}
      summary={<ReturnTotals pricedReturn={pricedReturn} taxRate={order.taxRate} />}
    >
      {geofenceNotice}
      <EditorNotice fixOperation={fixOperation} isRestored={isRestored} />
      <CustomerCard
        customer={customer}
        subtitle={joinDetails(invoice.number, formatDate(invoice.date))}
        trailing={
          canChangeInvoice && <LinkButton isInline title="Change" label="Change invoice" onPress={onChangeInvoice} />
        }
      />
      <FormPickerField name="reason" label="Reason" placeholder="Choose a reason" options={REASON_OPTIONS} />
      {formValues.reason === OTHER_REASON && <FormTextField name="note" label="What happened?" />}
      <ReturnWarehouseField />
      <ReturnLines invoice={invoice} order={order} reason={formValues.reason} pricedLines={pricedReturn.lines} />
      {formValues.reason !== OTHER_REASON && (
        <FormTextField name="note" label="Note (optional)" hint="Printed on the credit note" />
      )}
    </FormScreen>
  );
}
