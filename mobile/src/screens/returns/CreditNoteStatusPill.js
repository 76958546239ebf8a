import { StatusPill } from '../../components/index.js';

export function CreditNoteStatusPill({ creditNote }) {
  return creditNote.unallocated > 0 ? (
    <StatusPill label="On account" tone="info" />
  ) : (
    <StatusPill label="Applied" tone="success" />
  );
}
