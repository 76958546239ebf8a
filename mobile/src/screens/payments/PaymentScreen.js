import { Button, ButtonRow, Columns, joinDetails, Screen, Section, Timeline } from '../../components/index.js';
import { useNameLookup, useScreenLink } from '../../hooks/index.js';
import { useDocument, useFormatters } from '../../store/index.js';
import { AllocationsSection } from '../documents/AllocationsSection.js';
import { DocumentSummary } from '../documents/DocumentSummary.js';
import { UnloadedDocumentScreen } from '../documents/UnloadedDocumentScreen.js';
import { PaymentStatusPill } from './PaymentStatusPill.js';
import { useReversePayment } from './useReversePayment.js';

function PaymentDetail({ payment, records }) {
  const linkTo = useScreenLink();
  const getUserName = useNameLookup('users');
  const getJournalName = useNameLookup('journals');
  const { formatDate, formatDateTime, formatMoney } = useFormatters();
  const reversePayment = useReversePayment(payment);
  const isReversed = payment.state === 'reversed';
  const reversal = records.get('paymentReversals', payment.reversalId);

  const rows = [
    { label: 'Date', value: formatDate(payment.date) },
    { label: 'Paid into', value: getJournalName(payment.journalId) },
    payment.reference && { label: 'Reference', value: payment.reference },
  ];
  const events = [
    {
      icon: 'cash',
      title: 'Payment received',
      subtitle: joinDetails(getUserName(payment.repId), formatDateTime(payment.createdAt)),
    },
    isReversed && {
      icon: 'arrow-undo',
      tone: 'danger',
      title: joinDetails('Payment reversed', reversal?.number),
      subtitle: reversal && joinDetails(getUserName(reversal.userId), formatDateTime(reversal.createdAt)),
      body: reversal?.reason,
    },
  ];
  const footer = (
    <ButtonRow>
      {reversePayment && <Button kind="dangerOutline" title="Reverse" onPress={reversePayment} />}
      <Button icon="receipt" title="Receipt" onPress={linkTo('Document', { collection: 'payments', id: payment.id })} />
    </ButtonRow>
  );

  return (
    <Screen width="full" footer={footer}>
      <Columns>
        <>
          <DocumentSummary
            collection="payments"
            record={payment}
            figure={{ label: 'Amount', value: formatMoney(payment.amount) }}
            status={<PaymentStatusPill payment={payment} />}
            rows={rows}
          />
        </>
        <>
          <AllocationsSection source={payment} records={records} title={isReversed ? 'Was applied to' : undefined} />
          <Section title="History">
            <Timeline events={events} />
          </Section>
        </>
      </Columns>
    </Screen>
  );
}

export function PaymentScreen({ route }) {
  const query = useDocument('payments', route.params.paymentId);
  if (!query.record) return <UnloadedDocumentScreen noun="payment" query={query} />;
  return <PaymentDetail payment={query.record} records={query.records} />;
}
