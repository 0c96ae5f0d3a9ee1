import { useState } from 'react';

import { listCustomerVisits } from '../../db/visitQueries';
import useLocalQuery from '../../hooks/useLocalQuery';
import useSession from '../../hooks/useSession';
import useToday from '../../hooks/useToday';
import useVisitActions from '../../hooks/useVisitActions';
import Banner from '../Banner';
import NoSaleSheet from './NoSaleSheet';

/** Today's no-sale visit and the coming one-off visits of a customer. */
export default function CustomerVisitBanners({ customer }) {
  const { isManager } = useSession();
  const today = useToday();
  const { removeVisit, formatDay } = useVisitActions();
  const visits = useLocalQuery(listCustomerVisits, { customerId: customer.id, from: today }).data;
  const [editedVisit, setEditedVisit] = useState(null);
  return (
    <>
      {visits?.map((visit) =>
        visit.outcome === 'noSale' ? (
          <Banner
            key={visit.id}
            tone="success"
            icon="checkmark-circle"
            message={`Visited ${formatDay(visit.date)}, no sale: ${visit.reason}`}
            actionLabel={!isManager && 'Change'}
            onAction={() => setEditedVisit(visit)}
          />
        ) : (
          <Banner
            key={visit.id}
            tone="primary"
            icon="calendar"
            message={`Extra visit ${formatDay(visit.date)}`}
            actionLabel={!isManager && 'Remove'}
            onAction={() => removeVisit(customer, visit)}
          />
        ),
      )}
      {editedVisit && (
        <NoSaleSheet
          customer={customer}
          date={editedVisit.date}
          visit={editedVisit}
          onClose={() => setEditedVisit(null)}
        />
      )}
    </>
  );
}
