import { useNavigation } from '@react-navigation/native';

import { joinDetails } from '../../utils/text';
import DividedList from '../DividedList';
import ListRow from '../ListRow';

/** Customers without coordinates, which the route leaves out. */
export default function UnplacedCustomers({ customers }) {
  const navigation = useNavigation();
  return (
    <DividedList>
      {customers.map((customer) => (
        <ListRow
          key={customer.id}
          icon="location-outline"
          tone="warning"
          title={customer.name}
          subtitle={joinDetails('Not placed', customer.town)}
          hasChevron
          onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
        />
      ))}
    </DividedList>
  );
}
