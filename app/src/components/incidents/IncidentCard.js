import { useNavigation } from '@react-navigation/native';

import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Row from '../Row';
import DifferenceStats from './DifferenceStats';
import IncidentStatusBadge from './IncidentStatusBadge';
import QuantityComparison from './QuantityComparison';

export default function IncidentCard({ incident, showsCustomer }) {
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { id, customerId, customerName, productName, date, note } = incident;

  return (
    <Card onPress={() => navigation.navigate('Incident', { incidentId: id, customerId })}>
      <Row align="flex-start">
        <Column flex>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {showsCustomer ? customerName : productName}
          </AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {joinDetails(
              date && formatRelativeDate(date, today),
              showsCustomer ? productName : note,
            )}
          </AppText>
        </Column>
        <IncidentStatusBadge incident={incident} />
      </Row>
      <QuantityComparison differences={incident} />
      <DifferenceStats differences={incident} />
    </Card>
  );
}
