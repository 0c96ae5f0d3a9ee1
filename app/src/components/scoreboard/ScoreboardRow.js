import { StyleSheet } from 'react-native';

import { calculateChange, calculateShare } from '../../domain/reportFigures';
import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import RankingRow from '../reports/RankingRow';
import Row from '../Row';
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

  const isListed = (key) =>
    (isDetailed && key !== measure) || (key === 'discount' && discountFormat !== 'amount');
  const formatMeasure = (key) => (key === 'discount' ? formatDiscount(row) : formatMoney(row[key]));
  const figures = [
    isDetailed && isCompared && ['Previous', formatMoney(row.previousAmount)],
    ...Object.entries(MEASURES).map(
      ([key, { title }]) => isListed(key) && [title, formatMeasure(key)],
    ),
    showsAveragePrice && ['Average price', formatAveragePrice(row)],
  ].filter(Boolean);

  const changeText = change && (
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
  );
  return (
    <RankingRow
      name={row.name}
      value={formatMoney(row.amount)}
      trailing={changeText}
      fraction={calculateShare(row.amount, topAmount)}
      onPress={onPress}
    >
      {figures.length > 0 && (
        <Row wrap gap="none" style={styles.figures}>
          {figures.map(([name, value]) => (
            <AppText key={name} variant="caption" color="textSecondary" style={styles.figure}>
              {name} <AppText variant="captionStrong">{value}</AppText>
            </AppText>
          ))}
        </Row>
      )}
    </RankingRow>
  );
}

const styles = StyleSheet.create({
  change: { minWidth: 46 },
  figures: { paddingTop: 2 },
  figure: { minWidth: '50%', paddingTop: 2, paddingRight: 8 },
});
