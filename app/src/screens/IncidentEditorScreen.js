import { useState } from 'react';

import BackHeader from '../components/BackHeader';
import EmptyState from '../components/EmptyState';
import IncidentForm from '../components/incidents/IncidentForm';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import { getIncidentFormData } from '../db/incidentFormQueries';
import useLocalQuery from '../hooks/useLocalQuery';

/** Returns the `{ title, message }` that replaces the form, or null. */
function findObstacle({ incident, orders }, incidentId) {
  if (incidentId && !incident?.isEditable) {
    return {
      title: 'This incident cannot be changed',
      message: 'It has been sent or discarded. Add a remark to tell the office more.',
    };
  }
  if (incident && orders[0]?.id !== incident.orderId) {
    return {
      title: 'Its order is no longer valid',
      message: 'The office rejected or removed the order. Discard the incident, or add a remark.',
    };
  }
  if (orders.length > 0) return null;
  return {
    title: 'No orders or invoices',
    message:
      'An incident is recorded against a line of a sent order or of an invoice. For any other delivery, add a remark.',
  };
}

export default function IncidentEditorScreen({ navigation, route }) {
  const { customerId, orderId, productId, incidentId } = route.params;
  const query = useLocalQuery(getIncidentFormData, { customerId, orderId, incidentId });
  // Once open, the form keeps its data, so that a sync cannot discard what was typed.
  const [formData, setFormData] = useState(null);
  if (!formData && query.data && !findObstacle(query.data, incidentId)) setFormData(query.data);

  const title = incidentId ? 'Edit incident' : 'Record incident';
  if (formData) return <IncidentForm title={title} productId={productId} {...formData} />;
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryContent query={query}>
        {(data) => (
          <EmptyState
            icon="cart-outline"
            {...findObstacle(data, incidentId)}
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
