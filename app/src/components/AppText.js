import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, Typography } from '../constants/theme';
import useColors from '../hooks/useColors';

/** `variant` is a key of Typography and `color` a colour token. `isNumeric` aligns the digits. */
export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        Typography[variant],
        { color: colors[color], textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
