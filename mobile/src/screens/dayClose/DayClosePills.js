import { DAY_CLOSE_STATE_LABELS, describeCashDifference, filterIssuedNumbers, getCashDifference } from '@roadtill/core';
import { StatusPill } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';

export function getCashTone(dayClose) {
  const difference = getCashDifference(dayClose);
  if (difference === 0) return 'success';
  return difference < 0 ? 'danger' : 'attention';
}

export function CashDifferencePill({ dayClose }) {
  const { formatMoney } = useFormatters();
  return <StatusPill tone={getCashTone(dayClose)} label={describeCashDifference(dayClose, formatMoney)} />;
}

export function DayCloseStatePill({ dayClose }) {
  const { state, number, tmpNumber } = dayClose;
  const missingCount = filterIssuedNumbers(dayClose, 'missing').length;
  if (number === tmpNumber) return <StatusPill tone="attention" label="Waiting for sync" />;
  if (missingCount > 0) return <StatusPill tone="danger" label={`${missingCount} missing`} />;
  return <StatusPill tone={state === 'accepted' ? 'success' : 'info'} label={DAY_CLOSE_STATE_LABELS[state]} />;
}
