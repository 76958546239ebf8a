import { searchCustomers } from '@roadtill/core';
import {
  Avatar,
  DataList,
  EmptyState,
  FilterBar,
  HeaderAction,
  joinDetails,
  ListRow,
  Screen,
} from '../../../components/index.js';
import { useScreenLink, useSearch, useSortedRecords } from '../../../hooks/index.js';

const renderRow = ({ name, code, address }) => (
  <ListRow leading={<Avatar name={name} />} title={name} subtitle={joinDetails(code, address)} hasChevron />
);

export function ChooseCustomerStep({ onSelect }) {
  const addCustomer = useScreenLink()('CustomerEditor');
  const { query, setQuery, results } = useSearch(useSortedRecords('customers'), searchCustomers);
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
        renderRow={renderRow}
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
