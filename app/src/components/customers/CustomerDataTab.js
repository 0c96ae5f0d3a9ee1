import { formatAddress } from '../../domain/contactLinks';
import { hasCoordinates } from '../../domain/coordinates';
import { listNextVisitDates } from '../../domain/visitSchedule';
import useFormatter from '../../hooks/useFormatter';
import useSession from '../../hooks/useSession';
import useToday from '../../hooks/useToday';
import Card from '../Card';
import DetailRow from '../DetailRow';
import CustomerOrdersCard from '../orders/CustomerOrdersCard';
import ScrollContent from '../ScrollContent';
import CustomerVisitBanners from '../visits/CustomerVisitBanners';
import CustomerSummary from './CustomerSummary';

const NEXT_VISIT_COUNT = 3;

/** `isCompact` adds what the compact header leaves out or shortens. */
export default function CustomerDataTab({ customer, isCompact }) {
  const { isManager } = useSession();
  const { formatDate, formatMoney } = useFormatter();
  const today = useToday();
  const nextVisits = listNextVisitDates(customer, today, NEXT_VISIT_COUNT).map((date) =>
    date === today ? 'Today' : formatDate(date),
  );
  return (
    <ScrollContent>
      {isCompact && (
        <Card>
          <CustomerSummary customer={customer} />
        </Card>
      )}
      <CustomerVisitBanners customer={customer} />
      <CustomerOrdersCard customer={customer} />
      <Card title="Postal">
        {isCompact && <DetailRow name="Name" value={customer.name} />}
        <DetailRow name="Address" value={formatAddress(customer)} />
        <DetailRow name="Phone" value={customer.phone} />
        <DetailRow name="E-mail" value={customer.email} />
        {!hasCoordinates(customer) && <DetailRow name="Map" value="Not placed" />}
      </Card>
      <Card title="Logistics">
        <DetailRow name="Open hours" value={customer.openHours} />
        <DetailRow name="Next visits" value={nextVisits.join(', ') || 'No visit planned'} />
        <DetailRow name="Route" value={customer.routeName} />
        {isManager && (
          <DetailRow name="Seller" value={customer.sellerName ?? customer.sellerCode} />
        )}
        <DetailRow name="Delivery" value={customer.deliveryNotes} />
      </Card>
      <Card title="Fiscal">
        <DetailRow name="Legal name" value={customer.legalName} />
        <DetailRow name="Tax ID" value={customer.taxId} />
        <DetailRow name="Payment terms" value={customer.paymentTerms} />
        <DetailRow
          name="Credit limit"
          value={customer.creditLimit === null ? 'No limit' : formatMoney(customer.creditLimit)}
        />
        <DetailRow name="Price list" value={customer.priceListName ?? 'Standard prices'} />
      </Card>
    </ScrollContent>
  );
}
