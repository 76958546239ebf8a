import { countDaysBetween, formatCount, listOverdueAccounts, sumDecimals } from '@roadtill/core';
import { useMemo } from 'react';
import { joinDetails, ListCard, ListRow, Section } from '../../components/index.js';
import { useName, useScreenLink } from '../../hooks/index.js';
import { useFormatters, useRecords, useToday } from '../../store/index.js';

const MAX_ROW_COUNT = 5;

function OverdueRow({ customerId, amount, invoiceCount, oldestDueDate }) {
  const { formatMoney } = useFormatters();
  const linkTo = useScreenLink();
  const name = useName('customers', customerId);
  const lateness = formatCount(countDaysBetween(oldestDueDate, useToday()), 'day');
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(formatCount(invoiceCount, 'invoice'), `${lateness} late`)}
      value={formatMoney(amount)}
      onPress={linkTo('Customer', { customerId })}
    />
  );
}

export function OverdueSection() {
  const { formatMoney } = useFormatters();
  const linkTo = useScreenLink();
  const invoices = useRecords('invoices');
  const today = useToday();
  const accounts = useMemo(() => listOverdueAccounts(invoices, today), [invoices, today]);
  const hasOverdue = accounts.length > 0;

  return (
    <Section
      title="Overdue customers"
      action={hasOverdue && { title: 'Ageing', onPress: linkTo('Reports', { report: 'agedReceivables' }) }}
    >
      <ListCard>
        {hasOverdue ? (
          <ListRow
            title="Total overdue"
            subtitle={formatCount(accounts.length, 'customer')}
            value={formatMoney(sumDecimals(accounts, ({ amount }) => amount))}
            valueTone="danger"
            onPress={linkTo('Customers', { filter: 'overdue' })}
          />
        ) : (
          <ListRow icon="checkmark-circle" title="Nobody is overdue" />
        )}
        {accounts.slice(0, MAX_ROW_COUNT).map((account) => (
          <OverdueRow key={account.customerId} {...account} />
        ))}
      </ListCard>
    </Section>
  );
}
