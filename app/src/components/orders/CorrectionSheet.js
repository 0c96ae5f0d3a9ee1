import { getRecordCustomer } from '../../domain/recordCustomer';
import useFormatter from '../../hooks/useFormatter';
import RemarkSheet from '../remarks/RemarkSheet';
import { formatCorrectionRequest } from './orderLabels';

/** A remark for the office, prefilled with the number of an order that can no longer be edited. */
export default function CorrectionSheet({ order, onClose }) {
  const formatter = useFormatter();
  return (
    <RemarkSheet
      customer={getRecordCustomer(order)}
      initialText={formatCorrectionRequest(order, formatter)}
      onClose={onClose}
    />
  );
}
