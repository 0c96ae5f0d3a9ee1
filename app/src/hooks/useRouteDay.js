import { useState } from 'react';

import { countDueCustomers, getRouteDay, listRoutes, VISIT_ORDER_SORT } from '../db/routeQueries';
import { addCalendarDays, getWeekStart } from '../utils/dates';
import useLocalQuery from './useLocalQuery';
import usePagedCustomers from './usePagedCustomers';
import useSetting from './useSetting';
import useToday from './useToday';

/** Holds the selected route, date and sort of Route day, and loads the matches of `text`. */
export default function useRouteDay(text) {
  const today = useToday();
  // Null follows the clock, so the screen moves on at midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const [selection, setSelection, isSelectionLoading] = useSetting('routeDayRoute', {
    routeId: null,
  });
  const [sort, setSort, isSortLoading] = useSetting('routeDaySort', VISIT_ORDER_SORT);
  const routesQuery = useLocalQuery(listRoutes);
  const routes = routesQuery.data ?? [];
  // A sync can take the remembered route away.
  const route = routes.find(({ id }) => id === selection.routeId) ?? null;
  const routeId = route?.id ?? null;
  const date = selectedDate ?? today;
  const weekStart = getWeekStart(date);

  const isRestoring = isSelectionLoading || isSortLoading || routesQuery.isLoading;
  const { query, loadMore, criteriaKey } = usePagedCustomers(
    getRouteDay,
    isRestoring ? null : { date, routeId, today, sort, text },
  );
  const countsQuery = useLocalQuery(countDueCustomers, {
    from: weekStart,
    to: addCalendarDays(weekStart, 6),
    routeId,
  });

  return {
    today,
    date,
    routes,
    route,
    routeId,
    sort,
    loadMore,
    criteriaKey,
    dueCounts: countsQuery.data,
    dayQuery: query,
    selectDate: (newDate) => setSelectedDate(newDate === today ? null : newDate),
    selectRoute: (newRouteId) => setSelection({ routeId: newRouteId }),
    setSort,
  };
}
