import { isVisitUnderWay, OPEN_VISITS_BY_REP } from '@roadtill/core';
import { useIndexedRecords, useServices, useUser } from '../store/index.js';

/** Returns the visit that the user is checked in to, or undefined. */
export function useCurrentVisit() {
  const { clock } = useServices();
  const user = useUser();
  return useIndexedRecords(OPEN_VISITS_BY_REP, user.id).find((visit) => isVisitUnderWay(visit, clock.now()));
}
