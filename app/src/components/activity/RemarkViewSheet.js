import { useNavigation } from '@react-navigation/native';

import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import AppText from '../AppText';
import Button from '../Button';
import Row from '../Row';
import Sheet from '../Sheet';
import StatusBadge from '../StatusBadge';
import { RECORD_PRESENTATION } from '../sync/recordPresentation';

/** Shows a sent remark. The customer's Remarks tab is where it can still be changed. */
export default function RemarkViewSheet({ remark, onClose }) {
  const navigation = useNavigation();
  const { formatInstant } = useFormatter();
  const today = useToday();

  function openCustomerRemarks() {
    onClose();
    navigation.navigate(...RECORD_PRESENTATION.remark.getDetailRoute(remark));
  }

  return (
    <Sheet
      title="Remark"
      subtitle={remark.customerName}
      footer={
        <Button
          title="See the customer's remarks"
          variant="secondary"
          onPress={openCustomerRemarks}
        />
      }
      onClose={onClose}
    >
      <AppText selectable>{remark.text}</AppText>
      <Row wrap justify="space-between">
        <AppText variant="detail" color="textSecondary">
          {formatInstant(remark.createdAt, today)}
        </AppText>
        <StatusBadge status={remark.status} />
      </Row>
    </Sheet>
  );
}
