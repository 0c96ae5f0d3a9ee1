import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

import { DarkColors, LightColors } from '../constants/theme';
import { parseCalendarDate, toCalendarDate } from '../utils/dates';

function toNativeOptions({ value, minimumDate, maximumDate, onChange }) {
  return {
    mode: 'date',
    value: parseCalendarDate(value),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
    onValueChange: (_event, date) => onChange(toCalendarDate(date)),
  };
}

/** Opens once per mount; the library's component would reopen the dialog on each render. */
function AndroidDatePicker({ onDismiss, ...props }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...toNativeOptions(props), onDismiss }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosDatePicker({ label, ...props }) {
  const { primary } = useColorScheme() === 'dark' ? DarkColors : LightColors;
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="inline"
      accentColor={primary}
      style={styles.calendar}
      {...toNativeOptions(props)}
    />
  );
}

// iOS's calendar reports a change of month as a new date, and a tap on the selected day not at all.
export const datePicker =
  Platform.OS === 'android'
    ? { Picker: AndroidDatePicker, hasOwnDialog: true }
    : { Picker: IosDatePicker, needsConfirmation: true };

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
