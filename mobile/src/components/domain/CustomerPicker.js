import { searchCustomers } from '@roadtill/core';
import { EmptyState } from '../feedback/EmptyState.js';
import { RecordPicker } from './RecordPicker.js';
import { useCustomerOptions } from './useCustomerOptions.js';

function OpenCustomerPicker({ getRowProps, ...pickerProps }) {
  const { customers, describeCustomer } = useCustomerOptions();
  return (
    <RecordPicker
      title="Choose a customer"
      placeholder="Name, code or phone"
      records={customers}
      search={searchCustomers}
      describeRecord={(customer) => ({ ...describeCustomer(customer), ...getRowProps?.(customer) })}
      empty={
        <EmptyState
          icon="people"
          title="No customers to choose from"
          message="Customers are added on the Customers screen."
        />
      }
      {...pickerProps}
    />
  );
}

/** A RecordPicker over the customers. `getRowProps(customer)` returns additional ListRow props. */
export function CustomerPicker({ isOpen = true, ...pickerProps }) {
  return isOpen ? <OpenCustomerPicker {...pickerProps} /> : null;
}
