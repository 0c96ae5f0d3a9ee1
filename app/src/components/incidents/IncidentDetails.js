import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Divider from '../Divider';
import LinkCard from '../LinkCard';
import ScrollContent from '../ScrollContent';
import DifferenceStats from './DifferenceStats';
import IncidentStatusBadge from './IncidentStatusBadge';
import QuantityComparison from './QuantityComparison';

export default function IncidentDetails({ incident }) {
  const { formatDate } = useFormatter();
  const {
    customerId,
    productId,
    order,
    invoiceNo,
    date,
    note,
    status,
    rejectionReason,
    resolution,
  } = incident;
  const links = [
    order && {
      screen: 'Order',
      params: { orderId: order.id },
      icon: 'cart',
      title: 'Order',
      subtitle: joinDetails(order.erpNumber, formatDate(order.date, 'medium')),
    },
    {
      screen: 'Customer',
      params: { customerId, tab: 'incidents' },
      icon: 'storefront',
      title: 'Customer',
      subtitle: incident.customerName,
    },
    productId && {
      screen: 'History',
      params: { customerId, productId },
      icon: 'stats-chart',
      title: 'Statistics',
      subtitle: 'What this customer buys of the item',
    },
  ];

  return (
    <ScrollContent isRefreshable>
      {status === 'Rejected' && !resolution && (
        <Banner
          tone="danger"
          message={rejectionReason || 'The office did not accept this incident.'}
        />
      )}
      <Card
        title={incident.productName}
        accessory={<IncidentStatusBadge incident={incident} />}
        gap="md"
      >
        <QuantityComparison differences={incident} />
        <DifferenceStats differences={incident} />
        <AppText variant="caption" color="textSecondary">
          Each difference is delivered minus sold, without tax.
        </AppText>
      </Card>
      <Card title="Details">
        <DetailRow name="Date" value={date && formatDate(date, 'medium')} />
        <DetailRow name="Recorded by" value={incident.authorName ?? 'The office'} />
        {invoiceNo && <DetailRow name="Invoice" value={invoiceNo} />}
        {!order && !invoiceNo && !incident.authorName && (
          <DetailRow name="Order" value={incident.orderId} />
        )}
        {Boolean(note) && (
          <>
            <Divider />
            <AppText selectable>{note}</AppText>
          </>
        )}
      </Card>
      <LinkCard links={links} />
    </ScrollContent>
  );
}
