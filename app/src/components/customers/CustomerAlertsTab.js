import { useNavigation } from '@react-navigation/native';

import { getAlertCauses } from '../../db/alertCauses';
import useFormatter from '../../hooks/useFormatter';
import useLocalQuery from '../../hooks/useLocalQuery';
import useToday from '../../hooks/useToday';
import EmptyState from '../EmptyState';
import QueryContent from '../QueryContent';
import ScrollContent from '../ScrollContent';
import AlertCard from './AlertCard';
import { explainAlert } from './alertExplanations';
import { formatAlertTitle } from './alertPresentation';

export default function CustomerAlertsTab({ customer, alerts, onSelectTab }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const query = useLocalQuery(getAlertCauses, { customerId: customer.id, today });
  const context = { customer, formatter, today };
  const openTarget = ({ tab, screen, params }) =>
    tab ? onSelectTab(tab) : navigation.navigate(screen, params);
  return (
    <QueryContent query={query}>
      {(causesByType) => (
        <ScrollContent>
          {alerts.map((alert) => (
            <AlertCard
              key={alert.type}
              type={alert.type}
              title={formatAlertTitle(alert, context)}
              {...explainAlert(alert, causesByType, context)}
              onOpen={openTarget}
            />
          ))}
          {alerts.length === 0 && (
            <EmptyState
              icon="checkmark-circle-outline"
              tone="success"
              title="No alerts"
              message="Nothing needs your attention before this visit."
            />
          )}
        </ScrollContent>
      )}
    </QueryContent>
  );
}
