import EmptyState from '../EmptyState';

export default function NoOpenDebts({
  message = 'There is nothing to collect from this customer.',
  ...props
}) {
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="No open debts"
      message={message}
      {...props}
    />
  );
}
