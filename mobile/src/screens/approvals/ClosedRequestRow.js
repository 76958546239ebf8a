import { getOtpState, OTP_ACTION_LABELS } from '@roadtill/core';
import { joinDetails, ListRow, StatusPill, Text } from '../../components/index.js';
import { useName } from '../../hooks/index.js';
import { useFormatters, useRecord } from '../../store/index.js';

const PILLS_BY_STATE = {
  used: { label: 'Approved', tone: 'success' },
  denied: { label: 'Denied', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export function ClosedRequestRow({ request, time }) {
  const { formatMoney, formatDateTime } = useFormatters();
  const requesterName = useName('users', request.requesterId);
  const manager = useRecord('users', request.decidedBy);
  const customer = useRecord('customers', request.customerId);
  const decision = request.attemptsLeft === 0 ? 'three wrong codes' : manager && `by ${manager.displayName}`;
  return (
    <ListRow
      title={OTP_ACTION_LABELS[request.action]}
      subtitle={joinDetails(requesterName, customer?.name)}
      value={request.amount === null ? undefined : formatMoney(request.amount)}
      status={<StatusPill {...PILLS_BY_STATE[getOtpState(request, time)]} />}
    >
      <Text variant="caption">{joinDetails(formatDateTime(request.createdAt), decision)}</Text>
    </ListRow>
  );
}
