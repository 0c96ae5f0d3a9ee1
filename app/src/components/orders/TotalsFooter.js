import { StyleSheet } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Button from '../Button';
import Column from '../Column';
import Row from '../Row';

/** An order's total beside the screen's main button. `caption` replaces the net and tax. */
export default function TotalsFooter({ totals, caption, ...buttonProps }) {
  const { formatMoney } = useFormatter();
  return (
    <Row wrap>
      <Column style={styles.totals}>
        <AppText variant="caption" color="textSecondary">
          {caption ?? `Net ${formatMoney(totals.net)} · Tax ${formatMoney(totals.tax)}`}
        </AppText>
        <AppText aria-label={`Total ${formatMoney(totals.total)}`} variant="title">
          {formatMoney(totals.total)}
        </AppText>
      </Column>
      <Button icon="checkmark" style={styles.button} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { flexGrow: 1, maxWidth: '100%' },
  button: { flexGrow: 1, minWidth: 100 },
});
