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
      <Row gap="md" align="flex-start">
        <ProductPhoto photoUrl={photoUrl} />
        <Column flex gap="xs">
          <Row align="flex-start">
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {line.productName}
            </AppText>
            <Icon name="ellipsis-vertical" size={18} color="textSecondary" />
          </Row>
          <Row align="flex-end">
            <Row flex wrap gap="none" style={styles.details}>
              <AppText variant="caption" color="textSecondary">
                {`${formatQuantity(line, formatter)} × ${formatter.formatPrice(line.price)}`}
              </AppText>
              {discount && (
                <Badge tone="promotion" text={discount} label={`Discount ${discount}`} />
              )}
              <OfferBadges promo={line.promo} />
            </Row>
            <LineAmount line={line} />
          </Row>
          <LineNote note={line.note} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.md, paddingVertical: Spacing.md },
  name: { flex: 1 },
  details: { alignSelf: 'center', columnGap: 6, rowGap: Spacing.xs },
});
