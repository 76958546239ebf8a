import { useState } from 'react';
import { CustomerCard, CustomerPicker, Text, useFormField } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';

/** The form's `customerId`. It opens its picker at once when no customer is chosen. */
export function PayerField({ customer, isLocked, onChange }) {
  const { formatMoney } = useFormatters();
  const field = useFormField('customerId');
  // Null until the user opens or closes the picker, so that a restored draft's customer closes it.
  const [isPicking, setIsPicking] = useState(null);

  const describeBalance = ({ balance }) => ({
    value: formatMoney(balance),
    valueTone: balance > 0 ? undefined : 'secondary',
  });

  function selectCustomer({ id }) {
    field.onChange(id);
    onChange();
  }

  return (
    <>
      <CustomerCard customer={customer} onPress={isLocked ? undefined : () => setIsPicking(true)} />
      {field.error && (
        <Text variant="caption" tone="danger" role="alert">
          {field.error}
        </Text>
      )}
      <CustomerPicker
        isOpen={isPicking ?? !customer}
        title="Who is paying?"
        getRowProps={describeBalance}
        onSelect={selectCustomer}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
