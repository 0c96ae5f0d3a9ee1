import { StyleSheet } from 'react-native';
import { evaluateLine } from '../../domain/orderValidation';
import useFormatter from '../../hooks/useFormatter';
import useLineField from '../../hooks/useLineField';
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
import { formatTaxRate, formatUnitName } from './orderLabels';

const DISCOUNT_TYPES = [
  { value: 'amount', title: 'Amount' },
  { value: 'pct', title: '%' },
  { value: 'units', title: 'Units' },
];

function NumberField({ line, field, lineActions, ...fieldProps }) {
  const inputProps = useLineField({ line, field, lineActions });
  return <TextField error={evaluateLine(line).errors[field]} {...inputProps} {...fieldProps} />;
}

/** Edits a draft line. Every keystroke is stored, so closing the sheet loses nothing. */
export default function LineDetailsSheet({ line, lineActions, onClose }) {
  const formatter = useFormatter();
  const { totals } = evaluateLine(line);
  const formatTotal = (field) => (totals ? formatter.formatMoney(totals[field]) : '–');
  const discountLabels = {
    amount: 'Discount amount',
    pct: 'Discount in %',
    units: `Free ${line.unit}s`,
  };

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
        <NumberField
          label="Quantity"
          style={styles.field}
          field="qty"
          line={line}
          lineActions={lineActions}
        />
        <NumberField
          label={`Price per ${line.unit}`}
          style={styles.field}
          field="price"
          line={line}
          lineActions={lineActions}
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
      <NumberField
        label={discountLabels[line.discountType]}
        placeholder="0"
        field="discountValue"
        line={line}
        lineActions={lineActions}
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
