import { StyleSheet } from 'react-native';
import BackHeader from '../components/BackHeader';
import Button from '../components/Button';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import List from '../components/List';
import OrderRow from '../components/orders/OrderRow';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import { Spacing } from '../constants/theme';
import { getCustomerOrders } from '../db/orderQueries';
import useLocalQuery from '../hooks/useLocalQuery';
import useSession from '../hooks/useSession';

export default function CustomerOrdersScreen({ route, navigation }) {
  const { customerId } = route.params;
  const { isManager } = useSession();
  const query = useLocalQuery(getCustomerOrders, { customerId });
  const customer = query.data?.customer;
  const hasDraft = query.data?.orders[0]?.status === 'Draft';
  const footer = !isManager && customer && (
    <Button
      title={hasDraft ? 'Continue order' : 'New order'}
      icon="add"
      onPress={() => navigation.navigate('OrderEditor', { customerId })}
    />
  );

  return (
    <Screen header={<BackHeader title="Orders" subtitle={customer?.name} />} footer={footer}>
      <QueryContent query={query}>
        {({ orders }) => (
          <List
            isRefreshable
            data={orders}
            empty={
              <EmptyState
                icon="cart-outline"
                title="No orders yet"
                message="Orders taken with Routebook appear here. Earlier sales are in History."
              />
            }
            renderItem={({ item }) => (
              <Card style={styles.card}>
                <OrderRow order={item} customerId={customerId} />
              </Card>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.xs },
});
