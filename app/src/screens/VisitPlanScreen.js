import { useState } from 'react';

import BackHeader from '../components/BackHeader';
import Button from '../components/Button';
import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import EmptyState from '../components/EmptyState';
import QueryContent from '../components/QueryContent';
import RoutePickerSheet, { ALL_ROUTES_NAME } from '../components/route/RoutePickerSheet';
import Row from '../components/Row';
import Screen from '../components/Screen';
import MissedVisitsBanner from '../components/visits/MissedVisitsBanner';
import VisitPlanTable from '../components/visits/VisitPlanTable';
import { listRoutes } from '../db/routeQueries';
import { getVisitPlan, PLAN_WEEK_COUNT } from '../db/visitPlanQueries';
import { WEEKDAYS } from '../domain/visitSchedule';
import useFormatter from '../hooks/useFormatter';
import useLocalQuery from '../hooks/useLocalQuery';
import useToday from '../hooks/useToday';
import { addCalendarDays, getWeekday, getWeekStart } from '../utils/dates';
import { formatCount, joinDetails } from '../utils/text';

export default function VisitPlanScreen({ route: { params } }) {
  const today = useToday();
  const { formatWeekday } = useFormatter();
  const [routeId, setRouteId] = useState(params?.routeId ?? null);
  // The table starts one week before `date`, so that the latest outcomes show.
  const [date, setDate] = useState(params?.date ?? today);
  const [isPickingRoute, setIsPickingRoute] = useState(false);
  const routes = useLocalQuery(listRoutes).data ?? [];
  const query = useLocalQuery(getVisitPlan, { from: addCalendarDays(date, -7), routeId, today });
  const route = routes.find(({ id }) => id === routeId);
  const weekday = getWeekday(date);
  const getDateInWeek = (dateInWeek, day) => addCalendarDays(getWeekStart(dateInWeek), day - 1);
  const shiftPage = (pageCount) => setDate(addCalendarDays(date, pageCount * PLAN_WEEK_COUNT * 7));

  const header = (
    <>
      <BackHeader
        title="Visit plan"
        subtitle={
          route
            ? joinDetails(route.name, formatCount(route.customerCount, 'customer'))
            : ALL_ROUTES_NAME
        }
      >
        <Chip
          title="Route"
          label="Change route"
          trailingIcon="chevron-down"
          tone="primary"
          onPress={() => setIsPickingRoute(true)}
        />
      </BackHeader>
      <ChipRow>
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            title={formatWeekday(day, 'weekdayShort')}
            label={formatWeekday(day)}
            isSelected={day === weekday}
            onPress={() => setDate(getDateInWeek(date, day))}
          />
        ))}
      </ChipRow>
    </>
  );
  const footer = (
    <Row justify="space-between">
      <Button
        title="Earlier"
        label="Earlier weeks"
        icon="chevron-back"
        variant="field"
        size="small"
        onPress={() => shiftPage(-1)}
      />
      {getWeekStart(date) !== getWeekStart(today) && (
        <Button
          title="This week"
          variant="text"
          size="small"
          flex
          onPress={() => setDate(getDateInWeek(today, weekday))}
        />
      )}
      <Button
        title="Later"
        label="Later weeks"
        trailingIcon="chevron-forward"
        variant="field"
        size="small"
        onPress={() => shiftPage(1)}
      />
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query}>
        {(plan) => (
          <VisitPlanTable
            key={plan.dates[0]}
            plan={plan}
            today={today}
            banner={<MissedVisitsBanner routeId={routeId} />}
            empty={
              <EmptyState
                icon="calendar-clear-outline"
                title={`No visits on ${formatWeekday(weekday)}`}
                message="Choose another day or route. Your office sets the schedule."
              />
            }
          />
        )}
      </QueryContent>
      {isPickingRoute && (
        <RoutePickerSheet
          routes={routes}
          routeId={routeId}
          onChange={setRouteId}
          onClose={() => setIsPickingRoute(false)}
        />
      )}
    </Screen>
  );
}
