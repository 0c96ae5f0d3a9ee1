import BackHeader from '../components/BackHeader';
import EmptyState from '../components/EmptyState';
import OrderDetails from '../components/orders/OrderDetails';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import { getOrderDetails } from '../db/orderQueries';
import useLocalQuery from '../hooks/useLocalQuery';

export default function OrderScreen({ route, navigation }) {
  const query = useLocalQuery(getOrderDetails, { orderId: route.params.orderId });
  if (query.data) return <OrderDetails {...query.data} />;

  return (
    <Screen header={<BackHeader title="Order" />}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="cart-outline"
            title="This order is not on this phone"
            message="It was deleted, or it belongs to another seller."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
