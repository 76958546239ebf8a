import { addDaysToDate, dateSchema } from '@roadtill/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { DateField, IconButton, LinkButton, Row } from '../../components/index.js';
import { useToday } from '../../store/index.js';

/** Returns `[date, setDate]` for the screen's `date` parameter, which defaults to today. */
export function useDateParam() {
  const navigation = useNavigation();
  const today = useToday();
  const date = dateSchema.safeParse(useRoute().params?.date).data ?? today;
  // Leaving today out lets a screen that stays open follow the calendar.
  return [date, (newDate) => navigation.setParams({ date: newDate === today ? undefined : newDate })];
}

const DAYS_BY_UNIT = { day: 1, week: 7 };

export function DateStepper({ value, onChange, unit, format }) {
  const today = useToday();
  const shiftDate = (direction) => onChange(addDaysToDate(value, direction * DAYS_BY_UNIT[unit]));
  return (
    <Row gap={4}>
      <IconButton icon="chevron-back" size={20} label={`Previous ${unit}`} onPress={() => shiftDate(-1)} />
      <IconButton icon="chevron-forward" size={20} label={`Next ${unit}`} onPress={() => shiftDate(1)} />
      <DateField
        label="Date"
        isLabelHidden
        size="small"
        value={value}
        onChange={onChange}
        format={format}
        style={styles.field}
      />
      {value !== today && <LinkButton title="Today" onPress={() => onChange(today)} style={styles.link} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, maxWidth: 280 },
  link: { marginLeft: 6 },
});
