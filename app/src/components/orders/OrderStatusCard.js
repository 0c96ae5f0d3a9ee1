import { StyleSheet } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import { sumDecimals } from '../../utils/decimal';
import Banner from '../Banner';
import Card from '../Card';
import Divider from '../Divider';
import ListRow from '../ListRow';
import RejectionBanner from '../RejectionBanner';
import StatRow from '../StatRow';
import { getDifferingErpTotal } from './orderLabels';

const PRESENTATIONS = {
  Ready: {
    icon: 'cloud-upload-outline',
    tone: 'warning',
    title: 'Ready to send',
    subtitle: 'You can edit it until it is sent.',
  },
  Sending: { icon: 'sync', title: 'Sending', subtitle: 'The next sync confirms that it arrived.' },
  Sent: { icon: 'paper-plane', title: 'Sent', subtitle: 'Waiting for the ERP’s answer.' },
  Accepted: { icon: 'checkmark', tone: 'success', title: 'Accepted' },
  Rejected: {
    icon: 'alert-circle',
    tone: 'danger',
    title: 'Rejected',
    subtitle: 'It will not be delivered as it is.',
  },
  discarded: {
    icon: 'trash-outline',
    tone: 'neutral',
    title: 'Discarded',
    subtitle: 'It will not be delivered.',
  },
};

/** Where an order stands, its dates and total, and the ERP's answer. */
export default function OrderStatusCard({ order }) {
  const { formatDate, formatMoney } = useFormatter();
  const total = sumDecimals([order.totalNet, order.totalTax]);
  const erpTotal = getDifferingErpTotal(order);
  const isRejected = order.status === 'Rejected' && !order.resolution;
  const erpNumberText =
    order.erpNumber && `ERP number ${order.erpNumber}${order.isInvoiced ? ' · Invoiced' : ''}`;

  return (
    <Card tone={isRejected ? 'danger' : undefined}>
      <ListRow
        subtitle={erpNumberText}
        {...PRESENTATIONS[order.resolution ?? order.status]}
        style={styles.status}
      />
      {isRejected && <RejectionBanner record={order} icon={null} />}
      {erpTotal && (
        <Banner
          message={`The ERP booked ${formatMoney(erpTotal)}; this order was taken at ${formatMoney(total)}.`}
        />
      )}
      <Divider />
      <StatRow
        stats={[
          { name: 'Total', value: formatMoney(total) },
          { name: 'Ordered', value: formatDate(order.date, 'weekday') },
          { name: 'Delivery', value: formatDate(order.deliveryDate, 'weekday') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: 0 },
});
