import { listCustomerRemarks } from '../../db/customerQueries';
import useGuardedAction from '../../hooks/useGuardedAction';
import useLocalQuery from '../../hooks/useLocalQuery';
import useRemarkActions from '../../hooks/useRemarkActions';
import useSession from '../../hooks/useSession';
import useToday from '../../hooks/useToday';
import EmptyState from '../EmptyState';
import List from '../List';
import QueryContent from '../QueryContent';
import RemarkCard from './RemarkCard';

export default function CustomerRemarksTab({ customer, onOpenEditor }) {
  const { isManager } = useSession();
  const today = useToday();
  const query = useLocalQuery(listCustomerRemarks, { customerId: customer.id });
  const [deleteRemark] = useGuardedAction(useRemarkActions().deleteRemark);
  return (
    <QueryContent query={query}>
      {(remarks) => (
        <List
          data={remarks}
          renderItem={({ item }) => (
            <RemarkCard
              remark={item}
              today={today}
              onEdit={() => onOpenEditor(item.id)}
              onDelete={() => deleteRemark(item.id)}
            />
          )}
          empty={
            <EmptyState
              icon="chatbubble-outline"
              title="No remarks yet"
              message={
                isManager
                  ? 'Remarks appear here after the seller syncs.'
                  : 'Note what to remember for the next visit. Your office sees it too.'
              }
              actionLabel={!isManager && 'Write a remark'}
              onAction={() => onOpenEditor()}
            />
          }
        />
      )}
    </QueryContent>
  );
}
