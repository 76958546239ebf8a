import { isVisitUnderWay, SALE_OUTCOMES, VISIT_OUTCOME_LABELS } from '@roadtill/core';
import { StatusPill } from '../../../components/index.js';
import { useServices } from '../../../store/index.js';

export function VisitStatusPill({ visit }) {
  const { clock } = useServices();
  if (visit.state === 'skipped') return <StatusPill tone="attention" label="Skipped" />;
  if (isVisitUnderWay(visit, clock.now())) return <StatusPill tone="info" label="In progress" />;
  if (visit.state === 'in_progress') return <StatusPill label="No check-out" />;
  return (
    <StatusPill
      tone={SALE_OUTCOMES.includes(visit.outcome) ? 'success' : 'neutral'}
      label={VISIT_OUTCOME_LABELS[visit.outcome]}
    />
  );
}
