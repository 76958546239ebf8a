import { FlagPills, Row, StatusPill } from '../../components/index.js';

const KIND_PILLS = {
  failed: { label: 'Not posted', tone: 'danger' },
  newCustomer: { label: 'New customer', tone: 'info' },
  pinRequest: { label: 'Pin request', tone: 'info' },
};

export const RESOLUTION_PILLS = {
  accepted: { label: 'Reviewed', tone: 'success' },
  posted: { label: 'Posted anyway', tone: 'success' },
  corrected: { label: 'Fixed and posted', tone: 'success' },
  dismissed: { label: 'Dismissed', tone: 'neutral' },
};

export function ReviewPills({ item: { kind, state, flags } }) {
  const isOpen = state === 'open';
  const kindPill = (isOpen || kind !== 'failed') && KIND_PILLS[kind];
  return (
    <Row wrap gap={4}>
      {kindPill && <StatusPill {...kindPill} />}
      <FlagPills flags={flags} />
      {!isOpen && <StatusPill {...RESOLUTION_PILLS[state]} />}
    </Row>
  );
}
