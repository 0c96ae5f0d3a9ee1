import { StyleSheet, View } from 'react-native';

import { Radius } from '../constants/theme';
import useColors from '../hooks/useColors';

/** `fraction` runs from 0 to 1. Without `label` the bar is decorative. */
export default function ProgressBar({
  fraction,
  label,
  color = 'primary',
  trackColor = 'neutralTint',
  height = 6,
}) {
  const colors = useColors();
  const percentage = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentage,
  };

  return (
    <View style={[styles.bar, { backgroundColor: colors[trackColor] }]} {...accessibilityProps}>
      <View
        style={[styles.bar, { height, width: `${percentage}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: Radius.pill, overflow: 'hidden' },
});
