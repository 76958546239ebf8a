import { filterIssuedNumbers, formatCount, getDateInZone, isManager } from '@roadtill/core';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  Columns,
  Divider,
  joinDetails,
  KeyValueRow,
  Row,
  Screen,
  Section,
  Stack,
  Stat,
  Text,
  Timeline,
} from '../../components/index.js';
import { useDialogs, useDisclosure, useName, useScreenLink } from '../../hooks/index.js';
import { useClient, useCompany, useDocument, useFormatters, useUser } from '../../store/index.js';
import { UnloadedDocumentScreen } from '../documents/index.js';
import { SyncFailureBanner } from '../documents/SyncFailureBanner.js';
import { RefusalBoundary } from '../stock/index.js';
import { AcceptSheet } from './AcceptSheet.js';
import { CashDifferencePill, DayCloseStatePill } from './DayClosePills.js';
import { IssuedNumbersSection } from './IssuedNumbersSection.js';
import { BroughtForwardSection, LateDocumentsSection, TakingsSection, TradeCard } from './PeriodFigures.js';
import { VanCountSection } from './VanCountSection.js';

function CashCard({ dayClose }) {
  const { formatMoney, formatWeekdayDate } = useFormatters();
  const repName = useName('users', dayClose.repId);
  return (
    <Card>
      <Row gap={12}>
        <Stack gap={0} flex={1}>
          <Text variant="heading">{repName}</Text>
          <Text variant="caption">{formatWeekdayDate(dayClose.date)}</Text>
        </Stack>
        <DayCloseStatePill dayClose={dayClose} />
      </Row>
      <Divider />
      <Row justify="space-between" wrap>
        <Stat variant="figure" label="Cash counted" value={formatMoney(dayClose.countedCash)} />
        <CashDifferencePill dayClose={dayClose} />
      </Row>
      <KeyValueRow label="Cash expected" value={formatMoney(dayClose.expectedCash)} />
    </Card>
  );
}

function DayCloseHistory({ dayClose }) {
  const { formatDateTime } = useFormatters();
  const repName = useName('users', dayClose.repId);
  const managerName = useName('users', dayClose.acceptedBy);
  const events = [
    {
      icon: 'moon',
      title: 'Day closed',
      subtitle: joinDetails(repName, formatDateTime(dayClose.createdAt)),
      body: dayClose.note,
    },
    dayClose.acceptedAt
      ? {
          icon: 'checkmark',
          title: 'Accepted',
          subtitle: joinDetails(managerName, formatDateTime(dayClose.acceptedAt)),
          body: dayClose.acceptanceNote,
        }
      : { icon: 'checkmark', title: 'A Manager accepts it', isUpcoming: true },
  ];
  return (
    <Section title="History">
      <Timeline events={events} />
    </Section>
  );
}

function DayCloseDetail({ dayClose }) {
  const { id, number, repId, state, periodStart, date } = dayClose;
  const client = useClient();
  const user = useUser();
  const { timeZone } = useCompany();
  const linkTo = useScreenLink();
  const { askReason } = useDialogs();
  const acceptSheet = useDisclosure();
  const canDecide = isManager(user) && state === 'submitted';
  const missingCount = filterIssuedNumbers(dayClose, 'missing').length;
  const paymentDates = periodStart && { from: getDateInZone(periodStart, timeZone), to: date };
  const openPayments = linkTo('Payments', { repId, ...paymentDates });

  const writeOffNumber = (issuedNumber) =>
    askReason({
      title: `Write off ${issuedNumber}?`,
      message: 'The close can then be accepted without it. If it still arrives, it is posted as usual.',
      confirmTitle: 'Write off',
      isDestructive: true,
      onSubmit: (reason) => client.commit([{ type: 'dayClose.writeOff', payload: { id, issuedNumber, reason } }]),
    });

  const footer = (
    <ButtonRow>
      <Button
        kind={canDecide ? 'secondary' : 'primary'}
        icon="document-text"
        title="Summary"
        onPress={linkTo('DayCloseSummary', { dayCloseId: id })}
      />
      {canDecide && <Button title="Accept" disabled={missingCount > 0} onPress={acceptSheet.open} />}
    </ButtonRow>
  );

  return (
    <Screen title={number} width="full" footer={footer}>
      <SyncFailureBanner collection="dayCloses" id={id} />
      {missingCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(missingCount, 'document has', 'documents have')} not reached the office`}
          message={
            canDecide
              ? 'Ask the rep to check their Sync queue, or write it off below.'
              : 'Check the Sync queue on the phone that issued it.'
          }
        />
      )}
      <Columns>
        <>
          <CashCard dayClose={dayClose} />
          <TradeCard period={dayClose} />
          <TakingsSection period={dayClose} action={openPayments && { title: 'Payments', onPress: openPayments }} />
          <BroughtForwardSection period={dayClose} />
          <VanCountSection dayClose={dayClose} />
        </>
        <>
          <IssuedNumbersSection dayClose={dayClose} onWriteOff={canDecide && writeOffNumber} />
          <LateDocumentsSection
            title="Moved to the next close"
            description="These reached the office too late for this one."
            documents={dayClose.carriedForward}
          />
          <DayCloseHistory dayClose={dayClose} />
        </>
      </Columns>
      {acceptSheet.isOpen && <AcceptSheet dayClose={dayClose} onClose={acceptSheet.close} />}
    </Screen>
  );
}

function DayCloseLoader({ dayCloseId }) {
  const query = useDocument('dayCloses', dayCloseId);
  if (!query.record) return <UnloadedDocumentScreen noun="day close" query={query} />;
  return <DayCloseDetail dayClose={query.record} />;
}

export function DayCloseScreen({ route }) {
  const { dayCloseId } = route.params;
  return (
    <RefusalBoundary collection="dayCloses" id={dayCloseId}>
      <DayCloseLoader dayCloseId={dayCloseId} />
    </RefusalBoundary>
  );
}
