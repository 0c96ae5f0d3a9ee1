import { useState } from 'react';

import { getMissedVisits } from '../../db/visitQueries';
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

/** Counts the route's missed visits and lists them in a sheet. Renders nothing without any. */
export default function MissedVisitsBanner({ routeId }) {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { planVisits } = useVisitActions();
  const { customers, missedCount } = useLocalQuery(getMissedVisits, { today, routeId }).data ?? {};
  const [isOpen, setIsOpen] = useState(false);
  if (!missedCount) return null;

  function addToToday(selectedCustomers) {
    if (selectedCustomers.length === missedCount) setIsOpen(false);
    planVisits(selectedCustomers, today);
  }

  return (
    <>
      <Banner
        message={`${formatCount(missedCount, 'visit')} missed`}
        actionLabel="Review"
        onAction={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Missed visits"
          subtitle={`From the last ${MISSED_VISIT_WINDOW_DAYS} days`}
          onClose={() => setIsOpen(false)}
          footer={
            customers.length > 1 && (
              <Button
                title={`Add these ${customers.length} to today`}
                onPress={() => addToToday(customers)}
              />
            )
          }
        >
          <DividedList>
            {customers.map((customer) => (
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
          {missedCount > customers.length && (
            <AppText variant="detail" color="textSecondary" align="center">
              {`The oldest ${customers.length} of ${missedCount} are shown.`}
            </AppText>
          )}
        </Sheet>
      )}
    </>
  );
}
