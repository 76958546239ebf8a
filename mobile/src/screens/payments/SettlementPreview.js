import { negateDecimal, subtractDecimals } from '@roadtill/core';
import { Banner, InvoiceStatusPill, ListRow } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';
import { ExpandableSection } from '../customers/ExpandableSection.js';

function describeOutcome({ residual, state }, amount, formatMoney) {
  const subtitle = `${formatMoney(residual)} open`;
  if (amount === 0) return { state, subtitle };
  if (amount === residual) return { state: 'paid', subtitle };
  return { state: 'partial', subtitle: `${formatMoney(subtractDecimals(residual, amount))} will remain` };
}

/** Shows what `plan`, from planPayment, does to each open invoice. Pass `onReset` for a split made by hand. */
export function SettlementPreview({ plan, title, onChange, onReset }) {
  const { formatMoney } = useFormatters();
  const { invoices, allocations, remainder } = plan;
  const amountsById = new Map(allocations.map(({ invoiceId, amount }) => [invoiceId, amount]));
  const settledInvoices = invoices.filter(({ id }) => amountsById.has(id));
  const resetAction = onReset && { title: 'Reset', onPress: onReset };

  function renderRow(invoice) {
    const amount = amountsById.get(invoice.id) ?? 0;
    const { state, subtitle } = describeOutcome(invoice, amount, formatMoney);
    return (
      <ListRow
        key={invoice.id}
        title={invoice.number}
        subtitle={subtitle}
        status={<InvoiceStatusPill invoice={{ state }} />}
        value={formatMoney(amount)}
        valueTone={amount === 0 ? 'secondary' : undefined}
      />
    );
  }

  return (
    <>
      {remainder > 0 && (
        <Banner icon="wallet" message={`${formatMoney(remainder)} stays on account as credit.`} action={resetAction} />
      )}
      {remainder < 0 && (
        <Banner
          tone="danger"
          message={`The invoices below take ${formatMoney(negateDecimal(remainder))} more than the payment.`}
          action={resetAction}
        />
      )}
      <ExpandableSection
        title={title}
        action={{ title: 'Change', label: 'Change what it settles', onPress: onChange }}
        items={[...new Set([...settledInvoices, ...invoices])]}
        initialCount={8}
        renderRow={renderRow}
      />
    </>
  );
}
