import { customerFieldsSchema, getLockedCustomerFields, isManager } from '@roadtill/core';
import {
  Banner,
  Columns,
  FieldRow,
  FormMoneyField,
  FormNumberField,
  FormScreen,
  FormTextField,
  getInitials,
  MissingRecordScreen,
  useAppForm,
} from '../../components/index.js';
import { useRecordEditor, useToast } from '../../hooks/index.js';
import { PinField } from '../../maps/index.js';
import { useCompany, useFormatters, useRecords, useSyncStatus, useUser } from '../../store/index.js';
import { suggestCustomerCode } from './suggestCustomerCode.js';

const LOCKED_HINT = 'Set by a Manager.';

function useBlankCustomer() {
  const user = useUser();
  const company = useCompany();
  const customers = useRecords('customers');
  const { isOnline } = useSyncStatus();
  // Every offline device would suggest the same next code, so the user's initials keep theirs apart.
  const codeSuffix = isOnline ? '' : `-${getInitials(user.displayName)}`;
  return () => ({
    name: '',
    code: `${suggestCustomerCode(customers)}${codeSuffix}`,
    phone: '',
    address: '',
    lat: null,
    lng: null,
    creditLimit: isManager(user) ? null : company.newCustomerCreditLimit,
    termsDays: 0,
  });
}

/** Params: `customerId`, or `fixOperationId`, or `returnTo: "OrderEditor"` to go on to the new customer's order. */
export function CustomerEditorScreen({ navigation, route }) {
  const toast = useToast();
  const user = useUser();
  const company = useCompany();
  const { formatMoney } = useFormatters();
  const { customerId, fixOperationId, returnTo } = route.params ?? {};
  const editor = useRecordEditor({
    collection: 'customers',
    type: 'customer.save',
    recordId: customerId,
    fixOperationId,
    getBlankValues: useBlankCustomer(),
  });

  const form = useAppForm({
    schema: customerFieldsSchema,
    defaultValues: editor.defaultValues,
    async onSubmit(values) {
      await editor.save(values);
      toast.showSuccess('Customer saved');
      if (customerId || fixOperationId) navigation.goBack();
      else if (returnTo === 'OrderEditor') navigation.popTo(returnTo, { customerId: editor.id });
      else navigation.replace('Customer', { customerId: editor.id });
    },
  });
  if (editor.isMissing) return <MissingRecordScreen noun="customer" />;

  const lockedFields = editor.isNew ? [] : getLockedCustomerFields(company, user);
  const getLockProps = (field) => lockedFields.includes(field) && { disabled: true, hint: LOCKED_HINT };
  const creditHint = isManager(user)
    ? 'Blank for no limit, 0 for cash only.'
    : `Up to ${formatMoney(company.newCustomerCreditLimit)}, or 0 for cash only.`;

  return (
    <FormScreen
      form={form}
      title={editor.isNew ? 'New customer' : 'Edit customer'}
      submitTitle="Save customer"
      width="full"
    >
      {editor.failureMessage && <Banner tone="attention" title="This didn’t sync" message={editor.failureMessage} />}
      <Columns>
        <>
          <FormTextField name="name" label="Name" autoCapitalize="words" autoComplete="off" />
          <FieldRow>
            <FormTextField
              name="code"
              label="Code"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
            />
            <FormTextField name="phone" label="Phone" placeholder="Optional" inputMode="tel" autoComplete="off" />
          </FieldRow>
          <FormTextField
            name="address"
            label="Address"
            placeholder="Optional"
            autoCapitalize="words"
            autoComplete="off"
            multiline
          />
          <FieldRow>
            <FormMoneyField
              name="creditLimit"
              label="Credit limit"
              placeholder="No limit"
              hint={creditHint}
              {...getLockProps('creditLimit')}
            />
            <FormNumberField
              name="termsDays"
              label="Payment terms"
              suffix="days"
              maxDecimals={0}
              hint="0 is due on delivery."
              {...getLockProps('termsDays')}
            />
          </FieldRow>
        </>
        <PinField {...getLockProps('lat')} />
      </Columns>
    </FormScreen>
  );
}
