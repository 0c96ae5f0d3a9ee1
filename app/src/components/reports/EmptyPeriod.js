import { createCustomPeriod } from '../../domain/reportPeriod';
import useToday from '../../hooks/useToday';
import { addCalendarDays, addCalendarMonths } from '../../utils/dates';
import EmptyState from '../EmptyState';

const WIDER_MONTH_COUNT = 24;

/** The empty state of a report. It offers a longer period while there is one. */
export default function EmptyPeriod({
  icon,
  title = 'No history in this period',
  message,
  reportPeriod,
}) {
  const today = useToday();
  const from = addCalendarDays(addCalendarMonths(today, -WIDER_MONTH_COUNT), 1);
  const { range, setPeriod } = reportPeriod;
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      actionLabel={
        (range.from > from || range.to < today) && `See the last ${WIDER_MONTH_COUNT} months`
      }
      onAction={() => setPeriod(createCustomPeriod({ from, to: today }))}
    />
  );
}
