import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import OfferBadges from '../catalogue/OfferBadges';
import ProductPhoto from '../catalogue/ProductPhoto';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import LineAmount from './LineAmount';
import LineNote from './LineNote';
import { formatDiscount, formatQuantity } from './orderLabels';

/** A read-only line of a saved order. */
export default function SavedLineCard({ line, photoUrl, onPress }) {
  const formatter = useFormatter();
  const discount = formatDiscount(line, formatter);

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <ProductPhoto photoUrl={photoUrl} style={styles.photo} />
        <Column flex gap="xs">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {line.productName}
          </AppText>
          <Row wrap style={styles.details}>
            <AppText variant="caption" color="textSecondary">
              {`${formatQuantity(line, formatter)} × ${formatter.formatPrice(line.price)}`}
            </AppText>
            {discount && <Badge tone="promotion" text={discount} label={`Discount ${discount}`} />}
            <OfferBadges promo={line.promo} />
          </Row>
          <LineNote note={line.note} />
        </Column>
        <Row gap="xs">
          <LineAmount line={line} />
          <Icon name="ellipsis-vertical" size={16} color="textMuted" />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.md, paddingRight: Spacing.sm, paddingVertical: Spacing.md },
  photo: { alignSelf: 'flex-start' },
  details: { columnGap: 6, rowGap: Spacing.xs },
});
