import { addDaysToDate, formatCount, getRoute, listPlannedCustomerIds } from '@roadtill/core';
import { useDialogs, useToast } from '../../../hooks/index.js';
import { useClient, useRecordView, useToday } from '../../../store/index.js';
import { useReps } from '../useReps.js';
import { DAYS_PER_WEEK } from './weekDates.js';

/** Returns a handler that fills the empty days of `dates` from the week before, or undefined if none would change. */
export function useWeekCopy(dates) {
  const client = useClient();
  const toast = useToast();
  const { confirm } = useDialogs();
  const records = useRecordView();
  const today = useToday();
  const listPlan = (repId, date) => listPlannedCustomerIds(getRoute(records, repId, date));
  const payloads = useReps()
    .flatMap(({ id }) =>
      dates.map((date) => ({ repId: id, date, customerIds: listPlan(id, addDaysToDate(date, -DAYS_PER_WEEK)) })),
    )
    .filter(
      ({ repId, date, customerIds }) => date >= today && customerIds.length > 0 && listPlan(repId, date).length === 0,
    );
  if (payloads.length === 0) return undefined;

  return async function copyPreviousWeek() {
    const routeCount = formatCount(payloads.length, 'route');
    const message =
      'Each rep gets the same stops on the same weekday. Days that already have a route stay as they are.';
    if (!(await confirm({ title: 'Copy the week before?', message, confirmTitle: `Publish ${routeCount}` }))) return;
    await client.commit(payloads.map((payload) => ({ type: 'route.publish', payload })));
    toast.showSuccess(`${routeCount} published`);
  };
}
