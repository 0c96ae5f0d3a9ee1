import { StyleSheet } from 'react-native';
import { evaluateLine } from '../../domain/orderValidation';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Column from '../Column';

/** A line's net amount, under its gross amount when there is a discount. */
export default function LineAmount({ line, style }) {
  const { formatMoney } = useFormatter();
  const { totals } = evaluateLine(line);

  return (
    <Column align="flex-end" style={style}>
      {totals && totals.gross !== totals.net && (
        <AppText
          aria-label={`Before discount ${formatMoney(totals.gross)}`}
          variant="caption"
          color="textMuted"
          style={styles.gross}
        >
          {formatMoney(totals.gross)}
        </AppText>
      )}
      <AppText variant="subheading">{totals ? formatMoney(totals.net) : '–'}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  gross: { textDecorationLine: 'line-through' },
});
