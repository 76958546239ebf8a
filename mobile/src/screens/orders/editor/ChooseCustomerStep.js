import { searchCustomers } from '@roadtill/core';
import {
  DataList,
  EmptyState,
  FilterBar,
  HeaderAction,
  ListRow,
  Screen,
  useCustomerOptions,
} from '../../../components/index.js';
import { useScreenLink, useSearch } from '../../../hooks/index.js';

export function ChooseCustomerStep({ onSelect }) {
  const addCustomer = useScreenLink()('CustomerEditor', { returnTo: 'OrderEditor' });
  const { customers, describeCustomer } = useCustomerOptions();
  const { query, setQuery, results } = useSearch(customers, searchCustomers);
  const action = addCustomer && { title: 'Add customer', icon: 'add', onPress: addCustomer };
  return (
    <Screen
      title="Who is buying?"
      scroll={false}
      width="form"
      actions={addCustomer && <HeaderAction icon="add" title="New customer" onPress={addCustomer} />}
    >
      <DataList
        data={results}
        filterKey={query}
        renderRow={(customer) => <ListRow {...describeCustomer(customer)} />}
        onRowPress={onSelect}
        toolbar={<FilterBar search={{ value: query, onChange: setQuery, placeholder: 'Name, code or phone' }} />}
        empty={
          query ? (
            <EmptyState
              icon="search"
              tone="neutral"
              title="No customer matches"
              message="Check the spelling, or type less."
              action={action}
            />
          ) : (
            <EmptyState
              icon="people"
              title="No customers yet — add one"
              message="An order needs a customer."
              action={action}
            />
          )
        }
      />
    </Screen>
  );
}
