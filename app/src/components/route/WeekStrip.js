import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Radius, Spacing } from '../../constants/theme';
import { WEEKDAYS } from '../../domain/visitSchedule';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import { addCalendarDays, getWeekStart } from '../../utils/dates';
import AppText from '../AppText';
import Touchable from '../Touchable';

const PAGING_DISTANCE = 48;
// Seven columns leave no room for larger text; each day has a full accessibility label.
const TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.15 };

function formatDueCount(dueCount) {
  if (dueCount === 0) return '–';
  return dueCount < 100 ? `${dueCount} due` : String(dueCount);
}

function DayButton({ date, dueCount, isSelected, isToday, onPress }) {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const emphasisColor = (isSelected && 'onInverse') || (isToday && 'primary');
  const background = (isSelected && 'inverse') || (isToday && 'primaryTint');
  const label = `${formatDate(date, 'weekday')}${isToday ? ', today' : ''}, ${dueCount} due`;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, { backgroundColor: colors[background] }]}
    >
      <AppText variant="caption" color={emphasisColor || 'textSecondary'} {...TEXT_PROPS}>
        {formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText variant="subheading" color={emphasisColor || 'text'} {...TEXT_PROPS}>
        {Number(date.slice(8))}
      </AppText>
      <AppText variant="caption" color={emphasisColor || 'textSecondary'} {...TEXT_PROPS}>
        {formatDueCount(dueCount)}
      </AppText>
    </Touchable>
  );
}

/** The week of `date` with its due counts. A horizontal swipe selects the adjacent week. */
export default function WeekStrip({ date, today, dueCounts = {}, onSelect }) {
  const offset = useSharedValue(0);
  const swipeGesture = usePanGesture({
    testID: 'week-swipe',
    runOnJS: true,
    activeOffsetX: [-12, 12],
    onUpdate: ({ translationX }) => offset.set(translationX),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) > PAGING_DISTANCE) {
        // The new week slides in from the opposite side.
        offset.set(-translationX);
        onSelect(addCalendarDays(date, translationX < 0 ? 7 : -7));
      }
      offset.set(withTiming(0, { duration: 180 }));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const weekStart = getWeekStart(date);

  // The day moves with the finger, so the release of a swipe can also count as its press.
  function selectDay(day) {
    if (offset.get() === 0) onSelect(day);
  }

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View
        role="radiogroup"
        aria-label="Day"
        collapsable={false}
        style={[styles.strip, slideStyle]}
      >
        {WEEKDAYS.map((weekday) => {
          const day = addCalendarDays(weekStart, weekday - 1);
          return (
            <DayButton
              key={weekday}
              date={day}
              dueCount={dueCounts[day] ?? 0}
              isSelected={day === date}
              isToday={day === today}
              onPress={() => selectDay(day)}
            />
          );
        })}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Centred, so that seven 44-point targets extend evenly into the margins of a 320-point screen.
  strip: { flexDirection: 'row', justifyContent: 'center' },
  day: { flex: 1, alignItems: 'center', paddingVertical: Spacing.xs, borderRadius: Radius.control },
});
