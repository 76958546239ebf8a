import { formatCount, getRouteProgress } from '@roadtill/core';
import { View } from 'react-native';
import { Icon, ListCard, Text, Touchable } from '../../../components/index.js';
import { useFormatters, useToday } from '../../../store/index.js';
import { createStyles, useTheme } from '../../../theme/index.js';
import { formatDayOfMonth, formatWeekday } from './weekDates.js';

function summarizeRoute(route, today, isWide) {
  const { stopCount, visitedCount } = getRouteProgress(route);
  if (route.date > today) return { tone: 'neutral', text: isWide ? formatCount(stopCount, 'stop') : stopCount };
  const unfinishedTone = route.date === today ? 'info' : 'attention';
  return {
    tone: visitedCount === stopCount ? 'success' : unfinishedTone,
    text: [visitedCount, stopCount].join(isWide ? ' of ' : '/'),
  };
}

function DayCell({ rep, date, today, route, onPress }) {
  const styles = useStyles();
  const { colors, isWide } = useTheme();
  const { formatWeekdayDate } = useFormatters();
  const dayLabel = `${rep.displayName}, ${formatWeekdayDate(date)}`;
  if (!onPress) {
    return (
      <View style={[styles.target, styles.idleDay]}>
        <Text variant="caption">–</Text>
      </View>
    );
  }
  if (!route) {
    return (
      <Touchable aria-label={`${dayLabel}: plan a route`} onPress={onPress} style={styles.target}>
        <View style={[styles.cell, styles.emptyCell]}>
          <Icon name="add" size={18} tone="accent" />
        </View>
      </Touchable>
    );
  }
  const { tone, text } = summarizeRoute(route, today, isWide);
  return (
    <Touchable
      aria-label={`${dayLabel}, ${date > today ? 'planned' : 'visited'}: ${text}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, { backgroundColor: colors.tones[tone].background }]}>
        <Text variant={isWide ? 'captionStrong' : 'badge'} tone={tone} align="center" maxFontSizeMultiplier={1.1}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

/** A row of `dates` for each of `reps`. `getDayLink(repId, date)` returns a cell's handler, if it has one. */
export function WeekGrid({ reps, dates, findRoute, getDayLink }) {
  const styles = useStyles();
  const { isWide } = useTheme();
  const today = useToday();
  return (
    <ListCard style={styles.card}>
      <View aria-hidden style={styles.row}>
        {isWide && <View style={styles.name} />}
        <View style={styles.days}>
          {dates.map((date) => (
            <Text
              key={date}
              variant="captionStrong"
              tone={date === today ? 'link' : 'secondary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.heading}
            >
              {isWide ? `${formatWeekday(date)} ${formatDayOfMonth(date)}` : formatWeekday(date)}
            </Text>
          ))}
        </View>
      </View>
      {reps.map((rep) => (
        <View key={rep.id} style={styles.row}>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {rep.displayName}
          </Text>
          <View style={styles.days}>
            {dates.map((date) => (
              <DayCell
                key={date}
                rep={rep}
                date={date}
                today={today}
                route={findRoute(rep.id, date)}
                onPress={getDayLink(rep.id, date)}
              />
            ))}
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const useStyles = createStyles(({ colors, isNarrow, isWide, sizes }) => ({
  // Seven 44 px targets fit in 320 px only if the card runs from edge to edge.
  card: isNarrow ? { marginHorizontal: -sizes.gutter, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 } : {},
  row: isWide
    ? { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 20, paddingVertical: 10 }
    : { gap: 6, paddingHorizontal: isNarrow ? 6 : 9, paddingVertical: 10 },
  name: isWide ? { width: '18%' } : { paddingHorizontal: isNarrow ? 10 : 7 },
  days: { flexDirection: 'row', flex: isWide ? 1 : undefined },
  heading: { flex: 1 },
  target: { flex: 1, paddingHorizontal: isWide ? 4 : 1.5 },
  idleDay: { minHeight: sizes.target, alignItems: 'center', justifyContent: 'center' },
  cell: {
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  emptyCell: { borderStyle: 'dashed', borderColor: colors.controlBorder },
}));
