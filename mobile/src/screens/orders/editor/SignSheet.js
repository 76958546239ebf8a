import { formatCount } from '@roadtill/core';
import { Button, joinDetails, Sheet, Text } from '../../../components/index.js';
import { useFormatters, useUser } from '../../../store/index.js';
import { SignatureImage } from '../../account/index.js';

/** Shows the stored signature that confirming applies. Resolves with whether the user confirmed. */
export function SignSheet({ editor: { cart, customer, pricing }, onResolve }) {
  const { displayName, signatureUrl } = useUser();
  const { formatMoney } = useFormatters();
  return (
    <Sheet
      title="Sign and confirm"
      subtitle={joinDetails(
        customer.name,
        formatCount(pricing.lines.length, 'line'),
        cart.deliverLater && 'deliver later',
      )}
      onClose={() => onResolve(false)}
      footer={<Button title="Confirm order" amount={formatMoney(pricing.total)} onPress={() => onResolve(true)} />}
    >
      <SignatureImage signatureUrl={signatureUrl} />
      <Text variant="caption" align="center">{`Signed by ${displayName}`}</Text>
    </Sheet>
  );
}
