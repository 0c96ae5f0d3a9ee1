import { deleteEditableRecord, saveVisits } from '../db/editableRecords';
import { formatCount } from '../utils/text';
import useDialogs from './useDialogs';
import useFormatter from './useFormatter';
import useGuardedAction from './useGuardedAction';
import useRecordFactory from './useRecordFactory';
import useServices from './useServices';
import useSession from './useSession';
import useToday from './useToday';

/** Returns guarded actions that write visits and confirm them with a toast. */
export default function useVisitActions() {
  const { database } = useSession();
  const { clock, haptics } = useServices();
  const { showToast } = useDialogs();
  const { formatDate } = useFormatter();
  const createRecord = useRecordFactory();
  const today = useToday();
  const formatDay = (date) => (date === today ? 'today' : formatDate(date, 'weekday'));

  async function createVisits(customers, { date, outcome, reason }) {
    const visits = customers.map((customer) => createRecord(customer, { date, outcome, reason }));
    await saveVisits(database, visits);
    haptics.notifySuccess();
  }

  const [planVisits] = useGuardedAction(async (customers, date) => {
    await createVisits(customers, { date, outcome: 'planned', reason: '' });
    const subject =
      customers.length === 1 ? customers[0].name : formatCount(customers.length, 'customer');
    showToast({ message: `${subject} added to ${formatDay(date)}` });
  });

  const [recordNoSale] = useGuardedAction(async (customer, { date, reason, onSaved }) => {
    await createVisits([customer], { date, outcome: 'noSale', reason });
    showToast({ message: 'Visit saved as no sale' });
    onSaved();
  });

  // A deletion is final on the server, so Undo saves the visit under a new id.
  const [restoreVisit] = useGuardedAction((customer, visit) => createVisits([customer], visit));

  const [removeVisit] = useGuardedAction(async (customer, visit) => {
    const updatedAt = clock.now().toISOString();
    await deleteEditableRecord(database, { kind: 'visit', id: visit.id, updatedAt });
    showToast({
      message:
        visit.outcome === 'planned'
          ? `${customer.name} removed from ${formatDay(visit.date)}`
          : 'No sale removed',
      actionLabel: 'Undo',
      onAction: () => restoreVisit(customer, visit),
    });
  });

  return { planVisits, recordNoSale, removeVisit, formatDay };
}
