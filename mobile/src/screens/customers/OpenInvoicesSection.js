import { countDaysBetween, formatCount, isInvoiceOverdue } from '@roadtill/core';
import { InvoiceStatusPill, joinDetails, ListRow } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useFormatters, useToday } from '../../store/index.js';
import { ExpandableSection } from './ExpandableSection.js';

export function OpenInvoicesSection({ invoices }) {
  const linkTo = useScreenLink();
  const today = useToday();
  const { formatMoney, formatShortDate } = useFormatters();

  const describeInvoice = (invoice) =>
    joinDetails(
      invoice.dueDate === today ? 'Due today' : `Due ${formatShortDate(invoice.dueDate)}`,
      isInvoiceOverdue(invoice, today)
        ? `${formatCount(countDaysBetween(invoice.dueDate, today), 'day')} late`
        : invoice.residual < invoice.total && `of ${formatMoney(invoice.total)}`,
    );

  const renderRow = (invoice) => (
    <ListRow
      key={invoice.id}
      title={invoice.number}
      subtitle={describeInvoice(invoice)}
      status={<InvoiceStatusPill invoice={invoice} />}
      value={formatMoney(invoice.residual)}
      onPress={linkTo('Invoice', { invoiceId: invoice.id })}
    />
  );

  return <ExpandableSection title="Open invoices" items={invoices} initialCount={3} renderRow={renderRow} />;
}
