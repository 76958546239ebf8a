import { negateDecimal, subtractDecimals, sumDecimals } from '@roadtill/core';
import { dequal } from 'dequal';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  Button,
  ButtonRow,
  Form,
  FormError,
  FormMoneyField,
  KeyValueRow,
  Row,
  Sheet,
  Stack,
  Text,
  useAppForm,
} from '../../components/index.js';
import { useFormatters } from '../../store/index.js';

const sumAmounts = (amountsById) => sumDecimals(Object.values(amountsById).filter(Number.isFinite));

function buildSchema(invoices, formatMoney) {
  const entries = invoices.map(({ id, residual }) => [
    id,
    z
      .number()
      .max(residual, `Only ${formatMoney(residual)} is open.`)
      .nullish(),
  ]);
  return z.object(Object.fromEntries(entries));
}

// A component of its own, so that a keystroke does not render every invoice's field again.
function RemainderRow({ amount, control }) {
  const { formatMoney } = useFormatters();
  const typedTotal = sumAmounts(useWatch({ control }));
  const remainder = subtractDecimals(amount, typedTotal);
  if (amount === 0) return <KeyValueRow label="Payment" value={formatMoney(typedTotal)} />;
  if (remainder >= 0) return <KeyValueRow label="Stays on account" value={formatMoney(remainder)} />;
  return <KeyValueRow label="More than the payment" value={formatMoney(negateDecimal(remainder))} tone="danger" />;
}

/** Lets the user split `amount` over the invoices of `plan`. `onApply` receives the amounts by invoice id, and their sum. */
export function AllocationSheet({ amount, plan, onApply, onClose }) {
  const { formatAmount, formatMoney, formatShortDate } = useFormatters();
  const blankAmounts = Object.fromEntries(plan.invoices.map(({ id }) => [id, null]));
  const plannedAmounts = Object.fromEntries(plan.allocations.map((item) => [item.invoiceId, item.amount]));
  const defaultValues = { ...blankAmounts, ...plannedAmounts };
  const form = useAppForm({
    schema: buildSchema(plan.invoices, formatMoney),
    defaultValues,
    onSubmit(amountsById) {
      const total = sumAmounts(amountsById);
      if (amount > 0 && total > amount) throw new Error(`These add up to more than the ${formatMoney(amount)} paid.`);
      // An unchanged split stays automatic, so that it follows an amount typed later.
      if (!dequal(amountsById, defaultValues)) onApply(amountsById, total);
      onClose();
    },
  });

  const footer = (
    <Form form={form}>
      <FormError />
      <RemainderRow amount={amount} control={form.control} />
      <ButtonRow>
        <Button kind="secondary" title="Clear all" onPress={() => form.reset(blankAmounts)} />
        <Button title="Done" onPress={form.submit} />
      </ButtonRow>
    </Form>
  );

  return (
    <Sheet
      title="What it settles"
      subtitle={amount > 0 ? `Split ${formatMoney(amount)} between invoices` : undefined}
      onClose={onClose}
      footer={footer}
    >
      <Form form={form}>
        {plan.invoices.map(({ id, number, residual, dueDate }) => (
          <Row key={id} gap={12}>
            <Stack gap={0} flex={1}>
              <Text variant="strong">{number}</Text>
              <Text variant="caption">{`${formatMoney(residual)} open`}</Text>
              <Text variant="caption">{`Due ${formatShortDate(dueDate)}`}</Text>
            </Stack>
            <Stack style={styles.field}>
              <FormMoneyField
                name={id}
                label={number}
                isLabelHidden
                size="small"
                suffix={null}
                placeholder={formatAmount(0)}
              />
            </Stack>
          </Row>
        ))}
      </Form>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { width: '40%' },
});
