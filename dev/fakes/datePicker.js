import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../app/src/components/AppText';
import IconButton from '../../app/src/components/IconButton';
import IconTile from '../../app/src/components/IconTile';
import Row from '../../app/src/components/Row';
import Touchable from '../../app/src/components/Touchable';
import useFormatter from '../../app/src/hooks/useFormatter';
import { addCalendarDays, addCalendarMonths, getWeekStart } from '../../app/src/utils/dates';

const CELL_COUNT = 42;

/** A month grid. Each day's label is its YYYY-MM-DD date. */
function FakeDatePicker({ value, minimumDate, maximumDate, onChange }) {
  const { formatDate } = useFormatter();
  const [monthStart, setMonthStart] = useState(`${value.slice(0, 7)}-01`);
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    addCalendarDays(getWeekStart(monthStart), index),
  );

  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonthStart(addCalendarMonths(monthStart, -1))}
        />
        <AppText variant="subheading">{formatDate(monthStart, 'monthYear')}</AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonthStart(addCalendarMonths(monthStart, 1))}
        />
      </Row>
      <Row wrap gap="none">
        {dates.map((date) => (
          <Touchable
            key={date}
            label={date}
            disabled={date < minimumDate || date > maximumDate}
            onPress={() => onChange(date)}
            style={styles.day}
          >
            {date === value ? (
              <IconTile text={Number(date.slice(8))} isRound isFilled />
            ) : (
              <AppText color={date.slice(0, 7) === monthStart.slice(0, 7) ? 'text' : 'textMuted'}>
                {Number(date.slice(8))}
              </AppText>
            )}
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

export const fakeDatePicker = { Picker: FakeDatePicker, hasOwnDialog: false };

const styles = StyleSheet.create({
  day: { width: '14.28%', minWidth: 0, alignItems: 'center', justifyContent: 'center' },
});
