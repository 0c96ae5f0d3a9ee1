import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Badge from '../Badge';
import Banner from '../Banner';
import Card from '../Card';
import Column from '../Column';
import Row from '../Row';
import OfferBadges from './OfferBadges';
import ProductPhoto from './ProductPhoto';

export default function ProductOverviewCard({ product }) {
  const { formatPrice } = useFormatter();
  return (
    <Card style={styles.card}>
      <ProductPhoto photoUrl={product.photoUrl} aspectRatio={1.8} />
      <Column gap="xs" style={styles.description}>
        <AppText role="heading" variant="heading">
          {product.name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {joinDetails(product.code, product.familyName, product.groupName)}
        </AppText>
        <Row wrap gap="none" style={styles.priceRow}>
          <AppText variant="title">{formatPrice(product.price)}</AppText>
          <AppText variant="detail" color="textSecondary" style={styles.priceBasis}>
            per unit, before tax
          </AppText>
          <OfferBadges isClearance={product.discountedStock} />
          {!product.isActive && <Badge tone="danger" icon="ban" text="No longer sold" />}
        </Row>
      </Column>
      {Boolean(product.promo) && (
        <Banner tone="promotion" icon="pricetag" message={`Promotion: ${product.promo}`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.sm, paddingVertical: Spacing.sm },
  description: { paddingHorizontal: Spacing.sm, paddingVertical: Spacing.xs },
  priceRow: { columnGap: Spacing.sm, rowGap: Spacing.xs },
  priceBasis: { flexGrow: 1 },
});
