import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import Button from '../Button';
import Card from '../Card';
import IconButton from '../IconButton';
import PaymentFields from './PaymentFields';

export default function PaymentCards({ form }) {
  const hasSeveral = form.payments.length > 1;

  return form.payments.map((payment, index) => {
    const name = hasSeveral ? `Payment ${index + 1}` : 'Payment';
    const removeButton = hasSeveral && (
      <IconButton
        icon="trash-outline"
        label={`Remove ${name.toLowerCase()}`}
        color="textSecondary"
        size={20}
        onPress={() => form.removePayment(payment.key)}
        style={styles.remove}
      />
    );
    return (
      <Card key={payment.key} title={name} accessory={removeButton}>
        <PaymentFields
          name={name}
          payment={payment}
          prefillTitle={hasSeveral ? 'Pay the rest' : 'Pay in full'}
          onChange={(changes) => form.updatePayment(payment.key, changes)}
          onPrefill={() => form.prefillPayment(payment.key)}
        />
        {index === form.payments.length - 1 && (
          <Button
            title="Add another payment"
            icon="add-circle-outline"
            variant="text"
            size="small"
            onPress={form.addPayment}
            style={styles.add}
          />
        )}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  remove: { margin: -Spacing.md },
  add: { alignSelf: 'flex-start', marginBottom: -Spacing.sm },
});
