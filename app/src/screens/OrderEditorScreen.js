import BackHeader from '../components/BackHeader';
import EmptyState from '../components/EmptyState';
import OrderEditor from '../components/orders/OrderEditor';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import { getOrderEditorData } from '../db/orderQueries';
import useEditorData from '../hooks/useEditorData';
import useLocalQuery from '../hooks/useLocalQuery';
import useToday from '../hooks/useToday';

function canOpenEditor({ customer, savedOrder, storedDraft }, orderId) {
  if (orderId) return savedOrder !== null && (savedOrder.isEditable || storedDraft !== null);
  return customer !== null || storedDraft !== null;
}

/** Edits the saved order `orderId`, else the customer's new order, starting from `repeatOrderId`. */
export default function OrderEditorScreen({ route, navigation }) {
  const { customerId, orderId, repeatOrderId } = route.params;
  const today = useToday();
  const query = useLocalQuery(getOrderEditorData, { customerId, orderId, repeatOrderId, today });
  const editorData = useEditorData(
    query.data,
    (data, isOpen) => isOpen || canOpenEditor(data, orderId),
  );
  if (editorData) return <OrderEditor data={editorData} />;

  return (
    <Screen header={<BackHeader title="Order" />}>
      <QueryContent query={query}>
        {({ savedOrder }) =>
          savedOrder ? (
            <EmptyState
              icon="lock-closed-outline"
              title="This order can no longer be edited"
              message="Open it to see its status or to request a correction."
              actionLabel="Open order"
              onAction={() => navigation.popTo('Order', { orderId })}
            />
          ) : (
            <EmptyState
              icon="cart-outline"
              title={
                orderId ? 'This order no longer exists' : 'This customer is no longer on your list'
              }
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
