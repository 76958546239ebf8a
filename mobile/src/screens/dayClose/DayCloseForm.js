import { useNavigation } from '@react-navigation/native';
import {
  countDaysBetween,
  dayCloseFieldsSchema,
  describeCashDifference,
  formatCount,
  listEnteredLines,
} from '@roadtill/core';
import { useState } from 'react';
import {
  Banner,
  Button,
  Columns,
  IconButton,
  ListCard,
  ListRow,
  MoneyField,
  Row,
  Screen,
  Text,
  TextField,
} from '../../components/index.js';
import { useDialogs, useToast } from '../../hooks/index.js';
import { useClient, useFormatters, useQueue, useToday } from '../../store/index.js';
import { DraftNotices, useCountCheck } from '../stock/index.js';
import { CashDifferencePill } from './DayClosePills.js';
import { listUnclosedNumbers } from './listUnclosedNumbers.js';
import { BroughtForwardSection, TakingsSection, TradeCard } from './PeriodFigures.js';
import { useOpenPeriod } from './useOpenPeriod.js';

/** A device keeps its user's documents for this long. */
const CACHED_DAYS = 14;

function LongPeriodNotice({ periodStart }) {
  const today = useToday();
  if (periodStart && countDaysBetween(periodStart.slice(0, 10), today) < CACHED_DAYS) return null;
  const scope = periodStart
    ? 'This close covers everything since your last one.'
    : 'Your first close covers everything so far.';
  return <Banner tone="info" message={`${scope} The office adds anything older than ${CACHED_DAYS} days.`} />;
}

function VanCountRow({ lineCount, onPress, onClear }) {
  return (
    <ListCard>
      <ListRow
        icon="clipboard"
        title="Count the van"
        subtitle={lineCount > 0 ? `${formatCount(lineCount, 'product')} counted` : 'Optional'}
        trailing={
          lineCount > 0 && <IconButton icon="trash" tone="secondary" label="Remove the van count" onPress={onClear} />
        }
        onPress={onPress}
      />
    </ListCard>
  );
}

export function DayCloseForm({ storedDraft, fixOperation, onCountVan }) {
  const { draft, updateDraft, commitDraft } = storedDraft;
  const { id, countedCash, note, warehouseId } = draft;
  const client = useClient();
  const navigation = useNavigation();
  const checkCount = useCountCheck();
  const queueItems = useQueue();
  const toast = useToast();
  const { confirm } = useDialogs();
  const { formatMoney } = useFormatters();
  const period = useOpenPeriod(fixOperation);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const lines = listEnteredLines('count', draft.lines);
  const cash = { countedCash, expectedCash: period.expectedCash };
  const issues = dayCloseFieldsSchema.safeParse(draft).error?.issues ?? [];
  const bindField = (name) => ({
    value: draft[name],
    error: isSubmitted ? issues.find(({ path }) => path[0] === name)?.message : undefined,
    onChange: (value) => updateDraft(() => ({ [name]: value })),
  });

  async function clearCount() {
    if (await confirm({ title: 'Remove the van count?', confirmTitle: 'Remove', isDestructive: true }))
      updateDraft(() => ({ lines: [] }));
  }

  async function submitClose() {
    setIsSubmitted(true);
    if (issues.length > 0) return toast.showError(issues[0].message);
    if (!(await checkCount(warehouseId, lines))) return;
    const message = `You counted ${formatMoney(countedCash)}. ${describeCashDifference(cash, formatMoney)}. Later sales go on your next close.`;
    if (!(await confirm({ title: 'Close the day?', message, confirmTitle: 'Close the day' }))) return;

    const issuedNumbers =
      fixOperation?.payload.issuedNumbers ?? listUnclosedNumbers(client.listIssuedNumbers(), queueItems);
    const count = lines.length > 0 ? { warehouseId, lines } : null;
    await commitDraft(
      { type: 'dayClose.submit', payload: { id, countedCash, note, count, issuedNumbers } },
      fixOperation,
    );
    navigation.replace('DayClose', { dayCloseId: id });
  }

  const footer = (
    <>
      <Row justify="space-between" wrap>
        <Text variant="strong">{`Cash expected ${formatMoney(period.expectedCash)}`}</Text>
        {Number.isFinite(countedCash) && <CashDifferencePill dayClose={cash} />}
      </Row>
      <Button title="Submit" onPress={submitClose} />
    </>
  );

  return (
    <Screen width="full" footer={footer}>
      <DraftNotices storedDraft={storedDraft} fixOperation={fixOperation} />
      <LongPeriodNotice periodStart={period.periodStart} />
      <Columns>
        <>
          <TradeCard period={period} />
          <TakingsSection period={period} />
          <BroughtForwardSection period={period} />
        </>
        <>
          <MoneyField isFigure label="Cash counted" hint="Leave out your float." {...bindField('countedCash')} />
          {warehouseId && <VanCountRow lineCount={lines.length} onPress={onCountVan} onClear={clearCount} />}
          <TextField label="Note (optional)" placeholder="Anything the office should know" {...bindField('note')} />
        </>
      </Columns>
    </Screen>
  );
}
