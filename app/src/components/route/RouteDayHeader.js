import { useState } from 'react';
import { StyleSheet } from 'react-native';

import useFormatter from '../../hooks/useFormatter';
import useIsNarrow from '../../hooks/useIsNarrow';
import { addCalendarDays } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import DatePickerSheet from '../DatePickerSheet';
import Icon from '../Icon';
import IconButton from '../IconButton';
import MenuSheet from '../MenuSheet';
import Row from '../Row';
import SyncPill from '../sync/SyncPill';
import Touchable from '../Touchable';
import RoutePickerSheet, { ALL_ROUTES_NAME } from './RoutePickerSheet';
import WeekStrip from './WeekStrip';

const MAX_LARGE_TITLE_LENGTH = 12;

/** The route, date and week of Route day. `routeDay` comes from useRouteDay. */
export default function RouteDayHeader({ routeDay, onOpenPlan, onAddCustomer }) {
  const { date, today, route, routes, routeId, dueCounts, selectDate, selectRoute } = routeDay;
  const { formatDate } = useFormatter();
  const isNarrow = useIsNarrow();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const routeName = route?.name ?? ALL_ROUTES_NAME;
  const dateText = joinDetails(
    date === today && 'Today',
    formatDate(date, 'weekday'),
    date.slice(0, 4) !== today.slice(0, 4) && date.slice(0, 4),
  );
  const calendarActions = [
    { title: 'Pick a date', icon: 'calendar-outline', onPress: () => setOpenSheet('date') },
    {
      title: 'Next week',
      icon: 'chevron-forward',
      onPress: () => selectDate(addCalendarDays(date, 7)),
    },
    {
      title: 'Previous week',
      icon: 'chevron-back',
      onPress: () => selectDate(addCalendarDays(date, -7)),
    },
    {
      title: 'Visit plan',
      subtitle: 'Who is due in which week',
      icon: 'grid-outline',
      onPress: onOpenPlan,
    },
    {
      title: 'Add a customer',
      subtitle: 'An extra visit on this day',
      icon: 'person-add-outline',
      onPress: onAddCustomer,
    },
  ];

  return (
    <>
      <Row gap="none">
        <Touchable
          label={`Route: ${routeName}`}
          onPress={() => setOpenSheet('route')}
          style={styles.routeButton}
        >
          <AppText variant="detail" color="textSecondary" numberOfLines={1}>
            {dateText}
          </AppText>
          <Row gap="xs">
            <AppText
              variant={isNarrow || routeName.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.7}
              style={styles.routeName}
            >
              {routeName}
            </AppText>
            <Icon name="chevron-down" size={18} color="primary" />
          </Row>
        </Touchable>
        <IconButton
          icon="calendar-outline"
          label="Calendar"
          onPress={() => setOpenSheet('calendar')}
        />
        <SyncPill isCompact={isNarrow} />
      </Row>
      <WeekStrip date={date} today={today} dueCounts={dueCounts} onSelect={selectDate} />
      {openSheet === 'route' && (
        <RoutePickerSheet
          routes={routes}
          routeId={routeId}
          onChange={selectRoute}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'calendar' && (
        <MenuSheet
          title="Calendar"
          subtitle={dateText}
          actions={calendarActions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DatePickerSheet
          title="Route date"
          value={date}
          onChange={selectDate}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  routeButton: { flex: 1 },
  routeName: { flexShrink: 1 },
});
