import { useNavigation } from '@react-navigation/native';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import { formatCount, joinDetails } from '../../utils/text';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';

/** An entry of `getCustomerOrders`. A draft opens in the editor. */
export default function OrderRow({ order, customerId }) {
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatter();
  const today = useToday();
  const openOrder = () =>
    order.status === 'Draft'
      ? navigation.navigate('OrderEditor', { customerId })
      : navigation.navigate('Order', { orderId: order.id });

  return (
    <ListRow
      title={formatMoney(order.total)}
      subtitle={joinDetails(
        formatRelativeDate(order.date, today),
        formatCount(order.lineCount, 'line'),
        order.erpNumber,
      )}
      trailing={<StatusBadge status={order.status} resolution={order.resolution} />}
      onPress={openOrder}
    />
  );
}
