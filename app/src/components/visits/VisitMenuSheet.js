import { listCustomerVisits } from '../../db/visitQueries';
import { isCustomerDue } from '../../domain/visitSchedule';
import useLocalQuery from '../../hooks/useLocalQuery';
import useToday from '../../hooks/useToday';
import useVisitActions from '../../hooks/useVisitActions';
import MenuSheet from '../MenuSheet';

/** What a seller can do about a customer's visit on `date`. */
export default function VisitMenuSheet({ customer, date, onNoSale, onPickDate, onClose }) {
  const today = useToday();
  const { planVisits, removeVisit, formatDay } = useVisitActions();
  const query = useLocalQuery(listCustomerVisits, {
    customerId: customer.id,
    from: date < today ? date : today,
  });
  if (query.isLoading) return null;

  const findVisit = (outcome, visitDate) =>
    query.data?.find((visit) => visit.outcome === outcome && visit.date === visitDate);
  const noSaleVisit = findVisit('noSale', date);
  const plannedVisit = findVisit('planned', date);
  const createAddAction = (visitDate) =>
    !isCustomerDue(customer, visitDate) &&
    !findVisit('planned', visitDate) && {
      title: `Add to ${formatDay(visitDate)}`,
      icon: 'add-circle-outline',
      onPress: () => planVisits([customer], visitDate),
    };

  return (
    <MenuSheet
      title={customer.name}
      subtitle="Visit options"
      onClose={onClose}
      actions={[
        date <= today && {
          title: noSaleVisit ? 'Change no sale' : 'No sale',
          subtitle: noSaleVisit?.reason ?? 'Mark as visited, with a reason',
          icon: 'checkmark-circle-outline',
          onPress: () => onNoSale(noSaleVisit),
        },
        createAddAction(date),
        date !== today && createAddAction(today),
        { title: 'Add to another day', icon: 'calendar-outline', onPress: onPickDate },
        plannedVisit && {
          title: `Remove from ${formatDay(date)}`,
          icon: 'remove-circle-outline',
          isDestructive: true,
          onPress: () => removeVisit(customer, plannedVisit),
        },
      ]}
    />
  );
}
