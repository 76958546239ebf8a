import { searchCustomers } from '@roadtill/core';
import { useMemo } from 'react';
import { useSortedRecords } from '../../hooks/index.js';
import { Avatar } from '../base/Avatar.js';
import { joinDetails } from '../base/joinDetails.js';
import { EmptyState } from '../feedback/EmptyState.js';
import { RecordPicker } from './RecordPicker.js';

const describeCustomer = ({ name, code, address }) => ({
  leading: <Avatar name={name} />,
  title: name,
  subtitle: joinDetails(code, address),
});

function OpenCustomerPicker({ filter, ...pickerProps }) {
  const customers = useSortedRecords('customers');
  const records = useMemo(() => (filter ? customers.filter(filter) : customers), [customers, filter]);
  return (
    <RecordPicker
      title="Choose a customer"
      placeholder="Name, code or phone"
      records={records}
      search={searchCustomers}
      describeRecord={describeCustomer}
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

/** A RecordPicker over the customers that pass `filter`. */
export function CustomerPicker({ isOpen = true, ...pickerProps }) {
  return isOpen ? <OpenCustomerPicker {...pickerProps} /> : null;
}
