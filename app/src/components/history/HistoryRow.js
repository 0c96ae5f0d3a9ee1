import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import Divider from '../Divider';
import Icon from '../Icon';
import RankingRow from '../reports/RankingRow';
import { formatSigned } from '../reports/reportText';
import { HISTORY_KINDS } from './historyKinds';

export default function HistoryRow({ row, kind, measure, dimension, onPress }) {
  const { formatDate, formatMoney, formatNumber } = useFormatter();
  const { showsAveragePrice, formatUnits, formatDiscount, formatAveragePrice } =
    useFigureFormatter();
  const { outName, backName } = HISTORY_KINDS[kind];
  const isSale = kind === 'sale';
  const details = isSale
    ? [formatUnits(row.qty), Number(row.discount) !== 0 && `Discount ${formatDiscount(row)}`]
    : [
        `${outName} ${formatNumber(row.qtyOut)}`,
        `${backName} ${formatNumber(row.qtyBack)}`,
        formatMoney(row.sale),
      ];

  return (
    <>
      <Divider />
      <RankingRow
        name={dimension === 'date' ? formatDate(row.id, 'medium') : row.name}
        value={isSale ? formatMoney(row[measure]) : formatSigned(row.qty, formatUnits)}
        detail={joinDetails(...details, showsAveragePrice && `Average ${formatAveragePrice(row)}`)}
        trailing={onPress && <Icon name="chevron-forward" size={16} color="textMuted" />}
        onPress={onPress}
      />
    </>
  );
}
