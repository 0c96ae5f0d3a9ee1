import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Replaced by the measured width on the first layout.
const INITIAL_WIDTH = 280;

/**
 * The touch surface of a chart, announced as one image with the `summary`. It draws
 * `children(width)` and reports each touch position to `onTouch({ x, y, width })`.
 */
export default function ChartCanvas({ summary, onTouch, style, children }) {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const reportTouch = ({ nativeEvent }) => {
    onTouch({ x: nativeEvent.locationX, y: nativeEvent.locationY, width });
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A covered screen reports a width of zero.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={reportTouch}
      onResponderMove={reportTouch}
      style={style}
    >
      <View style={styles.content}>{children(width)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touch positions are relative to the touched view, so only the canvas may receive them.
  content: { pointerEvents: 'none' },
});
