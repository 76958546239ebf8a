import { compareStrings, countDaysBetween, formatCount, listPlannedCustomerIds } from '@roadtill/core';
import { useMemo } from 'react';
import { joinDetails, OptionSheet } from '../../../components/index.js';
import { useNameLookup } from '../../../hooks/index.js';
import { useFormatters, useRecords } from '../../../store/index.js';

/** Lists the other routes on the device: those of `repId` first, and those nearest to `date` first. */
export function CopyDaySheet({ repId, date, onCopy, onClose }) {
  const routes = useRecords('routes');
  const getUserName = useNameLookup('users');
  const getCustomerName = useNameLookup('customers');
  const { formatWeekdayDate } = useFormatters();

  const sources = useMemo(
    () =>
      routes
        .map((route) => ({
          route,
          customerIds: listPlannedCustomerIds(route),
          isOtherRep: route.repId !== repId,
          daysApart: Math.abs(countDaysBetween(route.date, date)),
        }))
        .filter(({ customerIds, isOtherRep, daysApart }) => customerIds.length > 0 && (isOtherRep || daysApart > 0))
        .sort(
          (left, right) =>
            left.isOtherRep - right.isOtherRep ||
            left.daysApart - right.daysApart ||
            compareStrings(left.route.date, right.route.date),
        ),
    [routes, repId, date],
  );
  const options = sources.map(({ route, customerIds }, index) => ({
    value: index,
    label: joinDetails(formatWeekdayDate(route.date), getUserName(route.repId)),
    description: `${formatCount(customerIds.length, 'stop')}, from ${getCustomerName(customerIds[0])}`,
  }));

  return (
    <OptionSheet
      title="Copy a day"
      options={options}
      emptyMessage="There is no other route to copy yet"
      onChange={(index) => onCopy(sources[index].customerIds)}
      onClose={onClose}
    />
  );
}
