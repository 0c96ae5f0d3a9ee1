import EmptyState from '../EmptyState';

export default function CustomerHistoryTab() {
  return <EmptyState icon="time-outline" title="No history in this period" />;
}
