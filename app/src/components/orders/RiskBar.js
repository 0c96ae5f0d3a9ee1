import { StyleSheet, View } from 'react-native';
import { Radius, Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Toggle from '../Toggle';

const toPercentage = (fraction) => `${fraction * 100}%`;

function describeRisk({ amount, hasLimit, isOverLimit, margin }, formatMoney) {
  if (!hasLimit) return `Risk ${formatMoney(amount)}`;
  return `${formatMoney(margin)} ${isOverLimit ? 'over the limit' : 'available'}`;
}

function RiskTrack({ risk, tone }) {
  const colors = useColors();
  const fill = { backgroundColor: colors[tone] };
  return (
    <View aria-hidden style={styles.trackFrame}>
      <View style={[styles.track, { backgroundColor: colors.neutralTint }]}>
        <View
          style={[
            styles.segment,
            styles.orderSegment,
            fill,
            { width: toPercentage(risk.riskFraction) },
          ]}
        />
        <View
          testID="risk-bar-debt"
          style={[styles.segment, fill, { width: toPercentage(risk.debtFraction) }]}
        />
      </View>
      {risk.isOverLimit && (
        <View
          style={[
            styles.limitMark,
            { backgroundColor: colors.text, left: toPercentage(risk.limitFraction) },
          ]}
        />
      )}
    </View>
  );
}

/** `credit` holds the inputs of `calculateCreditRisk`, and `risk` its result. */
export default function RiskBar({ credit, risk, onIncludesOrderChange }) {
  const { formatMoney } = useFormatter();
  const { hasLimit, isOverLimit, isOverWithUninvoiced } = risk;
  const tone = isOverLimit ? 'danger' : 'success';
  const figures = [
    `Debt ${formatMoney(credit.openDebt)}`,
    `This order ${formatMoney(credit.orderTotal)}`,
    hasLimit ? `Limit ${formatMoney(credit.creditLimit)}` : 'No credit limit',
  ];
  const isUninvoicedWarning = isOverWithUninvoiced && !isOverLimit;

  return (
    <Column gap="xs" style={styles.container}>
      <Row style={styles.statusRow}>
        <Row flex gap="xs" aria-live="polite">
          <Icon name={isOverLimit ? 'alert-circle' : 'checkmark-circle'} size={16} color={tone} />
          <AppText variant="label" color={tone} style={styles.shrinkable}>
            {describeRisk(risk, formatMoney)}
          </AppText>
        </Row>
        <Toggle
          isCompact
          title="Include current order"
          value={credit.includesOrder}
          onChange={onIncludesOrderChange}
          style={styles.toggle}
        />
      </Row>
      {hasLimit && <RiskTrack risk={risk} tone={tone} />}
      <Row wrap gap="none" justify="space-between" style={styles.figures}>
        {figures.map((figure) => (
          <AppText key={figure} variant="caption" color="textSecondary">
            {figure}
          </AppText>
        ))}
      </Row>
      {Number(credit.uninvoicedTotal) > 0 && (
        <AppText
          variant={isOverWithUninvoiced ? 'captionStrong' : 'caption'}
          color={isOverWithUninvoiced ? 'warning' : 'textSecondary'}
        >
          {`Other orders not yet invoiced: ${formatMoney(credit.uninvoicedTotal)}`}
          {isUninvoicedWarning && '. With them, the limit is exceeded.'}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: Spacing.xs },
  statusRow: { marginTop: -Spacing.sm, marginBottom: -Spacing.xs },
  shrinkable: { flexShrink: 1 },
  toggle: { maxWidth: '50%' },
  trackFrame: { height: 16, justifyContent: 'center' },
  track: { height: 10, overflow: 'hidden', borderRadius: Radius.pill },
  segment: { position: 'absolute', top: 0, bottom: 0 },
  orderSegment: { opacity: 0.4 },
  limitMark: { position: 'absolute', top: 0, bottom: 0, width: 2, borderRadius: 1 },
  figures: { columnGap: Spacing.sm },
});
