import { Messages } from '../../constants/messages';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Button from '../Button';
import Row from '../Row';

export default function CollectionFooter({ form, isSaving, onConfirm }) {
  const { formatMoney } = useFormatter();
  const problemMessages = {
    locked: Messages.receiptLocked,
    settled: 'These debts have just been settled.',
    noDebt: 'Select at least one debt.',
    invalidPayment: 'Correct the payment amount.',
    zeroTotal: 'Enter an amount greater than zero.',
    overpayment: `That is ${formatMoney(form.excess)} more than the ${formatMoney(form.selectedTotal)} selected.`,
  };
  const figures = { Selected: form.selectedTotal, 'Left to pay': form.leftToPay };

  return (
    <>
      {form.problem ? (
        <AppText role="alert" variant="value" color="danger">
          {problemMessages[form.problem]}
        </AppText>
      ) : (
        <Row wrap justify="space-between">
          {Object.entries(figures).map(([name, amount]) => (
            <AppText key={name} variant="detail" color="textSecondary">
              {name} <AppText variant="label">{formatMoney(amount)}</AppText>
            </AppText>
          ))}
        </Row>
      )}
      <Button
        title={form.problem ? 'Confirm' : `Confirm ${formatMoney(form.total)}`}
        icon="checkmark"
        variant="success"
        disabled={Boolean(form.problem)}
        isLoading={isSaving}
        onPress={onConfirm}
      />
    </>
  );
}
