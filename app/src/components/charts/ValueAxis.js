import { G, Line } from 'react-native-svg';

import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import { AXIS_WIDTH, formatCompactNumber } from './chartLayout';
import ChartText from './ChartText';

export default function ValueAxis({ scale, ticks, width }) {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  return ticks.map((tick) => (
    <G key={tick}>
      <Line
        x1={AXIS_WIDTH}
        x2={width}
        y1={scale(tick)}
        y2={scale(tick)}
        stroke={tick === 0 ? colors.borderStrong : colors.border}
      />
      <ChartText x={0} y={scale(tick) + 4}>
        {formatCompactNumber(tick, formatNumber)}
      </ChartText>
    </G>
  ));
}
