import { findOpenInvoices } from '@roadtill/core';
import { InvoiceStatusPill, ListRow } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useFormatters } from '../../store/index.js';
import { AccountCreditBanner } from '../customers/AccountCreditBanner.js';
import { ExpandableSection } from '../customers/ExpandableSection.js';

/** Shows where the amount of `source`, a payment or credit note, went, and offers to apply what is on account. */
export function AllocationsSection({ source, records, title = 'Applied to' }) {
  const linkTo = useScreenLink();
  const { formatDate, formatMoney } = useFormatters();
  const { customerId, allocations, unallocated } = source;
  const openInvoices = unallocated > 0 ? findOpenInvoices(records, customerId) : [];

  function renderRow({ invoiceId, amount }) {
    const value = formatMoney(amount);
    if (!invoiceId)
      return <ListRow key="account" title="On account" subtitle="Not applied to an invoice" value={value} />;
    const invoice = records.get('invoices', invoiceId);
    return (
      <ListRow
        key={invoiceId}
        title={invoice?.number ?? 'Earlier invoice'}
        subtitle={invoice && formatDate(invoice.date)}
        status={invoice && <InvoiceStatusPill invoice={invoice} />}
        value={value}
        onPress={linkTo('Invoice', { invoiceId })}
      />
    );
  }

  const items = unallocated > 0 ? [...allocations, { amount: unallocated }] : allocations;
  return (
    <>
      <ExpandableSection title={title} items={items} initialCount={10} renderRow={renderRow} />
      {openInvoices.length > 0 && (
        <AccountCreditBanner customer={records.get('customers', customerId)} openInvoices={openInvoices} />
      )}
    </>
  );
}
