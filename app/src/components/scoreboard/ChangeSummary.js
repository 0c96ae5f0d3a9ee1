import { StyleSheet } from 'react-native';

import { calculateChange } from '../../domain/reportFigures';
import { MONTHS_BY_PRESET } from '../../domain/reportPeriod';
import useFormatter from '../../hooks/useFormatter';
import useRangeFormatter from '../../hooks/useRangeFormatter';
import AppText from '../AppText';
import Badge from '../Badge';
import Row from '../Row';
import { presentChange } from './measures';

function describePreviousPeriod(preset) {
  const monthCount = MONTHS_BY_PRESET[preset];
  if (monthCount) return monthCount === 1 ? 'previous month' : `previous ${monthCount} months`;
  return preset === 'year' ? 'same dates last year' : 'previous period';
}

/** The change of a scoreboard's total. `showsDates` is for a view whose legend does not. */
export default function ChangeSummary({ scoreboard: { totals, request }, preset, showsDates }) {
  const { formatMoney, formatPercent } = useFormatter();
  const formatRange = useRangeFormatter();
  const { measure, previousRange } = request;
  if (!previousRange) return null;
  const change = calculateChange(totals.amount, totals.previousAmount);
  const { text, label, icon, tone } = presentChange(change, {
    measure,
    formatPercentage: formatPercent,
  });

  return (
    <Row style={styles.row}>
      <Badge text={text} label={label} icon={icon} tone={tone} />
      <AppText variant="caption" color="textSecondary" style={styles.comparison}>
        vs{' '}
        {showsDates
          ? `${formatMoney(totals.previousAmount)}, ${formatRange(previousRange)}`
          : describePreviousPeriod(preset)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -4 },
  comparison: { flex: 1 },
});
