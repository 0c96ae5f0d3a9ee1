import { listIncidents } from '../../db/incidentQueries';
import usePagedQuery from '../../hooks/usePagedQuery';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import List from '../List';
import QueryContent from '../QueryContent';
import DifferenceStats from './DifferenceStats';
import IncidentCard from './IncidentCard';

const getIncidentKey = ({ customerId, id }) => `${customerId}/${id}`;

/** The incidents of `filter`, as listIncidents takes it, under `header` and their totals. */
export default function IncidentList({ filter, header, empty }) {
  const query = usePagedQuery(listIncidents, filter);

  const renderList = ({ rows, totals }) => (
    <List
      isRefreshable
      data={rows}
      keyExtractor={getIncidentKey}
      renderItem={({ item }) => <IncidentCard incident={item} showsCustomer={!filter.customerId} />}
      header={
        <>
          {header}
          {rows.length > 1 && (
            <Card
              title={formatCount(totals.rowCount, filter.isOpenOnly ? 'open incident' : 'incident')}
              gap="xs"
            >
              <AppText variant="caption" color="textSecondary">
                Delivered minus sold, without tax
              </AppText>
              <DifferenceStats differences={totals} />
            </Card>
          )}
        </>
      }
      empty={empty}
      onEndReached={query.loadMore}
    />
  );
  return <QueryContent query={query}>{renderList}</QueryContent>;
}
