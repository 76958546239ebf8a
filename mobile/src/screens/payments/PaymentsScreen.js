import { PAYMENT_LIST } from '@roadtill/core';
import { Button, HeaderAction } from '../../components/index.js';
import { useNameLookup, useScreenLink } from '../../hooks/index.js';
import { DocumentListScreen } from '../../lists/index.js';
import { useFormatters } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { useDocumentColumns } from '../documents/useDocumentColumns.js';
import { PaymentStatusPill } from './PaymentStatusPill.js';

const RECORD_FILTERS = [
  { name: 'journalId', collection: 'journals', label: 'Journal', allLabel: 'All journals', icon: 'wallet' },
];

export function PaymentsScreen({ navigation, route }) {
  const takePayment = useScreenLink()('PaymentEditor');
  const getJournalName = useNameLookup('journals');
  const { isWide } = useTheme();
  const { formatMoney } = useFormatters();
  const { leadingColumns, stateColumn, renderDocumentRow } = useDocumentColumns({
    collection: 'payments',
    noun: 'Payment',
    renderStatus: (payment) => <PaymentStatusPill payment={payment} />,
  });

  return (
    <DocumentListScreen
      list={PAYMENT_LIST}
      pluralNoun="payments"
      searchPlaceholder={isWide ? 'Number, customer or reference' : undefined}
      recordFilters={isWide || route.params?.journalId ? RECORD_FILTERS : undefined}
      footer={!isWide && takePayment && <Button icon="add" title="New payment" onPress={takePayment} />}
      actions={
        isWide && takePayment && <HeaderAction kind="primary" icon="add" title="New payment" onPress={takePayment} />
      }
      onRowPress={({ id }) => navigation.navigate('Payment', { paymentId: id })}
      renderRow={(payment) => renderDocumentRow(payment, { value: formatMoney(payment.amount) })}
      columns={[
        ...leadingColumns,
        { title: 'Journal', flex: 1.2, render: ({ journalId }) => getJournalName(journalId) },
        stateColumn,
        { title: 'Amount', flex: 1.2, align: 'right', isStrong: true, render: ({ amount }) => formatMoney(amount) },
      ]}
      empty={{
        icon: 'cash',
        message: 'Money taken from a customer is listed here.',
        action: takePayment && { icon: 'add', title: 'Take a payment', onPress: takePayment },
      }}
    />
  );
}
