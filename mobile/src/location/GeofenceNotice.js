import { Banner } from '../components/index.js';
import { PinRequestNotice } from './PinRequestNotice.js';

/** `refusal` is `{ code, title, message }`. It is undefined while the device is being located. */
export function GeofenceNotice({ customer, refusal, onRetry }) {
  if (!refusal) return <Banner icon="locate" title="Checking your location…" />;
  if (refusal.code === 'pin_missing') return <PinRequestNotice customer={customer} />;
  return (
    <Banner
      tone="danger"
      icon="location"
      title={refusal.title}
      message={refusal.message}
      action={{ title: 'Retry', onPress: onRetry }}
    />
  );
}
