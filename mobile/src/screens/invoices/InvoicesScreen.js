import { INVOICE_LIST } from '@roadtill/core';
import { InvoiceStatusPill } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { DocumentListScreen } from '../../lists/index.js';
import { useFormatters } from '../../store/index.js';
import { useDocumentColumns } from '../documents/useDocumentColumns.js';

export function InvoicesScreen({ navigation }) {
  const startOrder = useScreenLink()('OrderEditor');
  const { formatMoney } = useFormatters();
  const { leadingColumns, stateColumn, renderDocumentRow } = useDocumentColumns({
    collection: 'invoices',
    noun: 'Invoice',
    renderStatus: (invoice) => <InvoiceStatusPill invoice={invoice} />,
  });

  const renderRow = (invoice) =>
    renderDocumentRow(invoice, {
      value: formatMoney(invoice.total),
      valueCaption: invoice.state === 'partial' && `${formatMoney(invoice.residual)} due`,
    });

  return (
    <DocumentListScreen
      list={INVOICE_LIST}
      pluralNoun="invoices"
      onRowPress={({ id }) => navigation.navigate('Invoice', { invoiceId: id })}
      renderRow={renderRow}
      columns={[
        ...leadingColumns,
        stateColumn,
        {
          title: 'Still due',
          flex: 1.2,
          align: 'right',
          render: ({ residual }) => (residual > 0 ? formatMoney(residual) : '—'),
        },
        { title: 'Total', flex: 1.2, align: 'right', isStrong: true, render: ({ total }) => formatMoney(total) },
      ]}
      empty={{
        icon: 'document-text',
        message: 'Confirming an order makes its invoice.',
        action: startOrder && { icon: 'add', title: 'New order', onPress: startOrder },
      }}
    />
  );
}
