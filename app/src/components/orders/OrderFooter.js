import Button from '../Button';
import Row from '../Row';

/** The next steps for a saved order in its status. */
export default function OrderFooter({ order, actions, canRequestCorrection, onRequestCorrection }) {
  const { editOrder, resendOrder, deleteOrder, repeatOrder } = actions;

  if (!order.isEditable) {
    return (
      <Row align="stretch">
        {canRequestCorrection && (
          <Button
            title="Request correction"
            variant="secondary"
            flex={4}
            onPress={onRequestCorrection}
          />
        )}
        <Button title="Repeat" label="Repeat order" icon="repeat" flex={3} onPress={repeatOrder} />
      </Row>
    );
  }
  return (
    <Row align="stretch">
      <Button
        label={order.wasSent ? 'Discard order' : 'Delete order'}
        icon="trash-outline"
        variant="dangerSecondary"
        onPress={deleteOrder}
      />
      {order.status === 'Rejected' && (
        <Button title="Send again" variant="secondary" flex onPress={resendOrder} />
      )}
      <Button title="Edit order" flex onPress={editOrder} />
    </Row>
  );
}
