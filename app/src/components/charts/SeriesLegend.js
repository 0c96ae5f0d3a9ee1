import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import AppText from '../AppText';
import Row from '../Row';
import { PREVIOUS_BAR_OPACITY } from './chartLayout';

/** Names the current series and, when there is one, the previous series. */
export default function SeriesLegend({ currentName, previousName, isLine }) {
  const colors = useColors();
  const series = [
    { name: currentName, stroke: colors.series1 },
    {
      name: previousName,
      stroke: colors.seriesMuted,
      ...(isLine ? { strokeDasharray: [4, 2] } : { strokeOpacity: PREVIOUS_BAR_OPACITY }),
    },
  ].filter(({ name }) => name);

  return (
    <Row wrap gap="none">
      {series.map(({ name, ...stroke }) => (
        <Row key={name} gap="xs" style={styles.series}>
          <Svg width={isLine ? 16 : 10} height={8}>
            <Line
              x1={0}
              x2={isLine ? 16 : 8}
              y1={4}
              y2={4}
              strokeWidth={isLine ? 2 : 8}
              {...stroke}
            />
          </Svg>
          <AppText variant="caption" color="textSecondary">
            {name}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  series: { marginRight: Spacing.md, marginTop: 2 },
});
