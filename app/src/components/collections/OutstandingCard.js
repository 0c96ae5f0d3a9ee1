import { useNavigation } from '@react-navigation/native';

import useFormatter from '../../hooks/useFormatter';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../AppText';
import AmountCard from './AmountCard';
import DueDateText from './DueDateText';

export default function OutstandingCard({ customer }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { id, code, name, openCount, openDebt, oldestDueDate } = customer;

  return (
    <AmountCard
      title={name}
      detail={
        <AppText variant="detail" color="textSecondary">
          {joinDetails(code, openCount > 0 ? formatCount(openCount, 'invoice') : 'In credit')}
        </AppText>
      }
      amount={formatMoney(openDebt)}
      note={oldestDueDate && <DueDateText dueDate={oldestDueDate} />}
      onPress={() => navigation.navigate('Customer', { customerId: id, tab: 'debts' })}
    />
  );
}
