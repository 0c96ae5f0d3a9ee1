import { listCustomerAlerts } from '../../domain/customerAlerts';
import { listNextVisitDates } from '../../domain/visitSchedule';
import useFormatter from '../../hooks/useFormatter';
import { getInitials, joinDetails } from '../../utils/text';
import Badge from '../Badge';
import IconTile from '../IconTile';
import AlertBadges from './AlertBadges';
import CustomerCard from './CustomerCard';

/** A search result, with the customer's next visit and open debt. */
export default function PortfolioCard({ customer, searchText, localTime, onOpenMenu }) {
  const { formatMoney, formatRelativeDate } = useFormatter();
  const { today } = localTime;
  const [nextDate] = listNextVisitDates(customer, today, 1);
  const nextVisit = nextDate && formatRelativeDate(nextDate, today, 'weekday');
  return (
    <CustomerCard
      customer={customer}
      searchText={searchText}
      leading={<IconTile text={getInitials(customer.name)} size={42} isRound />}
      details={joinDetails(customer.code, customer.town)}
      amount={customer.openDebt !== '0.00' && formatMoney(customer.openDebt)}
      amountColor={customer.overdue === '0.00' ? 'text' : 'danger'}
      amountLabel="outstanding"
      onOpenMenu={onOpenMenu}
      badges={
        <>
          {nextVisit ? (
            <Badge
              text={nextVisit}
              label={`Next visit: ${nextVisit}`}
              icon="calendar"
              tone="primary"
            />
          ) : (
            <Badge text="No visit planned" icon="calendar-outline" />
          )}
          <AlertBadges
            alerts={listCustomerAlerts(customer, localTime)}
            today={today}
            isAmountHidden
          />
        </>
      }
    />
  );
}
