import { useNavigation } from '@react-navigation/native';

import { describePaymentMethods } from '../../domain/receipts';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import IconTile from '../IconTile';
import StatusBadge from '../StatusBadge';
import AmountCard from './AmountCard';

export default function ReceiptCard({ receipt, title }) {
  const navigation = useNavigation();
  const { formatMoney, formatTime } = useFormatter();
  return (
    <AmountCard
      leading={<IconTile icon="wallet" tone={receipt.isEffective ? 'success' : 'neutral'} />}
      title={title}
      detail={
        <AppText variant="detail" color="textSecondary">
          {joinDetails(formatTime(receipt.createdAt), describePaymentMethods(receipt))}
        </AppText>
      }
      amount={formatMoney(receipt.total)}
      note={<StatusBadge status={receipt.status} resolution={receipt.resolution} />}
      onPress={() => navigation.navigate('Receipt', { receiptId: receipt.id })}
    />
  );
}
