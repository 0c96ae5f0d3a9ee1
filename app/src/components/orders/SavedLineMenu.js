import { useNavigation } from '@react-navigation/native';
import MenuSheet from '../MenuSheet';

export default function SavedLineMenu({ order, line, canReportIncident, onClose }) {
  const navigation = useNavigation();
  const params = { customerId: order.customerId, productId: line.productId };
  const actions = [
    canReportIncident && {
      title: 'Report incident',
      subtitle: 'The delivery differed from this line',
      icon: 'warning-outline',
      onPress: () => navigation.navigate('IncidentEditor', { ...params, orderId: order.id }),
    },
    {
      title: 'Product sheet',
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('Product', params),
    },
    {
      title: 'Statistics',
      icon: 'stats-chart-outline',
      onPress: () => navigation.navigate('History', params),
    },
  ];
  return (
    <MenuSheet
      title={line.productName}
      subtitle={line.productCode}
      actions={actions}
      onClose={onClose}
    />
  );
}
