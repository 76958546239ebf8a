import { subtractDecimals, sumDecimals } from '@roadtill/core';
import { joinDetails, ListCard, ListRow, Section, StatusPill } from '../../components/index.js';
import { useNameLookup, useScreenLink } from '../../hooks/index.js';
import { useFormatters } from '../../store/index.js';

const isReversed = ({ record }) => record.state === 'reversed';

export function SettlementsSection({ invoice, settlements }) {
  const linkTo = useScreenLink();
  const getJournalName = useNameLookup('journals');
  const { formatMoney, formatShortDate } = useFormatters();
  const listedTotal = sumDecimals(settlements, (settlement) => (isReversed(settlement) ? 0 : settlement.amount));
  const unlistedTotal = subtractDecimals(subtractDecimals(invoice.total, invoice.residual), listedTotal);
  if (settlements.length === 0 && unlistedTotal === 0) return null;

  const describePayment = ({ record }) => ({
    icon: 'cash',
    subtitle: joinDetails(formatShortDate(record.date), getJournalName(record.journalId)),
    onPress: linkTo('Payment', { paymentId: record.id }),
  });
  const describeCreditNote = ({ record, amount }) => ({
    icon: 'return-down-back',
    subtitle: joinDetails(formatShortDate(record.date), record.reason),
    valueCaption: amount < record.total && `of ${formatMoney(record.total)}`,
    onPress: linkTo('CreditNote', { creditNoteId: record.id }),
  });

  return (
    <Section title="Payments and credits">
      <ListCard>
        {settlements.map((settlement) => (
          <ListRow
            key={settlement.record.id}
            title={settlement.record.number}
            value={formatMoney(settlement.amount)}
            status={isReversed(settlement) && <StatusPill label="Reversed" tone="danger" />}
            {...(settlement.isPayment ? describePayment(settlement) : describeCreditNote(settlement))}
          />
        ))}
        {unlistedTotal > 0 && (
          <ListRow
            icon="cloud"
            title="Paid or credited"
            subtitle="The details load with a connection"
            value={formatMoney(unlistedTotal)}
          />
        )}
      </ListCard>
    </Section>
  );
}
