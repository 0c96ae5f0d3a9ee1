import { useNavigation } from '@react-navigation/native';
import { discardOrder, requeueOrder } from '../db/orderWrites';
import { RecordLockedError } from '../db/outbox';
import { findDeliveryDateError } from '../domain/orderValidation';
import useDialogs from './useDialogs';
import useGuardedAction from './useGuardedAction';
import useServices from './useServices';
import useSession from './useSession';
import useToday from './useToday';

/** What a seller can do with a saved order. */
export default function useOrderActions(order) {
  const navigation = useNavigation();
  const { database } = useSession();
  const { haptics } = useServices();
  const { requestConfirmation, showToast } = useDialogs();
  const today = useToday();
  const { id: orderId, customerId } = order;

  const editOrder = () => navigation.navigate('OrderEditor', { customerId, orderId });

  const [resendOrder] = useGuardedAction(async () => {
    if (findDeliveryDateError(order, today)) {
      editOrder();
      return;
    }
    await requeueOrder(database, order);
    haptics.notifySuccess();
    showToast({
      message: 'Ready to send again',
      actionLabel: 'Sync',
      onAction: () => navigation.navigate('Sync'),
    });
  });

  const [deleteOrder] = useGuardedAction(async () => {
    const verb = order.wasSent ? 'Discard' : 'Delete';
    const isConfirmed = await requestConfirmation({
      title: `${verb} this order?`,
      message: 'It will not be sent or delivered. This cannot be undone.',
      confirmLabel: verb,
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await discardOrder(database, order);
    } catch (error) {
      if (!(error instanceof RecordLockedError)) throw error;
      showToast({
        message: 'This order has just been sent. Request a correction.',
        tone: 'danger',
      });
      return;
    }
    showToast({ message: order.wasSent ? 'Order discarded' : 'Order deleted' });
    navigation.goBack();
  });

  return {
    editOrder,
    resendOrder,
    deleteOrder,
    repeatOrder: () => navigation.navigate('OrderEditor', { customerId, repeatOrderId: orderId }),
  };
}
