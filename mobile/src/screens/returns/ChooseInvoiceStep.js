import { compareDocumentsByAge, createSearch, INVOICE_LIST, ORDERS_BY_CUSTOMER } from '@roadtill/core';
import { useMemo, useState } from 'react';
import {
  CustomerCard,
  CustomerPicker,
  DataList,
  EmptyState,
  joinDetails,
  ListRow,
  Screen,
  SearchField,
  Section,
} from '../../components/index.js';
import { useDocumentList } from '../../lists/index.js';
import { useGeofence } from '../../location/index.js';
import { useCustomerHistory, useFormatters, useRecord, useRecordView } from '../../store/index.js';

const searchOrdersByProduct = createSearch(({ lines }) => lines.map(({ name }) => name));

/** Returns a useDocumentList result with the invoices that have goods left to return, found by number or product. */
function useReturnableInvoices(customerId, search) {
  const view = useRecordView();
  const query = useMemo(() => ({ customerId, search: search.trim() || undefined }), [customerId, search]);
  const list = useDocumentList(INVOICE_LIST, query);
  // Searching by product needs the customer's orders on the device.
  useCustomerHistory(customerId);

  const records = useMemo(() => {
    const orders = query.search ? searchOrdersByProduct(view.find(ORDERS_BY_CUSTOMER, customerId), query.search) : [];
    const productMatches = orders.map(({ invoiceId }) => view.get('invoices', invoiceId)).filter(Boolean);
    const invoicesById = new Map([...list.records, ...productMatches].map((invoice) => [invoice.id, invoice]));
    return [...invoicesById.values()]
      .filter(({ isOpening, isFullyReturned }) => !isOpening && !isFullyReturned)
      .sort((left, right) => compareDocumentsByAge(right, left));
  }, [view, customerId, query, list.records]);
  return { ...list, records };
}

function InvoiceList({ customer, header, onSelect }) {
  const view = useRecordView();
  const { formatDate, formatMoney } = useFormatters();
  const [search, setSearch] = useState('');
  const { records, isOffline, isLoading, isLoadingMore, error, loadMore, refetch } = useReturnableInvoices(
    customer.id,
    search,
  );

  function renderRow({ number, date, total, orderId }) {
    const productNames = new Set(view.get('orders', orderId)?.lines.map(({ name }) => name));
    const subtitle = joinDetails(formatDate(date), [...productNames].join(', '));
    return <ListRow title={number} subtitle={subtitle} subtitleLineCount={2} value={formatMoney(total)} />;
  }

  const emptyMessage = isOffline
    ? 'Older invoices need a connection.'
    : 'A return is made against the invoice that sold the goods.';
  return (
    <DataList
      data={records}
      filterKey={search}
      toolbar={
        <>
          {header}
          <Section title="Which invoice sold the goods?">
            <SearchField value={search} onChange={setSearch} placeholder="Product or invoice number" />
          </Section>
        </>
      }
      renderRow={renderRow}
      onRowPress={onSelect}
      empty={
        <EmptyState
          icon="document-text"
          tone="neutral"
          title={search ? 'No invoice matches' : 'Nothing to return'}
          message={emptyMessage}
        />
      }
      isLoading={isLoading}
      isLoadingMore={isLoadingMore}
      error={error}
      onRetry={refetch}
      onLoadMore={loadMore}
    />
  );
}

/** The first step of a return: the customer, then one of their invoices. */
export function ChooseInvoiceStep({ customerId, onSelectCustomer, onSelectInvoice }) {
  const customer = useRecord('customers', customerId);
  const { geofenceNotice } = useGeofence(customer);
  const [isPicking, setIsPicking] = useState(!customer);
  const header = (
    <>
      {geofenceNotice}
      <CustomerCard customer={customer} onPress={() => setIsPicking(true)} />
    </>
  );
  return (
    <Screen scroll={!customer} width="form">
      {customer ? (
        <InvoiceList key={customer.id} customer={customer} header={header} onSelect={onSelectInvoice} />
      ) : (
        header
      )}
      <CustomerPicker
        isOpen={isPicking}
        title="Who is returning goods?"
        onSelect={onSelectCustomer}
        onClose={() => setIsPicking(false)}
      />
    </Screen>
  );
}
