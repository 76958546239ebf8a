import { View } from 'react-native';
import { Text, Touchable } from '../../../components/index.js';
import { useToday } from '../../../store/index.js';
import { createStyles } from '../../../theme/index.js';
import { formatDayOfMonth, formatWeekday } from './weekDates.js';

export function DayStrip({ dates, value, onChange }) {
  const styles = useStyles();
  const today = useToday();
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {dates.map((date) => {
        const isSelected = date === value;
        const tone = isSelected ? 'inverse' : undefined;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
          >
            <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {formatWeekday(date)}
            </Text>
            <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.3}>
              {formatDayOfMonth(date)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isNarrow, radii }) => ({
  // Seven 44 px targets fit in 320 px only without gaps, and by reaching into the gutters.
  strip: { flexDirection: 'row', ...(isNarrow ? { marginHorizontal: -10 } : { gap: 3 }) },
  day: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: isNarrow ? 'transparent' : colors.border,
    backgroundColor: isNarrow ? undefined : colors.card,
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
