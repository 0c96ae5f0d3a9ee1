import { StyleSheet } from 'react-native';

import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { Spacing } from '../../constants/theme';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Row from '../Row';

const ENTRY_TEXT_INSET = 48;

/** An order line or a payment, under its entry. */
export default function ActivityLineRow({ line }) {
  const { formatMoney, formatNumber } = useFormatter();
  const description = line.method
    ? joinDetails(PAYMENT_METHODS[line.method].name, line.reference)
    : `${formatNumber(line.qty)} × ${line.productName}`;
  return (
    <Row accessible align="flex-start" style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.description}>
        {description}
      </AppText>
      <AppText isNumeric variant="caption" color="textSecondary">
        {formatMoney(line.amount)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: ENTRY_TEXT_INSET, paddingBottom: Spacing.sm },
  description: { flex: 1 },
});
