import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import { formatCount, joinDetails } from '../../utils/text';
import RankingRow from '../reports/RankingRow';

/** The totals of one date, customer, item or group. Without `fraction` it heads a card. */
export default function ActivityGroupRow({ group, grouping, fraction }) {
  const { formatDate, formatMoney, formatRelativeDate } = useFormatter();
  const { formatUnits } = useFigureFormatter();
  const today = useToday();
  const formatDay = (date) =>
    date.slice(0, 4) === today.slice(0, 4)
      ? formatRelativeDate(date, today, 'weekday')
      : formatDate(date, 'medium');

  return (
    <RankingRow
      isHeading={fraction === undefined}
      name={grouping === 'date' ? formatDay(group.id) : group.name}
      value={formatMoney(group.amount)}
      detail={joinDetails(
        group.qty && formatUnits(group.qty),
        group.orderCount > 0 && formatCount(group.orderCount, 'order'),
        group.receiptCount > 0 && `${formatMoney(group.collected)} collected`,
        group.remarkCount > 0 && formatCount(group.remarkCount, 'remark'),
        group.visitCount > 0 && `${group.visitCount} without a sale`,
      )}
      fraction={fraction}
    />
  );
}
