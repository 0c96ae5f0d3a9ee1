import { StyleSheet } from 'react-native';

import Card from '../Card';
import DecimalField from '../DecimalField';
import Row from '../Row';
import TextField from '../TextField';
import DifferenceStats from './DifferenceStats';
import QuantityComparison from './QuantityComparison';

const FIELD_LABELS = {
  qty: 'Units delivered',
  net: 'Amount charged',
  discount: 'Discount given',
  missingPromotion: 'Promo missing',
};

/** The figures and the note of a result of useIncidentForm, and the differences that follow. */
export default function DeliveryFields({ form: { getText, setText, errors, differences } }) {
  const getFieldProps = (field) => ({
    value: getText(field),
    error: errors[field],
    onChangeText: (text) => setText(field, text),
  });

  return (
    <>
      <Card title="What arrived, without tax" gap="md">
        <Row wrap gap="md" align="flex-start">
          {Object.entries(FIELD_LABELS).map(([field, label]) => (
            <DecimalField
              key={field}
              label={label}
              style={styles.field}
              {...getFieldProps(field)}
            />
          ))}
        </Row>
        <TextField
          label="Note"
          placeholder="What went wrong?"
          multiline
          {...getFieldProps('note')}
        />
      </Card>
      {differences && (
        <Card title="Differences">
          <QuantityComparison differences={differences} />
          <DifferenceStats differences={differences} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 135 },
});
