import { StyleSheet } from 'react-native';

import { calculateQuantityDifference } from '../../domain/incidentDifferences';
import { calculateShare } from '../../domain/reportFigures';
import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Column from '../Column';
import ProgressBar from '../ProgressBar';
import { formatSigned } from '../reports/reportText';
import Row from '../Row';
import { getDifferenceColor } from './DifferenceStats';

/** Units delivered against units sold. */
export default function QuantityComparison({ differences }) {
  const { formatNumber } = useFormatter();
  const { formatUnits } = useFigureFormatter();
  const { soldQty, deliveredQty } = differences;
  const difference = calculateQuantityDifference(differences);
  const isEqual = Number(difference) === 0;

  return (
    <Column gap="xs">
      <Row>
        <AppText variant="detail" color="textSecondary" style={styles.quantities}>
          Sold {formatNumber(soldQty)} · Delivered {formatNumber(deliveredQty)}
        </AppText>
        <AppText isNumeric variant="label" color={getDifferenceColor(difference)}>
          {isEqual ? 'In full' : formatSigned(difference, formatUnits)}
        </AppText>
      </Row>
      <ProgressBar
        fraction={calculateShare(deliveredQty, soldQty)}
        trackColor="dangerTint"
        height={4}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  quantities: { flex: 1 },
});
