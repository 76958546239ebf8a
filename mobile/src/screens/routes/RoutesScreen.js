import { View } from 'react-native';
import { Columns, EmptyState, HeaderAction, Screen, Section, SkeletonList } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { useFormatters, useToday } from '../../store/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { DateStepper, useDateParam } from './DateStepper.js';
import { NoReps } from './NoReps.js';
import { DayStrip } from './week/DayStrip.js';
import { RepDayCard } from './week/RepDayCard.js';
import { useWeekCopy } from './week/useWeekCopy.js';
import { useWeekRoutes } from './week/useWeekRoutes.js';
import { listWeekDates } from './week/weekDates.js';
import { WeekGrid } from './week/WeekGrid.js';

export function RoutesScreen() {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const linkTo = useScreenLink();
  const today = useToday();
  const { formatShortDate } = useFormatters();
  const [selectedDate, setSelectedDate] = useDateParam();
  const dates = listWeekDates(selectedDate);
  const { reps, findRoute, isUnavailable, isLoading, refetch } = useWeekRoutes(dates);
  const copyPreviousWeek = useWeekCopy(dates);

  const formatWeek = () => `${formatShortDate(dates[0])} – ${formatShortDate(dates.at(-1))}`;

  function getDayLink(repId, date) {
    if (findRoute(repId, date)) return linkTo('Route', { repId, date });
    return date >= today ? linkTo('RoutePlanner', { repId, date }) : undefined;
  }

  function renderWeek() {
    if (isUnavailable) {
      const action = { title: 'Retry', kind: 'secondary', onPress: refetch };
      return (
        <EmptyState
          icon="cloud-offline"
          tone="attention"
          title="This week is not on this device"
          message="Older routes need a connection to the server."
          action={action}
        />
      );
    }
    if (isLoading) return <SkeletonList rowCount={4} />;
    if (reps.length === 0) return <NoReps />;
    return (
      <>
        <View style={styles.cards}>
          {reps.map((rep) => (
            <RepDayCard
              key={rep.id}
              rep={rep}
              route={findRoute(rep.id, selectedDate)}
              onPress={getDayLink(rep.id, selectedDate)}
              style={styles.card}
            />
          ))}
        </View>
        <Section
          title="The week"
          action={copyPreviousWeek && { title: 'Copy the week before', onPress: copyPreviousWeek }}
        >
          <WeekGrid reps={reps} dates={dates} findRoute={findRoute} getDayLink={getDayLink} />
        </Section>
      </>
    );
  }

  const planRoute = linkTo('RoutePlanner', {
    date: selectedDate,
    repId: reps.find(({ id }) => !findRoute(id, selectedDate))?.id,
  });
  return (
    <Screen width="full" actions={<HeaderAction kind="primary" icon="add" title="Plan route" onPress={planRoute} />}>
      <Columns>
        <DateStepper
          unit="week"
          value={selectedDate}
          onChange={setSelectedDate}
          format={isNarrow ? formatShortDate : formatWeek}
        />
        <DayStrip dates={dates} value={selectedDate} onChange={setSelectedDate} />
      </Columns>
      {renderWeek()}
    </Screen>
  );
}

const useStyles = createStyles(({ isWide }) => ({
  cards: isWide ? { flexDirection: 'row', flexWrap: 'wrap', gap: 12 } : { gap: 8 },
  card: isWide ? { flexGrow: 1, flexBasis: 240, maxWidth: '50%' } : {},
}));
