import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import HighlightedText from '../HighlightedText';
import Row from '../Row';
import Touchable from '../Touchable';
import CatalogueOrderControl from './CatalogueOrderControl';
import OfferBadges from './OfferBadges';
import ProductPhoto from './ProductPhoto';
import StockBadge from './StockBadge';

/** A tile of the photo grid. With `draftStore` it also sets the product's quantity in that order. */
function CatalogueCard({
  product,
  index,
  searchText,
  customerId,
  draftId,
  draftStore,
  onFocusChange,
}) {
  const navigation = useNavigation();
  const { formatPrice } = useFormatter();

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('Product', { productId: product.id, customerId, draftId })
        }
        style={styles.summary}
      >
        <ProductPhoto photoUrl={product.photoUrl} aspectRatio={1.45} />
        <Column style={styles.description}>
          <HighlightedText
            text={product.name}
            query={searchText}
            variant="label"
            numberOfLines={2}
          />
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails(product.code, product.packaging)}
          </AppText>
        </Column>
        <Row wrap gap="xs" justify="space-between" style={styles.figures}>
          <AppText variant="subheading">{formatPrice(product.price)}</AppText>
          <StockBadge stock={product.stock} isCompact />
        </Row>
        <Column gap="xs" align="flex-start" style={styles.offers}>
          <OfferBadges promo={product.promo} isClearance={product.discountedStock} />
        </Column>
      </Touchable>
      {draftStore && (
        <CatalogueOrderControl
          product={product}
          draftStore={draftStore}
          onFocus={() => onFocusChange(index)}
          onBlur={() => onFocusChange(null)}
        />
      )}
    </Card>
  );
}

export default memo(CatalogueCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: Spacing.sm, paddingVertical: Spacing.sm },
  summary: { flexGrow: 1, gap: 6 },
  description: { flexGrow: 1, paddingHorizontal: Spacing.xs, paddingTop: 2 },
  figures: { paddingHorizontal: Spacing.xs, paddingBottom: 2 },
  offers: { position: 'absolute', top: 6, left: 6, right: 6 },
});
