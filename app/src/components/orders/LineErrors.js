import { evaluateLine } from '../../domain/orderValidation';
import AppText from '../AppText';

const FIELD_PREFIXES = { qty: '', price: 'Price: ', discountValue: 'Discount: ' };

/** The messages of a line's invalid fields. */
export default function LineErrors({ line }) {
  return Object.entries(evaluateLine(line).errors).map(([field, message]) => (
    <AppText key={field} role="alert" variant="detail" color="danger">
      {FIELD_PREFIXES[field] + message}
    </AppText>
  ));
}
