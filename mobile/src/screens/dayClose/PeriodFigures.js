import { formatCount } from '@roadtill/core';
import { Card, ListCard, ListRow, Row, Section, Stat } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { useFormatters } from '../../store/index.js';
import { ExpandableSection } from '../customers/ExpandableSection.js';
import { useRecordLink } from '../review/useRecordLink.js';

// `period` is a day close, or the result of core's summarizeOpenPeriod.

export function TradeCard({ period }) {
  const { formatDateTime, formatMoney } = useFormatters();
  const { periodStart, sold, invoiceCount, freeValue, returned } = period;
  return (
    <Card>
      <Stat
        variant="figure"
        label={periodStart ? `Sold since ${formatDateTime(periodStart)}` : 'Sold'}
        value={formatMoney(sold)}
      />
      <Row justify="space-between" align="flex-start" gap={16} wrap>
        <Stat label="Invoices" value={invoiceCount.toLocaleString()} />
        <Stat label="Given free" value={formatMoney(freeValue)} />
        <Stat label="Returns" value={formatMoney(returned)} />
      </Row>
    </Card>
  );
}

export function TakingsSection({ period: { takings }, action }) {
  const { formatMoney } = useFormatters();
  const getJournalName = useNameLookup('journals');
  const rows = ['cash', 'bank'].flatMap((kind) => takings.filter((row) => row.kind === kind));
  return (
    <Section title="Takings" action={rows.length > 0 && action}>
      <ListCard>
        {rows.map(({ journalId, kind, amount, paymentCount }) => (
          <ListRow
            key={journalId}
            icon={kind === 'cash' ? 'cash' : 'card'}
            title={getJournalName(journalId)}
            subtitle={formatCount(paymentCount, 'payment')}
            value={formatMoney(amount)}
          />
        ))}
        {rows.length === 0 && <ListRow icon="cash" title="No payments taken" />}
      </ListCard>
    </Section>
  );
}

/** Lists `documents` that are counted on another day's close than their own. Renders nothing without any. */
export function LateDocumentsSection({ documents, ...sectionProps }) {
  const { formatMoney } = useFormatters();
  const getCustomerName = useNameLookup('customers');
  const linkToRecord = useRecordLink();
  const renderRow = ({ collection, id, number, customerId, amount }) => (
    <ListRow
      key={id}
      title={number}
      subtitle={getCustomerName(customerId)}
      value={formatMoney(amount)}
      onPress={linkToRecord(collection, id)}
    />
  );
  return <ExpandableSection items={documents} initialCount={5} renderRow={renderRow} {...sectionProps} />;
}

export function BroughtForwardSection({ period }) {
  return (
    <LateDocumentsSection
      title="Included from an earlier day"
      description="These reached the office too late for their own day’s close."
      documents={period.broughtForward}
    />
  );
}
