import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LightColors } from '../constants/theme';

/** The app icon: a route from its first stop to its last. */
export default function BrandMark({ size = 64 }) {
  const { primaryFill, onFill, accent } = LightColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={primaryFill} />
      <Path
        d="M19 46h20a7 7 0 0 0 0-14H25a7 7 0 0 1 0-14h19"
        fill="none"
        stroke={onFill}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={19} cy={46} r={5} fill={onFill} />
      <Circle cx={45} cy={18} r={6} fill={accent} />
    </Svg>
  );
}
