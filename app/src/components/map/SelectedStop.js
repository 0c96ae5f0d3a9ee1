import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';

import { buildDirectionsUrl } from '../../domain/contactLinks';
import useFormatter from '../../hooks/useFormatter';
import useIsNarrow from '../../hooks/useIsNarrow';
import useOpenLink from '../../hooks/useOpenLink';
import { joinDetails } from '../../utils/text';
import Badge from '../Badge';
import Button from '../Button';
import Column from '../Column';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Row from '../Row';

export default function SelectedStop({ stop }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const openLink = useOpenLink();
  const { formatDistance } = useFormatter();

  return (
    <Column gap="xs">
      <ListRow
        leading={<IconTile text={stop.number ?? '•'} isFilled />}
        title={stop.name}
        subtitle={joinDetails(
          stop.postalAddress || stop.town,
          stop.legKm !== null && formatDistance(stop.legKm),
        )}
        trailing={
          Number(stop.overdue) > 0 && <Badge text="Overdue" icon="alert-circle" tone="danger" />
        }
      />
      <Row>
        <Button
          flex
          title={isNarrow ? 'Customer' : 'Open customer'}
          label="Open customer"
          variant="secondary"
          onPress={() => navigation.navigate('Customer', { customerId: stop.id })}
        />
        <Button
          flex
          title="Directions"
          icon="navigate"
          onPress={() => openLink(buildDirectionsUrl(stop, Platform.OS))}
        />
      </Row>
    </Column>
  );
}
