import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { getCustomerOrders } from '../../db/orderQueries';
import useLocalQuery from '../../hooks/useLocalQuery';
import Button from '../Button';
import Card from '../Card';
import DividedList from '../DividedList';
import OrderRow from './OrderRow';

const RECENT_ORDER_COUNT = 3;

/** The customer's draft and latest orders. Renders nothing when there are none. */
export default function CustomerOrdersCard({ customer }) {
  const navigation = useNavigation();
  const customerId = customer.id;
  const { data } = useLocalQuery(getCustomerOrders, { customerId, limit: RECENT_ORDER_COUNT + 1 });
  if (!data || data.orders.length === 0) return null;

  const allOrdersButton = (
    <Button
      title="See all"
      label="See all orders"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('CustomerOrders', { customerId })}
      style={styles.link}
    />
  );
  return (
    <Card
      title="Recent orders"
      gap="xs"
      accessory={data.orders.length > RECENT_ORDER_COUNT && allOrdersButton}
      style={styles.card}
    >
      <DividedList>
        {data.orders.slice(0, RECENT_ORDER_COUNT).map((order) => (
          <OrderRow key={order.id} order={order} customerId={customerId} />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: Spacing.xs },
  link: { marginVertical: -Spacing.md },
});
