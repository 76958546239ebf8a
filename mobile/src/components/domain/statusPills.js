import {
  CASE_STATUS_LABELS,
  FLAG_LABELS,
  INVOICE_STATE_LABELS,
  isInvoiceOverdue,
  ORDER_STATE_LABELS,
} from '@roadtill/core';
import { useIsInvoiceQueued } from '../../hooks/index.js';
import { useDocumentSyncState, useToday } from '../../store/index.js';
import { StatusPill } from '../base/StatusPill.js';

const ORDER_TONES = { draft: 'neutral', confirmed: 'info', invoiced: 'success', cancelled: 'danger' };
const INVOICE_TONES = { open: 'neutral', partial: 'attention', paid: 'success', reversed: 'info' };

const CASE_TONES = { open: 'attention', in_progress: 'info', closed: 'neutral' };

export function CaseStatusPill({ status }) {
  return <StatusPill label={CASE_STATUS_LABELS[status]} tone={CASE_TONES[status]} />;
}

/** Reads "Confirmed" until the server has numbered the order's invoice. */
export function OrderStatusPill({ order }) {
  const state = useIsInvoiceQueued(order) ? 'confirmed' : order.state;
  return <StatusPill label={ORDER_STATE_LABELS[state]} tone={ORDER_TONES[state]} />;
}

/** Reads "Overdue" past the due date. Given only `{ state }`, it shows that state. */
export function InvoiceStatusPill({ invoice }) {
  const today = useToday();
  if (isInvoiceOverdue(invoice, today)) return <StatusPill label="Overdue" tone="danger" />;
  return <StatusPill label={INVOICE_STATE_LABELS[invoice.state]} tone={INVOICE_TONES[invoice.state]} />;
}

export function FlagPills({ flags }) {
  return flags?.map((flag) => <StatusPill key={flag} label={FLAG_LABELS[flag]} tone="attention" />);
}

/** Shows nothing once the record has synced. */
export function SyncStatePill({ collection, id }) {
  const syncState = useDocumentSyncState(collection, id);
  if (syncState === 'failed') return <StatusPill label="Sync failed" tone="danger" icon="alert-circle" />;
  if (syncState === 'pending') return <StatusPill label="Waiting for sync" tone="attention" icon="cloud-upload" />;
  return null;
}
