import useFormatter from '../../hooks/useFormatter';
import RemarkSheet from '../remarks/RemarkSheet';
import { formatCorrectionRequest } from './orderLabels';

/** A remark for the office, prefilled with the number of an order that can no longer be edited. */
export default function CorrectionSheet({ order, onClose }) {
  const formatter = useFormatter();
  const customer = { id: order.customerId, code: order.customerCode, name: order.customerName };
  return (
    <RemarkSheet
      customer={customer}
      initialText={formatCorrectionRequest(order, formatter)}
      onClose={onClose}
    />
  );
}
