import { useNavigation } from '@react-navigation/native';

import { listUnfinishedOrders } from '../../db/orderDrafts';
import useLocalQuery from '../../hooks/useLocalQuery';
import { formatCount } from '../../utils/text';
import Card from '../Card';
import DividedList from '../DividedList';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';

/** The drafts that no sync will send. Renders nothing when there is none. */
export default function UnfinishedOrdersCard() {
  const navigation = useNavigation();
  const { data: drafts = [] } = useLocalQuery(listUnfinishedOrders);
  if (drafts.length === 0) return null;

  return (
    <Card title="Not saved yet" gap="xs">
      <DividedList>
        {drafts.map(({ customerId, customerName, lineCount }) => (
          <ListRow
            key={customerId}
            icon="cart"
            tone="neutral"
            title={customerName}
            subtitle={`Order · ${formatCount(lineCount, 'line')}`}
            trailing={<StatusBadge status="Draft" />}
            onPress={() => navigation.navigate('OrderEditor', { customerId })}
          />
        ))}
      </DividedList>
    </Card>
  );
}
