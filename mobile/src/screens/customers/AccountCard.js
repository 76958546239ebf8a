import { getAvailableCredit, isInvoiceOverdue, negateDecimal, sumDecimals } from '@roadtill/core';
import {
  Avatar,
  Card,
  IconButton,
  joinDetails,
  ProgressBar,
  Row,
  Stack,
  Stat,
  StatusPill,
  SyncStatePill,
  Text,
} from '../../components/index.js';
import { useFormatters, useServices, useToday } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { describeTerms } from './describeTerms.js';

const NEARLY_USED_FRACTION = 0.85;

function CreditBar({ customer }) {
  const { formatMoney } = useFormatters();
  const { creditLimit, uninvoicedTotal } = customer;
  const availableCredit = getAvailableCredit(customer);
  const heldNote = uninvoicedTotal > 0 && `${formatMoney(uninvoicedTotal)} awaiting delivery`;
  if (!creditLimit) {
    return <Text variant="caption">{joinDetails(creditLimit === 0 ? 'Cash only' : 'No credit limit', heldNote)}</Text>;
  }

  const isOverLimit = availableCredit < 0;
  const usedFraction = 1 - availableCredit / creditLimit;
  const toneWithinLimit = usedFraction >= NEARLY_USED_FRACTION ? 'attention' : 'success';
  const summary = isOverLimit
    ? `${formatMoney(negateDecimal(availableCredit))} over the ${formatMoney(creditLimit)} credit limit`
    : `${formatMoney(availableCredit)} left of ${formatMoney(creditLimit)} credit`;
  return (
    <Stack gap={6}>
      <ProgressBar label="Credit used" value={usedFraction} tone={isOverLimit ? 'danger' : toneWithinLimit} />
      <Text variant="caption" tone={isOverLimit ? 'danger' : 'secondary'}>
        {joinDetails(summary, heldNote)}
      </Text>
    </Stack>
  );
}

export function AccountCard({ customer, openInvoices }) {
  const { isNarrow } = useTheme();
  const { links } = useServices();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const overdueInvoices = openInvoices.filter((invoice) => isInvoiceOverdue(invoice, today));
  const overdueAmount = sumDecimals(overdueInvoices, ({ residual }) => residual);

  return (
    <Card>
      <Row gap={12} align="flex-start">
        {!isNarrow && <Avatar name={customer.name} size={44} />}
        <Stack gap={2} flex={1}>
          <Text variant="heading" role="heading" aria-level={2}>
            {customer.name}
          </Text>
          {customer.address ? (
            <Text variant="caption" selectable>
              {customer.address}
            </Text>
          ) : null}
          <Text variant="caption" selectable>
            {joinDetails(customer.code, describeTerms(customer), !isNarrow && customer.phone)}
          </Text>
          <SyncStatePill collection="customers" id={customer.id} />
        </Stack>
        {customer.phone ? (
          <IconButton
            icon="call"
            tone="accent"
            label={`Call ${customer.phone}`}
            onPress={() => links.call(customer.phone)}
          />
        ) : null}
      </Row>
      <Stack gap={8}>
        <Row align="flex-end" justify="space-between" wrap>
          <Stat variant="figure" label="Balance" value={formatMoney(customer.balance)} />
          {overdueAmount > 0 && <StatusPill tone="danger" label={`${formatMoney(overdueAmount)} overdue`} />}
        </Row>
        <CreditBar customer={customer} />
      </Stack>
    </Card>
  );
}
