import Badge from '../Badge';
import StatusBadge from '../StatusBadge';

/** The upload status until the office has the incident, then whether it is open. */
export default function IncidentStatusBadge({ incident: { status, resolution, isOpen } }) {
  if (resolution || status !== 'Accepted')
    return <StatusBadge status={status} resolution={resolution} />;
  return isOpen ? (
    <Badge text="Open" tone="warning" icon="alert-circle" />
  ) : (
    <Badge text="Closed" icon="checkmark" />
  );
}
