import { StyleSheet, View } from 'react-native';

import { Spacing } from '../../constants/theme';
import AppText from '../AppText';
import { AXIS_FONT_SIZE } from './chartLayout';

const LINE_HEIGHT = 16;
const MIN_UNSTAGGERED_STEP = 84;

/** Names each of `points` at `getX(index)`. Narrow steps alternate between two lines. */
export default function CategoryAxis({ points, getX, step }) {
  const lineCount = step < MIN_UNSTAGGERED_STEP ? 2 : 1;

  function positionLabel(index) {
    // The last label has no free step to its right.
    const width = index === points.length - 1 ? step - 1 : step * lineCount - Spacing.xs;
    return { width, left: getX(index) - width / 2, top: (index % lineCount) * LINE_HEIGHT };
  }

  return (
    <View style={{ height: lineCount * LINE_HEIGHT }}>
      {points.map((point, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.label, positionLabel(index)]}
        >
          {point.axisLabel}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: AXIS_FONT_SIZE },
});
