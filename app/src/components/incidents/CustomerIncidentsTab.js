import EmptyState from '../EmptyState';

export default function CustomerIncidentsTab() {
  return <EmptyState icon="cube-outline" title="No incidents or warnings" />;
}
