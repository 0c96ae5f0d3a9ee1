import { useNavigation } from '@react-navigation/native';

import { listWarningGroups } from '../../db/warningQueries';
import useLocalQuery from '../../hooks/useLocalQuery';
import useSession from '../../hooks/useSession';
import Button from '../Button';
import Card from '../Card';
import DividedList from '../DividedList';
import EmptyState from '../EmptyState';
import QueryContent from '../QueryContent';
import IncidentList from './IncidentList';
import WarningRow from './WarningRow';

export default function CustomerIncidentsTab({ customer }) {
  const navigation = useNavigation();
  const { isManager } = useSession();
  const filter = { customerId: customer.id };
  const warningQuery = useLocalQuery(listWarningGroups, { ...filter, grouping: 'customer' });

  function renderTab([group]) {
    const header = (
      <>
        {group && (
          <Card title="Warnings" gap="none">
            <DividedList>
              {group.warnings.map((warning) => (
                <WarningRow key={warning.id} warning={warning} />
              ))}
            </DividedList>
          </Card>
        )}
        {!isManager && (
          <Button
            title="Record incident"
            icon="add"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('IncidentEditor', filter)}
          />
        )}
      </>
    );
    const empty = (
      <EmptyState
        icon="cube-outline"
        tone="success"
        title={group ? 'No incidents' : 'No incidents or warnings'}
        message="A delivery that differs from its order appears here."
      />
    );
    return <IncidentList filter={filter} header={header} empty={empty} />;
  }

  return <QueryContent query={warningQuery}>{renderTab}</QueryContent>;
}
