import { takesReference } from '../../domain/collection';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Button from '../Button';
import Column from '../Column';
import DecimalField from '../DecimalField';
import TextField from '../TextField';
import PaymentMethodPicker from './PaymentMethodPicker';

const MAX_REFERENCE_LENGTH = 60;

/** The method, amount and reference of one payment. `name` prefixes the field labels. */
export default function PaymentFields({ name, payment, prefillTitle, onChange, onPrefill }) {
  const { currencySymbol } = useFormatter();
  return (
    <Column gap="md">
      <PaymentMethodPicker
        label={`${name} method`}
        value={payment.method}
        onChange={(method) => onChange({ method })}
      />
      <DecimalField
        label={`${name} amount`}
        isLabelHidden
        variant="title"
        value={payment.text}
        error={payment.error}
        onChangeText={(text) => onChange({ text })}
        leading={
          <AppText variant="heading" color="textSecondary">
            {currencySymbol}
          </AppText>
        }
        accessory={
          !payment.isPrefilled && (
            <Button title={prefillTitle} variant="text" size="small" onPress={onPrefill} />
          )
        }
      />
      {takesReference(payment.method) && (
        <TextField
          label={
            payment.method === 'cheque'
              ? 'Cheque number (optional)'
              : 'Transfer reference (optional)'
          }
          value={payment.reference}
          maxLength={MAX_REFERENCE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={(reference) => onChange({ reference })}
        />
      )}
    </Column>
  );
}
