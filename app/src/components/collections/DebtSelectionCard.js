import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import { isPayable } from '../../domain/paymentAllocation';
import useFormatter from '../../hooks/useFormatter';
import Button from '../Button';
import Card from '../Card';
import DetailRow from '../DetailRow';
import DividedList from '../DividedList';
import DebtSelectionRow from './DebtSelectionRow';

export default function DebtSelectionCard({ customerId, debts, form }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const payableDebts = debts.filter(isPayable);
  const creditNotes = debts.filter((debt) => !isPayable(debt));
  const isSelected = (debt) => form.selectedIds.includes(debt.id);
  const areAllSelected = payableDebts.every(isSelected);

  const selectAllButton = (
    <Button
      title={areAllSelected ? 'Select none' : 'Select all'}
      variant="text"
      size="small"
      onPress={() => form.selectDebts(areAllSelected ? [] : payableDebts.map(({ id }) => id))}
    />
  );

  return (
    <Card title="Open debts" accessory={selectAllButton} gap="none" style={styles.card}>
      <DividedList>
        {payableDebts.map((debt) => {
          const allocation = form.allocations.find(({ debtId }) => debtId === debt.id);
          return (
            <DebtSelectionRow
              key={debt.id}
              debt={debt}
              isSelected={isSelected(debt)}
              allocation={allocation}
              isUnpaid={isSelected(debt) && !form.problem && !allocation}
              onToggle={() => form.toggleDebt(debt.id)}
              onOpen={() => navigation.navigate('Invoice', { customerId, debtId: debt.id })}
            />
          );
        })}
        {creditNotes.map(({ id, invoiceNo, outstanding }) => (
          <DetailRow
            key={id}
            name={`Credit note ${invoiceNo}`}
            value={formatMoney(outstanding)}
            color="success"
            style={styles.creditNote}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.xs },
  creditNote: { paddingVertical: Spacing.md },
});
