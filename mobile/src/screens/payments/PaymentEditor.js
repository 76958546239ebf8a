import { findOpenInvoices, negateDecimal, subtractDecimals } from '@roadtill/core';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Columns,
  FilterPills,
  FormMoneyField,
  FormScreen,
  FormTextField,
  KeyValueRow,
  useAppForm,
} from '../../components/index.js';
import { useDisclosure } from '../../hooks/index.js';
import { useGeofence } from '../../location/index.js';
import { useClient, useFormatters, useRecordView, useToday } from '../../store/index.js';
import { AccountCreditBanner } from '../customers/AccountCreditBanner.js';
import { useEditorRecords, useFormDraft, useValueBeforeSubmit } from '../documents/editorHooks.js';
import { EditorNotice } from '../documents/EditorNotice.js';
import { AllocationSheet } from './AllocationSheet.js';
import { FormJournalField } from './JournalField.js';
import { PayerField } from './PayerField.js';
import { paymentFormSchema } from './paymentForm.js';
import { listAmountPresets, planPayment } from './planPayment.js';
import { SettlementPreview } from './SettlementPreview.js';

const ORDER_LABELS_BY_PRESET = { invoice: 'this invoice first', overdue: 'overdue first', all: 'oldest first' };

export function PaymentEditor({ defaultValues, invoiceId, fixOperation, draftKey, onSaved }) {
  const client = useClient();
  const today = useToday();
  const { formatMoney } = useFormatters();
  const allocationSheet = useDisclosure();
  const records = useEditorRecords(useRecordView(), fixOperation);
  const form = useAppForm({ schema: paymentFormSchema, defaultValues, onSubmit: recordPayment });
  const isRestored = useFormDraft(form, draftKey);

  const fieldNames = ['customerId', 'amount', 'preset', 'manualAmounts'];
  const [customerId, typedAmount, presetValue, manualAmounts] = useWatch({ control: form.control, name: fieldNames });
  const account = useMemo(
    () => ({ customer: records.get('customers', customerId), openInvoices: findOpenInvoices(records, customerId) }),
    [records, customerId],
  );
  const { customer, openInvoices } = useValueBeforeSubmit(form, account);
  const { geofenceNotice, isBlocked, getVerifiedPosition } = useGeofence(customer, fixOperation?.payload.position);

  const amount = Number.isFinite(typedAmount) ? typedAmount : 0;
  const presets = listAmountPresets({ customer, openInvoices, invoiceId, today });
  const preset = presets.find(({ value }) => value === presetValue);
  const plan = planPayment({ amount, openInvoices, firstInvoices: preset?.firstInvoices, manualAmounts });

  async function recordPayment(values) {
    const verified = await getVerifiedPosition();
    if (!verified) return false;
    const payload = { ...values, allocations: plan.allocations, position: verified.position };
    const replace = fixOperation && [fixOperation.id];
    await client.commit([{ type: 'payment.record', payload }], { replace, discardDraft: draftKey });
    onSaved(values.id);
    return true;
  }

  function setFields(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function selectPreset(value) {
    setFields({ amount: presets.find((option) => option.value === value).amount, preset: value, manualAmounts: null });
  }

  function renderBalanceAfter() {
    const balance = subtractDecimals(customer.balance, amount);
    const value = balance < 0 ? `${formatMoney(negateDecimal(balance))} in credit` : formatMoney(balance);
    return <KeyValueRow label="Balance after payment" value={value} />;
  }

  return (
    <FormScreen
      form={form}
      width="full"
      title={fixOperation ? 'Fix payment' : 'Payment'}
      submitTitle={amount > 0 ? `Record ${formatMoney(amount)}` : 'Record payment'}
      isSubmitDisabled={isBlocked}
      summary={customer && renderBalanceAfter()}
    >
      {geofenceNotice}
      <EditorNotice fixOperation={fixOperation} isRestored={isRestored} />
      <Columns>
        <>
          <PayerField
            customer={customer}
            isLocked={Boolean(defaultValues.customerId)}
            onChange={() => setFields({ preset: null, manualAmounts: null })}
          />
          {openInvoices.length > 0 && (
            <AccountCreditBanner
              customer={customer}
              openInvoices={preset?.value === 'invoice' ? preset.firstInvoices : openInvoices}
            />
          )}
          <FormMoneyField name="amount" label="Amount" isFigure />
          {presets.length > 0 && (
            <FilterPills
              label="Quick choices"
              options={presets}
              value={preset?.amount === amount ? presetValue : null}
              onChange={selectPreset}
            />
          )}
          <FormJournalField name="journalId" />
          <FormTextField name="reference" label="Reference (optional)" placeholder="Cheque or transfer number" />
        </>
        <>
          {customer && (
            <SettlementPreview
              plan={plan}
              title={`Settles, ${manualAmounts ? 'as chosen' : ORDER_LABELS_BY_PRESET[preset?.value ?? 'all']}`}
              onChange={allocationSheet.open}
              onReset={manualAmounts ? () => setFields({ manualAmounts: null }) : undefined}
            />
          )}
        </>
      </Columns>
      {allocationSheet.isOpen && (
        <AllocationSheet
          amount={amount}
          plan={plan}
          onApply={(amountsById, total) =>
            setFields({ manualAmounts: amountsById, amount: amount > 0 ? amount : total })
          }
          onClose={allocationSheet.close}
        />
      )}
    </FormScreen>
  );
}
