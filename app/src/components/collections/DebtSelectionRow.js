import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Badge from '../Badge';
import CheckMark from '../CheckMark';
import Column from '../Column';
import Row from '../Row';
import Touchable from '../Touchable';
import DueDateText from './DueDateText';

/** A debt with its checkbox and the preview of its `allocation`. Tapping the text opens its invoice. */
export default function DebtSelectionRow({
  debt,
  isSelected,
  allocation,
  isUnpaid,
  onToggle,
  onOpen,
}) {
  const { formatMoney } = useFormatter();
  const isSettled = allocation?.remainder === '0.00';

  return (
    <Row gap="none" align="stretch">
      <Touchable
        role="checkbox"
        label={`Collect ${debt.invoiceNo}`}
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isSelected} />
      </Touchable>
      <Touchable onPress={onOpen} style={styles.body}>
        <Column flex gap="xs">
          <AppText variant="bodyStrong">{debt.invoiceNo}</AppText>
          <DueDateText dueDate={debt.dueDate} />
        </Column>
        <Column align="flex-end" gap="xs">
          <AppText variant="bodyStrong">{formatMoney(debt.outstanding)}</AppText>
          {isSettled && <Badge text="Settled" icon="checkmark" tone="success" />}
          {allocation && !isSettled && (
            <Badge text={`${formatMoney(allocation.remainder)} left`} tone="warning" />
          )}
          {isUnpaid && <Badge text="Not reached" />}
        </Column>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { marginLeft: -Spacing.sm, paddingLeft: Spacing.sm - 2, paddingTop: Spacing.sm },
  body: { flex: 1, flexDirection: 'row', gap: Spacing.sm, minHeight: 70, paddingVertical: 10 },
});
