import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import useLineActions from '../../hooks/useLineActions';
import useProductLine from '../../hooks/useProductLine';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import OfferBadges from '../catalogue/OfferBadges';
import ProductPhoto from '../catalogue/ProductPhoto';
import StockBadge from '../catalogue/StockBadge';
import Column from '../Column';
import HighlightedText from '../HighlightedText';
import Row from '../Row';
import Touchable from '../Touchable';
import LineControls from './LineControls';
import { formatUnitPrice } from './orderLabels';

/** A search result. Once it is added, the row holds the line's quantity and unit. */
function ProductSearchRow({ product, index, searchText, draftStore, onFocusChange }) {
  const navigation = useNavigation();
  const colors = useColors();
  const formatter = useFormatter();
  const lineActions = useLineActions(draftStore);
  const line = useProductLine(draftStore, product.id);

  function openProduct() {
    const { id: draftId, customerId } = draftStore.getState().header;
    navigation.navigate('Product', { productId: product.id, customerId, draftId });
  }

  return (
    <Card style={[styles.card, line && { borderColor: colors.primary }]}>
      <Row>
        <Touchable onPress={openProduct} style={styles.summary}>
          <ProductPhoto photoUrl={product.photoUrl} />
          <Column flex gap="xs">
            <HighlightedText
              text={product.name}
              query={searchText}
              variant="bodyStrong"
              numberOfLines={2}
            />
            <Row wrap gap="none" style={styles.badges}>
              <AppText variant="caption" color="textSecondary">
                {joinDetails(product.code, formatUnitPrice(line ?? product, formatter))}
              </AppText>
              <StockBadge stock={product.stock} line={line} />
              <OfferBadges promo={product.promo} isClearance={product.discountedStock} />
            </Row>
          </Column>
        </Touchable>
        {!line && (
          <Button
            label={`Add ${product.name}`}
            icon="add"
            variant="secondary"
            size="small"
            onPress={() => lineActions.addProduct(product)}
          />
        )}
      </Row>
      {line && (
        <LineControls
          line={line}
          lineActions={lineActions}
          onFocus={() => onFocusChange(index)}
          onBlur={() => onFocusChange(null)}
        />
      )}
    </Card>
  );
}

export default memo(ProductSearchRow);

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.md, paddingVertical: Spacing.md },
  summary: { flex: 1, flexDirection: 'row', gap: Spacing.md },
  badges: { columnGap: 6, rowGap: Spacing.xs },
});
