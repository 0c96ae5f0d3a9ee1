import { listCustomerAlerts } from '../../domain/customerAlerts';
import { describeFrequency } from '../../domain/visitSchedule';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import Badge from '../Badge';
import AlertBadges from '../customers/AlertBadges';
import CustomerCard from '../customers/CustomerCard';
import IconTile from '../IconTile';
import Row from '../Row';

/** A row of listDueCustomers, with the outcome of its visit on `date` and its alerts. */
export default function StopCard({ customer, date, localTime, searchText, onOpenMenu }) {
  const { formatMoney } = useFormatter();
  const { isVisited, isScheduled, sold, collected, noSaleReason } = customer;
  const alerts = listCustomerAlerts(customer, { ...localTime, date });
  const showsNoSale = noSaleReason !== null && !sold;
  const hasBadges = alerts.length > 0 || showsNoSale || Boolean(collected);
  return (
    <CustomerCard
      customer={customer}
      searchText={searchText}
      leading={
        <Row
          accessible
          role="img"
          aria-label={isVisited ? 'Visited' : `Stop ${customer.stopNumber}`}
        >
          {isVisited ? (
            <IconTile icon="checkmark" tone="success" />
          ) : (
            <IconTile text={customer.stopNumber} />
          )}
        </Row>
      }
      details={joinDetails(
        customer.code,
        customer.town,
        isScheduled ? describeFrequency(customer.frequencyWeeks) : 'Extra visit',
      )}
      amount={sold && formatMoney(sold)}
      amountColor="success"
      amountLabel="sold"
      onOpenMenu={onOpenMenu}
      badges={
        hasBadges && (
          <>
            {collected && (
              <Badge text={`${formatMoney(collected)} collected`} icon="wallet" tone="success" />
            )}
            {showsNoSale && (
              <Badge text={joinDetails('No sale', noSaleReason)} icon="remove-circle" />
            )}
            <AlertBadges alerts={alerts} today={localTime.today} />
          </>
        )
      }
    />
  );
}
