import BackHeader from '../components/BackHeader';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IncidentDetails from '../components/incidents/IncidentDetails';
import QueryContent from '../components/QueryContent';
import Row from '../components/Row';
import Screen from '../components/Screen';
import { discardIncident, getIncident } from '../db/incidentQueries';
import useDialogs from '../hooks/useDialogs';
import useGuardedAction from '../hooks/useGuardedAction';
import useLocalQuery from '../hooks/useLocalQuery';
import useSession from '../hooks/useSession';

export default function IncidentScreen({ navigation, route }) {
  const { incidentId, customerId } = route.params;
  const { database, user } = useSession();
  const { requestConfirmation } = useDialogs();
  const query = useLocalQuery(getIncident, { incidentId, customerId });
  const incident = query.data;

  const [confirmDiscard] = useGuardedAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this incident?',
      message: 'The office will not be told about it.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardIncident(database, { incidentId });
    navigation.goBack();
  });

  const canEdit = incident?.isEditable && incident.authorCode === user.sellerCode;
  const footer = canEdit && (
    <Row>
      <Button
        label="Discard incident"
        icon="trash-outline"
        variant="dangerSecondary"
        onPress={confirmDiscard}
      />
      <Button
        flex
        title="Edit incident"
        icon="create-outline"
        onPress={() =>
          navigation.navigate('IncidentEditor', { incidentId, customerId: incident.customerId })
        }
      />
    </Row>
  );

  return (
    <Screen
      header={<BackHeader title="Incident" subtitle={incident?.customerName} />}
      footer={footer}
    >
      <QueryContent query={query}>
        {() =>
          incident ? (
            <IncidentDetails incident={incident} />
          ) : (
            <EmptyState
              icon="cube-outline"
              tone="neutral"
              title="This incident is no longer here"
              message="It was discarded, or the office removed it."
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
