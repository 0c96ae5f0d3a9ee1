import { StyleSheet } from 'react-native';

import { calculateChange, calculateShare } from '../../domain/reportFigures';
import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import RankingRow from '../reports/RankingRow';
import { MEASURES, presentChange } from './measures';

/** `isDetailed` lists every figure of the row; otherwise only those chosen in the options. */
export default function ScoreboardRow({ row, measure, topAmount, isDetailed, onPress }) {
  const { formatMoney, formatPercent } = useFormatter();
  const { showsAveragePrice, discountFormat, formatDiscount, formatAveragePrice } =
    useFigureFormatter();
  const isCompared = row.previousAmount !== undefined;
  const formatPercentage = (percentage) =>
    formatPercent(percentage, Number(percentage) < 1 ? 1 : 0);
  const change =
    isCompared &&
    presentChange(calculateChange(row.amount, row.previousAmount), { measure, formatPercentage });

  // A non-breaking space keeps each name with its value when the line wraps.
  const describeFigure = (name, value) => `${name}\u00A0${value}`;
  const isListed = (key) =>
    (isDetailed && key !== measure) || (key === 'discount' && discountFormat !== 'amount');
  const figures = Object.keys(MEASURES)
    .filter(isListed)
    .map((key) =>
      describeFigure(
        MEASURES[key].title,
        key === 'discount' ? formatDiscount(row) : formatMoney(row[key]),
      ),
    );

  return (
    <RankingRow
      name={row.name}
      value={formatMoney(row.amount)}
      detail={joinDetails(
        isDetailed && isCompared && describeFigure('Previous', formatMoney(row.previousAmount)),
        ...figures,
        showsAveragePrice && describeFigure('Average', formatAveragePrice(row)),
      )}
      trailing={
        change && (
          <AppText
            isNumeric
            aria-label={change.label}
            variant="captionStrong"
            color={change.tone}
            align="right"
            style={styles.change}
          >
            {change.sign + change.text}
          </AppText>
        )
      }
      fraction={calculateShare(row.amount, topAmount)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  change: { minWidth: 46 },
});
