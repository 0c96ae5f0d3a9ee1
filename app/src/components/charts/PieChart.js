import { arc, pie } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Radius, Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Column from '../Column';
import Row from '../Row';
import ChartCanvas from './ChartCanvas';

const RADIUS = 72;
const INNER_RADIUS = 48;
const SELECTION_OFFSET = 4;
const MAX_LARGE_TEXT_LENGTH = 8;
const FULL_TURN = 2 * Math.PI;

const layOutSlices = pie()
  .sort(null)
  .sortValues(null)
  .value((point) => Number(point.amount));
const drawSlice = arc().innerRadius(INNER_RADIUS).padAngle(0.025).cornerRadius(3);

/** Draws positive `points`, each `{ name, amount, percentage, isOther? }`, with their legend. */
export default function PieChart({ points, summary }) {
  const colors = useColors();
  const { formatPercent, formatWholeMoney } = useFormatter();
  const [touchedIndex, setTouchedIndex] = useState(0);
  const slices = layOutSlices(points);
  const selectedIndex = touchedIndex < points.length ? touchedIndex : 0;
  const selectedPoint = points[selectedIndex];
  const centreText = selectedPoint ? formatWholeMoney(selectedPoint.amount) : '–';
  const getColor = (index) => colors[points[index].isOther ? 'seriesMuted' : `series${index + 1}`];
  const getRadius = (index) => RADIUS - (index === selectedIndex ? 0 : SELECTION_OFFSET);

  function selectSlice({ x, y }) {
    const angle = (Math.atan2(x - RADIUS, RADIUS - y) + FULL_TURN) % FULL_TURN;
    setTouchedIndex(
      Math.max(
        slices.findIndex((slice) => angle <= slice.endAngle),
        0,
      ),
    );
  }

  const renderRing = () => (
    <>
      <Svg
        width={2 * RADIUS}
        height={2 * RADIUS}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
      >
        {points.length === 0 && (
          <Circle
            r={(RADIUS + INNER_RADIUS) / 2}
            fill="none"
            stroke={colors.neutralTint}
            strokeWidth={RADIUS - INNER_RADIUS}
          />
        )}
        {slices.map((slice, index) => (
          <Path
            key={index}
            d={drawSlice({ ...slice, outerRadius: getRadius(index) })}
            fill={getColor(index)}
          />
        ))}
      </Svg>
      <View style={styles.centre}>
        <AppText
          variant={centreText.length > MAX_LARGE_TEXT_LENGTH ? 'captionStrong' : 'label'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        >
          {centreText}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1}
        >
          {selectedPoint?.name}
        </AppText>
      </View>
    </>
  );

  return (
    <Row wrap gap="md" justify="center" style={styles.chart}>
      <ChartCanvas summary={summary} onTouch={selectSlice}>
        {renderRing}
      </ChartCanvas>
      <Column gap="sm" style={styles.legend}>
        {points.map((point, index) => (
          <Row key={index} style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: getColor(index) }]} />
            <AppText
              variant={index === selectedIndex ? 'captionStrong' : 'caption'}
              numberOfLines={1}
              style={styles.name}
            >
              {point.name}
            </AppText>
            <AppText isNumeric variant="captionStrong" color="textSecondary">
              {formatPercent(point.percentage, Number(point.percentage) < 1 ? 1 : 0)}
            </AppText>
          </Row>
        ))}
        {points.length === 0 && (
          <AppText variant="detail" color="textSecondary">
            No positive amounts to chart.
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: Spacing.sm },
  centre: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: RADIUS - INNER_RADIUS + 3,
  },
  legend: { flexGrow: 1, flexBasis: 140, maxWidth: 320 },
  legendRow: { gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: Radius.pill },
  name: { flex: 1 },
});
