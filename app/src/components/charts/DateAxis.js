import { AXIS_WIDTH, listLabelIndexes, PLOT_BOTTOM } from './chartLayout';
import ChartText from './ChartText';

export const DATE_AXIS_HEIGHT = 22;

const HALF_LABEL_WIDTH = 22;

/** Labels a few of `points` at `getX(index)`, within the plot's `width`. */
export default function DateAxis({ points, getX, width }) {
  function positionLabel(x) {
    if (x < AXIS_WIDTH + HALF_LABEL_WIDTH) return { x: AXIS_WIDTH, textAnchor: 'start' };
    if (x > width - HALF_LABEL_WIDTH) return { x: width, textAnchor: 'end' };
    return { x, textAnchor: 'middle' };
  }

  return listLabelIndexes(points.length, width - AXIS_WIDTH).map((index) => (
    <ChartText key={index} y={PLOT_BOTTOM + 18} {...positionLabel(getX(index))}>
      {points[index].axisLabel}
    </ChartText>
  ));
}
