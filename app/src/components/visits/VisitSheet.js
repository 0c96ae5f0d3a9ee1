import { getRecord } from '../../db/records';
import { getRecordCustomer } from '../../domain/recordCustomer';
import useFormatter from '../../hooks/useFormatter';
import useLocalQuery from '../../hooks/useLocalQuery';
import useSession from '../../hooks/useSession';
import useVisitActions from '../../hooks/useVisitActions';
import Banner from '../Banner';
import Button from '../Button';
import DetailRow from '../DetailRow';
import QueryContent from '../QueryContent';
import Sheet from '../Sheet';
import NoSaleSheet from './NoSaleSheet';

/** Shows the visit `visitId`. A seller can change its reason or remove it. */
export default function VisitSheet({ visitId, onClose }) {
  const { isManager } = useSession();
  const { formatDate } = useFormatter();
  const { removeVisit } = useVisitActions();
  const query = useLocalQuery(getRecord, { kind: 'visit', id: visitId });
  const visit = query.data;
  if (query.isLoading) return null;

  const customer = visit && getRecordCustomer(visit);
  const isEditable = !isManager && visit?.isEditable;
  const isNoSale = visit?.outcome === 'noSale';
  if (isEditable && isNoSale && visit.isEffective) {
    return <NoSaleSheet customer={customer} date={visit.date} visit={visit} onClose={onClose} />;
  }

  function deleteVisit() {
    onClose();
    removeVisit(customer, visit);
  }

  return (
    <Sheet
      title={isNoSale ? 'No sale' : 'Extra visit'}
      subtitle={customer?.name}
      onClose={onClose}
      footer={
        isEditable && (
          <Button title="Remove visit" variant="dangerSecondary" onPress={deleteVisit} />
        )
      }
    >
      <QueryContent query={query}>
        {() =>
          visit ? (
            <>
              {visit.status === 'Rejected' && (
                <Banner tone="danger" message={visit.rejectionReason} />
              )}
              <DetailRow name="Date" value={formatDate(visit.date, 'weekday')} />
              {isNoSale && <DetailRow name="Reason" value={visit.reason} />}
            </>
          ) : (
            <Banner tone="neutral" message="This visit has been removed." />
          )
        }
      </QueryContent>
    </Sheet>
  );
}
