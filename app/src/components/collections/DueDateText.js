import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import { countDaysBetween } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';

export default function DueDateText({ dueDate, variant = 'detail' }) {
  const today = useToday();
  const { formatDate } = useFormatter();
  const daysOverdue = countDaysBetween(dueDate, today);

  if (daysOverdue > 0) {
    return (
      <AppText variant={variant} color="danger">
        {formatCount(daysOverdue, 'day')} overdue
      </AppText>
    );
  }
  return (
    <AppText variant={variant} color="textSecondary">
      Due {daysOverdue === 0 ? 'today' : formatDate(dueDate)}
    </AppText>
  );
}
