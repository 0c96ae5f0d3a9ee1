import Card from '../Card';
import EmptyState from '../EmptyState';
import ScrollContent from '../ScrollContent';
import UnplacedCustomers from './UnplacedCustomers';

export default function NoStops({ hasPlacedCustomers, unplacedCustomers, onChooseStops }) {
  const emptyState = hasPlacedCustomers
    ? {
        message: 'Customers you have visited are left out until you choose them.',
        actionLabel: 'Choose stops',
        onAction: onChooseStops,
      }
    : { message: 'No customer due on this day has a position. Your office can add it in the ERP.' };

  return (
    <ScrollContent>
      <EmptyState icon="map-outline" title="No stops to plan" {...emptyState} />
      {unplacedCustomers.length > 0 && (
        <Card>
          <UnplacedCustomers customers={unplacedCustomers} />
        </Card>
      )}
    </ScrollContent>
  );
}
