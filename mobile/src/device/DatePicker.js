import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toDateString, toLocalDate } from '@roadtill/core';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button, Sheet, Touchable } from '../components/index.js';
import { useDisclosure } from '../hooks/index.js';
import { createStyles, useTheme } from '../theme/index.js';

/** Returns `value`, or else today, moved into the allowed range. */
function getInitialDate({ value, minimumDate, maximumDate }) {
  const date = value || toDateString(new Date());
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

function CalendarSheet({ title, pickerProps, onChange, onClose }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(pickerProps.value);

  // The calendar also reports a value while the user scrolls through months and years, so a choice is confirmed.
  function confirmDate() {
    onClose();
    onChange(toDateString(selectedDate));
  }

  return (
    <Sheet title={title} onClose={onClose} isPadded={false} footer={<Button title="Done" onPress={confirmDate} />}>
      <DateTimePicker
        {...pickerProps}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        display="inline"
        accentColor={colors.link}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.calendar}
      />
    </Sheet>
  );
}

/** Opens Android's date dialog, or a calendar sheet on iOS, when `children` is pressed. Dates are YYYY-MM-DD. */
export function DatePicker({ value, onChange, minimumDate, maximumDate, label, children }) {
  const sheet = useDisclosure();
  const pickerProps = {
    mode: 'date',
    value: toLocalDate(getInitialDate({ value, minimumDate, maximumDate })),
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') sheet.open();
    else DateTimePickerAndroid.open({ ...pickerProps, onValueChange: (_event, date) => onChange(toDateString(date)) });
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={value || undefined} onPress={openPicker}>
        {children}
      </Touchable>
      {sheet.isOpen && (
        <CalendarSheet title={label} pickerProps={pickerProps} onChange={onChange} onClose={sheet.close} />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  calendar: { alignSelf: 'center' },
}));
