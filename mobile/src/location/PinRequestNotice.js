import { Banner, Button, Stack } from '../components/index.js';
import { usePinRequest } from './usePinRequest.js';

const WAITING_MESSAGES = {
  queued: 'It goes to a Manager at the next sync.',
  sent: 'You can carry on as soon as a Manager accepts it.',
};

export function PinRequestNotice({ customer }) {
  const { requestState, requestPin } = usePinRequest(customer.id);
  if (requestState !== 'none') {
    return <Banner icon="time" title="Pin requested" message={WAITING_MESSAGES[requestState]} />;
  }
  return (
    <Stack gap={8}>
      <Banner
        tone="attention"
        icon="location"
        title={`${customer.name} has no pin yet`}
        message="If you are at the shop, send your position to a Manager."
      />
      <Button kind="secondary" size="small" icon="pin" title="Set the pin here" onPress={requestPin} />
    </Stack>
  );
}
