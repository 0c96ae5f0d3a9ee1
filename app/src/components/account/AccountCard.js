import useCompany from '../../hooks/useCompany';
import useSession from '../../hooks/useSession';
import { getInitials, joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import IconTile from '../IconTile';
import Row from '../Row';

export default function AccountCard() {
  const { user, isManager } = useSession();
  const company = useCompany();
  const name = user.name || user.email;

  return (
    <Card>
      <Row gap="md">
        <IconTile text={getInitials(name)} size={52} isRound isFilled />
        <Column flex>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="detail" color="textSecondary">
            {joinDetails(isManager ? 'Manager' : `Seller ${user.sellerCode}`, company?.name)}
          </AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={1}>
            {user.email}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
