import { Card, joinDetails, KeyValueList, ListRow, StatusPill } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';
import { ExpandableSection } from '../customers/ExpandableSection.js';
import { describeTotals } from '../orders/describeTotals.js';

const INITIAL_LINE_COUNT = 30;

/** The lines and totals of `document`, an invoice's order or a credit note. */
export function GoodsSection({ document, ...sectionProps }) {
  const formatters = useFormatters();
  const { formatMoney, formatPrice, formatQuantity } = formatters;

  const renderRow = (line, index) => (
    <ListRow
      key={index}
      title={line.name}
      subtitle={joinDetails(
        `${formatQuantity(line.qty)} ${line.uom} × ${formatPrice(line.unitPrice)}`,
        line.unsellable && 'Not sellable',
      )}
      status={line.foc && <StatusPill label="FOC" tone="success" />}
      value={formatMoney(line.amount ?? line.lineTotal)}
    />
  );

  return (
    <>
      <ExpandableSection
        items={document.lines}
        initialCount={INITIAL_LINE_COUNT}
        renderRow={renderRow}
        {...sectionProps}
      />
      <Card>
        <KeyValueList rows={describeTotals(document, formatters)} />
      </Card>
    </>
  );
}
