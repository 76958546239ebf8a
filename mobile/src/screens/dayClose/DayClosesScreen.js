import { DAY_CLOSE_LIST, describeCashDifference, getCashDifference, isManager } from '@roadtill/core';
import { Button, HeaderAction, joinDetails, ListRow, Text } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { DocumentListScreen } from '../../lists/index.js';
import { useFormatters, useUser } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { DayCloseStatePill, getCashTone } from './DayClosePills.js';

function DifferenceText({ dayClose, variant, align }) {
  const { formatMoney } = useFormatters();
  return (
    <Text variant={variant} tone={getCashTone(dayClose)} align={align} numberOfLines={3}>
      {describeCashDifference(dayClose, formatMoney)}
    </Text>
  );
}

export function DayClosesScreen({ navigation }) {
  const user = useUser();
  const { isWide } = useTheme();
  const getUserName = useNameLookup('users');
  const { formatMoney, formatWeekdayDate } = useFormatters();
  const isOffice = isManager(user);
  const closeAction = (!isOffice || user.journalIds.length > 0) && {
    kind: isOffice ? 'secondary' : 'primary',
    icon: 'moon',
    title: isOffice ? 'Close my day' : 'Close the day',
    onPress: () => navigation.navigate('DayCloseEditor'),
  };

  const renderDifference = (dayClose, variant, align) =>
    getCashDifference(dayClose) !== 0 && <DifferenceText dayClose={dayClose} variant={variant} align={align} />;

  const columns = [
    { title: 'Day close', flex: 1.2, isStrong: true, render: ({ number }) => number },
    { title: 'Day', render: ({ date }) => formatWeekdayDate(date) },
    isOffice && { title: 'Rep', flex: 1.4, render: ({ repId }) => getUserName(repId) },
    { title: 'State', flex: 1.2, render: (dayClose) => <DayCloseStatePill dayClose={dayClose} /> },
    { title: 'Sold', align: 'right', render: ({ sold }) => formatMoney(sold) },
    { title: 'Expected', align: 'right', render: ({ expectedCash }) => formatMoney(expectedCash) },
    { title: 'Counted', align: 'right', isStrong: true, render: ({ countedCash }) => formatMoney(countedCash) },
    {
      title: 'Difference',
      flex: 1.2,
      align: 'right',
      render: (dayClose) => renderDifference(dayClose, 'captionStrong', 'right') || '—',
    },
  ];

  const renderRow = (dayClose) => (
    <ListRow
      title={isOffice ? getUserName(dayClose.repId) : formatWeekdayDate(dayClose.date)}
      subtitle={joinDetails(isOffice && formatWeekdayDate(dayClose.date), dayClose.number)}
      status={<DayCloseStatePill dayClose={dayClose} />}
      value={formatMoney(dayClose.countedCash)}
    >
      {renderDifference(dayClose, 'captionStrong')}
    </ListRow>
  );

  return (
    <DocumentListScreen
      list={DAY_CLOSE_LIST}
      pluralNoun="day closes"
      searchPlaceholder="Number or note"
      hasRepFilter={isOffice}
      columns={columns}
      renderRow={renderRow}
      onRowPress={({ id }) => navigation.navigate('DayClose', { dayCloseId: id })}
      actions={isWide && closeAction && <HeaderAction {...closeAction} />}
      footer={!isWide && closeAction ? <Button {...closeAction} /> : undefined}
      empty={{
        icon: 'moon',
        message: isOffice
          ? 'Reps send one at the end of each day, with the cash they counted.'
          : 'At the end of the day, count your cash and send it to the office.',
      }}
    />
  );
}
