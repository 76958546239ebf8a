import { Card, joinDetails, KeyValueList, ListRow, StatusPill } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';
import { ExpandableSection } from '../customers/ExpandableSection.js';
import { describeTotals } from '../orders/describeTotals.js';

export function ReturnedGoods({ creditNote }) {
  const formatters = useFormatters();
  const { formatMoney, formatPrice, formatQuantity } = formatters;

  function renderRow({ name, qty, uom, unitPrice, foc, unsellable, amount }, index) {
    const quantity = `${formatQuantity(qty)} ${uom}`;
    return (
      <ListRow
        key={index}
        title={name}
        subtitle={joinDetails(foc ? quantity : `${quantity} × ${formatPrice(unitPrice)}`, unsellable && 'Not sellable')}
        status={foc && <StatusPill label="FOC" tone="success" />}
        value={foc ? undefined : formatMoney(amount)}
      />
    );
  }

  return (
    <>
      <ExpandableSection title="Goods returned" items={creditNote.lines} initialCount={30} renderRow={renderRow} />
      <Card>
        <KeyValueList rows={describeTotals(creditNote, formatters)} />
      </Card>
    </>
  );
}
