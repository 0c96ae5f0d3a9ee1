import useFormatter from '../../hooks/useFormatter';
import { addCalendarDays } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import Button from '../Button';
import EmptyState from '../EmptyState';

/** A day without visits, from getRouteDay. It leads to the next day that has some. */
export default function EmptyDay({ day: { date, nextVisitDay, otherRouteCount }, routeDay }) {
  const { today, route, selectDate, selectRoute } = routeDay;
  const { formatDate } = useFormatter();
  const formatDay = (day) => formatDate(day, 'weekday');

  function describeNextVisits() {
    if (!nextVisitDay)
      return 'No later visit is planned. Your office sets the schedule; you can add a visit yourself.';
    const day =
      nextVisitDay.date === addCalendarDays(today, 1)
        ? 'tomorrow'
        : `on ${formatDay(nextVisitDay.date)}`;
    const customers = formatCount(nextVisitDay.dueCount, 'customer');
    return `Your next visits are ${day}:\n${customers}${route ? ` on ${route.name}` : ''}.`;
  }

  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={date === today ? 'No customers due today' : `No customers due on ${formatDay(date)}`}
      message={describeNextVisits()}
      actionLabel={nextVisitDay && `See ${formatDay(nextVisitDay.date)}`}
      onAction={() => selectDate(nextVisitDay.date)}
    >
      {otherRouteCount > 0 && (
        <Button
          title={`Show ${otherRouteCount} due on other routes`}
          variant="text"
          size="small"
          onPress={() => selectRoute(null)}
        />
      )}
    </EmptyState>
  );
}
