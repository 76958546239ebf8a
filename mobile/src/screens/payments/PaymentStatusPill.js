import { StatusPill } from '../../components/index.js';

export function PaymentStatusPill({ payment }) {
  if (payment.state === 'reversed') return <StatusPill label="Reversed" tone="danger" />;
  if (payment.unallocated > 0) return <StatusPill label="On account" tone="info" />;
  return <StatusPill label="Posted" tone="success" />;
}
