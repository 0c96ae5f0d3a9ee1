import { Text } from 'react-native-svg';

import { FontFamily } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import { AXIS_FONT_SIZE } from './chartLayout';

/** A label inside an Svg. */
export default function ChartText({ isStrong, ...props }) {
  const colors = useColors();
  return (
    <Text
      fontFamily={isStrong ? FontFamily.semibold : FontFamily.regular}
      fontSize={AXIS_FONT_SIZE}
      fill={isStrong ? colors.text : colors.textMuted}
      {...props}
    />
  );
}
