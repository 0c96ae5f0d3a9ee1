import { StyleSheet } from 'react-native';
import { evaluateLine } from '../../domain/orderValidation';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Column from '../Column';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';
import StatRow from '../StatRow';
import TextField from '../TextField';
import { formatTaxRate, formatUnitName, getFieldText } from './orderLabels';

const MAX_NUMBER_LENGTH = 20;
const DISCOUNT_TYPES = [
  { value: 'amount', title: 'Amount' },
  { value: 'pct', title: '%' },
  { value: 'units', title: 'Units' },
];

/** Edits a draft line. Every keystroke is stored, so closing the sheet loses nothing. */
export default function LineDetailsSheet({ line, lineActions, onClose }) {
  const formatter = useFormatter();
  const { errors, totals } = evaluateLine(line);
  const formatTotal = (field) => (totals ? formatter.formatMoney(totals[field]) : '–');
  const discountLabels = {
    amount: 'Discount amount',
    pct: 'Discount in %',
    units: `Free ${line.unit}s`,
  };

  const getFieldProps = (field) => ({
    value: getFieldText(line, field, formatter),
    error: errors[field],
    onChangeText: (text) => lineActions.typeField(line.id, field, text),
    inputMode: 'decimal',
    maxLength: MAX_NUMBER_LENGTH,
    selectTextOnFocus: true,
  });

  const footer = (
    <>
      <StatRow
        stats={[
          { name: 'Discount', value: formatTotal('discount') },
          { name: 'Net', value: formatTotal('net') },
          { name: `Tax ${formatTaxRate(line.taxRate, formatter)}`, value: formatTotal('tax') },
        ]}
      />
      <Button title="Done" onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={line.productName}
      subtitle={joinDetails(line.productCode, formatUnitName(line))}
      footer={footer}
      onClose={onClose}
    >
      {Boolean(line.promo) && (
        <Banner
          tone="promotion"
          icon="pricetag"
          message={`Promotion: ${line.promo}. Enter it as the discount.`}
        />
      )}
      <Row gap="md" align="flex-start">
        <TextField label="Quantity" style={styles.field} {...getFieldProps('qty')} />
        <TextField
          label={`Price per ${line.unit}`}
          style={styles.field}
          {...getFieldProps('price')}
        />
      </Row>
      <Column gap="xs">
        <AppText variant="label">Discount as</AppText>
        <SegmentedControl
          label="Discount as"
          options={DISCOUNT_TYPES}
          value={line.discountType}
          onChange={(discountType) => lineActions.changeDiscountType(line.id, discountType)}
        />
      </Column>
      <TextField
        label={discountLabels[line.discountType]}
        placeholder="0"
        {...getFieldProps('discountValue')}
      />
      <TextField
        label="Line note"
        placeholder="For the warehouse or the driver"
        value={line.note}
        onChangeText={(note) => lineActions.setNote(line.id, note)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
