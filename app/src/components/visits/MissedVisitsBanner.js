import { useState } from 'react';

import { listMissedVisits } from '../../db/visitQueries';
import { MISSED_VISIT_WINDOW_DAYS } from '../../domain/visitSchedule';
import useFormatter from '../../hooks/useFormatter';
import useLocalQuery from '../../hooks/useLocalQuery';
import useToday from '../../hooks/useToday';
import useVisitActions from '../../hooks/useVisitActions';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import DividedList from '../DividedList';
import ListRow from '../ListRow';
import Sheet from '../Sheet';

// After a holiday a whole route is missed; a sheet is not virtualized.
const MAX_LISTED_COUNT = 40;

/** Counts the route's missed visits and lists them in a sheet. Renders nothing without any. */
export default function MissedVisitsBanner({ routeId }) {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { planVisits } = useVisitActions();
  const customers = useLocalQuery(listMissedVisits, { today, routeId }).data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (customers.length === 0) return null;

  const listedCustomers = customers.slice(0, MAX_LISTED_COUNT);
  function addToToday(selectedCustomers) {
    if (selectedCustomers.length === customers.length) setIsOpen(false);
    planVisits(selectedCustomers, today);
  }

  return (
    <>
      <Banner
        message={`${formatCount(customers.length, 'visit')} missed`}
        actionLabel="Review"
        onAction={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Missed visits"
          subtitle={`Due in the last ${MISSED_VISIT_WINDOW_DAYS} days, with no visit or sale since`}
          onClose={() => setIsOpen(false)}
          footer={
            listedCustomers.length > 1 && (
              <Button
                title={`Add these ${listedCustomers.length} to today`}
                onPress={() => addToToday(listedCustomers)}
              />
            )
          }
        >
          <DividedList>
            {listedCustomers.map((customer) => (
              <ListRow
                key={customer.id}
                title={customer.name}
                subtitle={joinDetails(formatDate(customer.missedDate, 'weekday'), customer.town)}
                trailing={
                  <Button
                    title="Add to today"
                    label={`Add ${customer.name} to today`}
                    variant="secondary"
                    size="small"
                    onPress={() => addToToday([customer])}
                  />
                }
              />
            ))}
          </DividedList>
          {customers.length > MAX_LISTED_COUNT && (
            <AppText variant="detail" color="textSecondary" align="center">
              {`The oldest ${MAX_LISTED_COUNT} of ${customers.length} are shown.`}
            </AppText>
          )}
        </Sheet>
      )}
    </>
  );
}
