import { Button, ButtonRow, KeyValueList, Text } from '../../../components/index.js';
import { useFormatters } from '../../../store/index.js';
import { describeTotals } from '../describeTotals.js';

function getConfirmTitle({ confirmedOrder, cart }) {
  if (!confirmedOrder) return 'Sign and confirm';
  return cart.deliverLater ? 'Save changes' : 'Deliver and invoice';
}

export function ReviewFooter({ editor, isBlocked, onSaveDraft, onConfirm }) {
  const { cart, pricing, hasBlockedLine, canSaveDraft } = editor;
  const formatters = useFormatters();
  const isDisabled = isBlocked || cart.lines.length === 0;
  return (
    <>
      <KeyValueList gap={4} rows={describeTotals(pricing, formatters)} />
      {hasBlockedLine && (
        <Text variant="captionStrong" tone="danger" role="alert">
          Lower or remove the marked lines to confirm.
        </Text>
      )}
      <ButtonRow>
        {canSaveDraft && <Button kind="secondary" title="Save draft" disabled={isDisabled} onPress={onSaveDraft} />}
        <Button title={getConfirmTitle(editor)} disabled={isDisabled || hasBlockedLine} onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}
