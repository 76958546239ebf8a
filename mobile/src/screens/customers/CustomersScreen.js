import { addDecimals, isInvoiceOverdue, searchCustomers } from '@roadtill/core';
import { useMemo } from 'react';
import {
  Avatar,
  DataList,
  EmptyState,
  FilterBar,
  HeaderAction,
  joinDetails,
  ListRow,
  Screen,
  StatusPill,
} from '../../components/index.js';
import { useCanOpen, useSearch, useSortedRecords } from '../../hooks/index.js';
import { ExportButton } from '../../lists/index.js';
import { useFormatters, useRecords, useToday } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { describeTerms } from './describeTerms.js';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'owing', label: 'Owing', emptyTitle: 'Nobody owes anything' },
  { value: 'overdue', label: 'Overdue', emptyTitle: 'Nobody is overdue' },
];

function useOverdueByCustomer() {
  const invoices = useRecords('invoices');
  const today = useToday();
  return useMemo(() => {
    const amounts = new Map();
    for (const invoice of invoices) {
      if (!isInvoiceOverdue(invoice, today)) continue;
      amounts.set(invoice.customerId, addDecimals(amounts.get(invoice.customerId) ?? 0, invoice.residual));
    }
    return amounts;
  }, [invoices, today]);
}

function NoCustomers({ hasCustomers, query, filter, onAdd }) {
  const action = onAdd && { title: 'Add customer', icon: 'add', onPress: onAdd };
  if (!hasCustomers) {
    const message = onAdd ? undefined : 'Adding customers is turned off for your role. Ask a Manager.';
    return <EmptyState icon="people" title="No customers yet — add one" message={message} action={action} />;
  }
  if (!query) return <EmptyState icon="checkmark-done" title={filter.emptyTitle} />;
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No customer matches"
      message="Try part of the name, the code or the phone number."
      action={action}
    />
  );
}

export function CustomersScreen({ navigation, route }) {
  const { isNarrow, isWide } = useTheme();
  const { formatMoney } = useFormatters();
  const customers = useSortedRecords('customers');
  const overdueByCustomer = useOverdueByCustomer();
  const filter = FILTERS.find(({ value }) => value === route.params?.filter) ?? FILTERS[0];
  const addCustomer = useCanOpen('CustomerEditor') && (() => navigation.navigate('CustomerEditor'));

  const filteredCustomers = useMemo(() => {
    if (filter.value === 'overdue') return customers.filter(({ id }) => overdueByCustomer.has(id));
    return filter.value === 'owing' ? customers.filter(({ balance }) => balance > 0) : customers;
  }, [customers, filter, overdueByCustomer]);
  const { query, setQuery, results } = useSearch(filteredCustomers, searchCustomers);

  const renderOverduePill = ({ id }) =>
    overdueByCustomer.has(id) && <StatusPill tone="danger" label={formatMoney(overdueByCustomer.get(id))} />;
  const columns = [
    { title: 'Customer', flex: 2.2, isStrong: true, render: ({ name }) => name },
    { title: 'Code', flex: 0.9, render: ({ code }) => code },
    { title: 'Phone', flex: 1.7, render: ({ phone }) => phone },
    { title: 'Terms', flex: 1.2, render: describeTerms },
    { title: 'Overdue', flex: 1.2, align: 'right', render: renderOverduePill },
    { title: 'Balance', flex: 1.3, align: 'right', isStrong: true, render: ({ balance }) => formatMoney(balance) },
  ];

  const renderRow = ({ id, name, code, address, balance }) => (
    <ListRow
      leading={!isNarrow && <Avatar name={name} />}
      title={name}
      subtitle={joinDetails(code, address)}
      subtitleLineCount={1}
      value={balance === 0 ? undefined : formatMoney(balance)}
      status={overdueByCustomer.has(id) && <StatusPill tone="danger" label="Overdue" />}
    />
  );

  return (
    <Screen
      scroll={false}
      actions={
        <>
          {isWide && <ExportButton name="customers" params={{ state: filter.value }} />}
          {addCustomer && <HeaderAction kind="primary" icon="add" title="New customer" onPress={addCustomer} />}
        </>
      }
    >
      <DataList
        data={results}
        renderRow={renderRow}
        columns={columns}
        onRowPress={({ id }) => navigation.navigate('Customer', { customerId: id })}
        filterKey={`${filter.value}:${query}`}
        toolbar={
          customers.length > 0 && (
            <FilterBar
              search={{ value: query, onChange: setQuery, placeholder: 'Name, code or phone' }}
              pills={{
                options: FILTERS,
                value: filter.value,
                onChange: (value) => navigation.setParams({ filter: value }),
              }}
            />
          )
        }
        empty={<NoCustomers hasCustomers={customers.length > 0} query={query} filter={filter} onAdd={addCustomer} />}
      />
    </Screen>
  );
}
