import { VISIT_LIST } from '@roadtill/core';
import { joinDetails, ListRow, TwoLineCell } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { DocumentListScreen } from '../../lists/index.js';
import { useFormatters, useToday } from '../../store/index.js';
import { formatVisitLength, PinDistance, VisitDetails } from './visit/VisitDetails.js';
import { VisitStatusPill } from './visit/VisitStatusPill.js';

export function VisitsScreen({ navigation }) {
  const today = useToday();
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const getCustomerName = useNameLookup('customers');
  const getUserName = useNameLookup('users');
  const formatDay = (date) => (date === today ? 'Today' : formatDate(date));
  const formatTotal = (amount) => (amount > 0 ? formatMoney(amount) : undefined);

  const columns = [
    {
      title: 'Customer',
      flex: 2.2,
      render: ({ customerId, isUnplanned, note }) => (
        <TwoLineCell
          isStrong
          title={getCustomerName(customerId)}
          caption={joinDetails(isUnplanned && 'Unplanned', note)}
        />
      ),
    },
    { title: 'Rep', flex: 1.3, render: ({ repId }) => getUserName(repId) },
    {
      title: 'Time',
      flex: 1.2,
      render: ({ date, createdAt }) => <TwoLineCell title={formatTime(createdAt)} caption={formatDay(date)} />,
    },
    { title: 'Length', flex: 0.8, render: formatVisitLength },
    { title: 'From pin', flex: 0.8, render: (visit) => <PinDistance visit={visit} variant="small" /> },
    { title: 'Outcome', width: 108, render: (visit) => <VisitStatusPill visit={visit} /> },
    { title: 'Collected', align: 'right', render: ({ collectedTotal }) => formatTotal(collectedTotal) ?? '—' },
    { title: 'Sales', align: 'right', isStrong: true, render: ({ salesTotal }) => formatTotal(salesTotal) ?? '—' },
  ];

  const renderRow = (visit) => (
    <ListRow
      title={getCustomerName(visit.customerId)}
      subtitle={joinDetails(getUserName(visit.repId), formatDay(visit.date))}
      status={<VisitStatusPill visit={visit} />}
      value={formatTotal(visit.salesTotal)}
    >
      <VisitDetails visit={visit} />
    </ListRow>
  );

  return (
    <DocumentListScreen
      list={VISIT_LIST}
      pluralNoun="visits"
      searchPlaceholder="Customer or note"
      renderRow={renderRow}
      columns={columns}
      onRowPress={({ repId, date }) => navigation.navigate('Route', { repId, date })}
      empty={{
        icon: 'location',
        message: 'Each check-in and skipped stop appears here.',
        action: { title: 'Plan route', icon: 'add', onPress: () => navigation.navigate('RoutePlanner') },
      }}
    />
  );
}
