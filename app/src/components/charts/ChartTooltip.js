import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import { AXIS_WIDTH, hasPreviousAmount } from './chartLayout';

const POINT_CLEARANCE = 14;

/** The value of the touched `point`, beside its position `x` on the side with more room. */
export default function ChartTooltip({ point, x, width }) {
  const colors = useColors();
  const { formatMoney } = useFormatter();
  const position =
    x > (width + AXIS_WIDTH) / 2
      ? { right: width - x + POINT_CLEARANCE, maxWidth: x - POINT_CLEARANCE }
      : { left: x + POINT_CLEARANCE, maxWidth: width - x - POINT_CLEARANCE };

  return (
    <View style={[styles.tooltip, position, { backgroundColor: colors.inverse }]}>
      <AppText variant="caption" color="onInverse" numberOfLines={2}>
        {point.name}
      </AppText>
      <AppText variant="label" color="onInverse">
        {formatMoney(point.amount)}
      </AppText>
      {hasPreviousAmount(point) && (
        <AppText variant="caption" color="onInverse">
          Previous {formatMoney(point.previousAmount)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: Spacing.sm + 2,
    paddingVertical: 6,
    borderRadius: Radius.control - 2,
  },
});
