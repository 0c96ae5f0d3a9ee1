import { UNSCHEDULED_VISIT_DAY } from '../../db/customerSearch';
import { describeFrequency, WEEKDAYS } from '../../domain/visitSchedule';
import { toggleItem } from '../../utils/collections';
import { ALERT_TYPES } from './alertPresentation';

/** Returns `[{ name, title, options: [{ value, title, icon? }] }]` for getCustomerFilterValues. */
export function listFilterGroups({ routes = [], frequencies = [], towns = [] } = {}, formatter) {
  const dayOptions = WEEKDAYS.map((value) => ({
    value,
    title: formatter.formatWeekday(value, 'weekdayShort'),
  }));
  return [
    {
      name: 'routeId',
      title: 'Route',
      options: routes.map(({ id, name }) => ({ value: id, title: name })),
    },
    {
      name: 'visitDay',
      title: 'Visit day',
      options: [...dayOptions, { value: UNSCHEDULED_VISIT_DAY, title: 'No schedule' }],
    },
    {
      name: 'frequencyWeeks',
      title: 'Frequency',
      options: frequencies.map((value) => ({ value, title: describeFrequency(value) })),
    },
    {
      name: 'alertType',
      title: 'Alert',
      options: Object.entries(ALERT_TYPES).map(([value, { name, icon }]) => ({
        value,
        title: name,
        icon,
      })),
    },
    { name: 'town', title: 'Town', options: towns.map((value) => ({ value, title: value })) },
  ];
}

/**
 * Returns the selected options, each with its group's `name`. A value that a sync or the seller
 * filter removed is dropped, since no chip could remove it.
 */
export function listActiveOptions(groups, filters) {
  return groups.flatMap(({ name, options }) =>
    options
      .filter(({ value }) => filters[name]?.includes(value))
      .map((option) => ({ ...option, name })),
  );
}

export function toFilters(activeOptions) {
  const filters = {};
  for (const { name, value } of activeOptions) (filters[name] ??= []).push(value);
  return filters;
}

export function toggleFilterValue(filters, name, value) {
  return { ...filters, [name]: toggleItem(filters[name] ?? [], value) };
}
