import { StyleSheet, View } from 'react-native';

import { Radius } from '../../constants/theme';
import { calculateAgeing } from '../../domain/debtAgeing';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';

const BAND_COLORS = ['primary', 'accent', 'warning', 'danger'];

/** The open amount split by days overdue. `overdue` is the customer's overdue total. */
export default function AgeingCard({ debts, overdue }) {
  const colors = useColors();
  const { formatMoney } = useFormatter();
  const bands = calculateAgeing(debts, useToday())
    .map((band, index) => ({ ...band, backgroundColor: colors[BAND_COLORS[index]] }))
    .filter(({ amount }) => amount !== '0.00');
  if (bands.length === 0) return null;

  const overdueLabel = overdue !== '0.00' && (
    <AppText variant="label" color="danger">{`${formatMoney(overdue)} overdue`}</AppText>
  );

  return (
    <Card title="Ageing" accessory={overdueLabel}>
      <View style={styles.bar}>
        {bands.map(({ name, amount, backgroundColor }) => (
          <View
            key={name}
            style={[styles.segment, { flexGrow: Number(amount), backgroundColor }]}
          />
        ))}
      </View>
      {bands.map(({ name, amount, backgroundColor }) => (
        <Row key={name}>
          <View style={[styles.dot, { backgroundColor }]} />
          <AppText variant="detail" color="textSecondary" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="label" isNumeric>
            {formatMoney(amount)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: Radius.pill, overflow: 'hidden' },
  segment: { minWidth: 4 },
  dot: { width: 10, height: 10, borderRadius: Radius.pill },
  name: { flex: 1 },
});
