import { useNavigation } from '@react-navigation/native';

import { isPayable } from '../../domain/paymentAllocation';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import AppText from '../AppText';
import IconTile from '../IconTile';
import AmountCard from './AmountCard';
import DueDateText from './DueDateText';

export default function DebtCard({ customerId, debt }) {
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatter();
  const today = useToday();
  const isOverdue = debt.dueDate < today;
  const renderDetail = (text) => (
    <AppText variant="detail" color="textSecondary">
      {text}
    </AppText>
  );
  const commonProps = {
    title: debt.invoiceNo,
    amount: formatMoney(debt.outstanding),
    onPress: () => navigation.navigate('Invoice', { customerId, debtId: debt.id }),
  };

  if (!isPayable(debt)) {
    return (
      <AmountCard
        {...commonProps}
        leading={<IconTile icon="arrow-undo" tone="success" />}
        detail={renderDetail(`Credit note · ${formatRelativeDate(debt.issueDate, today)}`)}
        amountColor="success"
      />
    );
  }

  const isPartlyPaid = debt.outstanding !== debt.amount;
  return (
    <AmountCard
      {...commonProps}
      leading={<IconTile icon="document-text" tone={isOverdue ? 'danger' : 'primary'} />}
      detail={<DueDateText dueDate={debt.dueDate} />}
      note={
        isPartlyPaid
          ? renderDetail(`left of ${formatMoney(debt.amount)}`)
          : isOverdue && renderDetail(formatRelativeDate(debt.dueDate, today))
      }
    />
  );
}
