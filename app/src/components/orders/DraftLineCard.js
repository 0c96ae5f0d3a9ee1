import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Spacing } from '../../constants/theme';
import { evaluateLine } from '../../domain/orderValidation';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import OfferBadges from '../catalogue/OfferBadges';
import ProductPhoto from '../catalogue/ProductPhoto';
import StockBadge from '../catalogue/StockBadge';
import Column from '../Column';
import IconButton from '../IconButton';
import Row from '../Row';
import LineControls from './LineControls';
import LineNote from './LineNote';
import { formatDiscount, formatUnitPrice } from './orderLabels';

/** `product` is undefined while it loads, and null when the ERP has deleted it. */
function DraftLineCard({ line, index, product, lineActions, onOpenSheet, onFocusChange }) {
  const formatter = useFormatter();
  const discount = formatDiscount(line, formatter);
  const isWithdrawn = product === null || product?.isActive === false;
  const hasError = evaluateLine(line).totals === null;
  const openMenu = () => onOpenSheet({ name: 'menu', lineId: line.id });

  return (
    <Card tone={hasError || isWithdrawn ? 'danger' : undefined} style={styles.card}>
      <View>
        <Pressable
          role="button"
          accessibilityHint="Edits the price, discount and note"
          onPress={() => onOpenSheet({ name: 'details', lineId: line.id })}
          onLongPress={openMenu}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Row gap="md" align="flex-start">
            <ProductPhoto photoUrl={product?.photoUrl} />
            <Column flex gap="xs">
              <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
                {line.productName}
              </AppText>
              <Row wrap gap="none" style={styles.badges}>
                <AppText variant="caption" color="textSecondary">
                  {formatUnitPrice(line, formatter)}
                </AppText>
                {discount && (
                  <Badge tone="promotion" text={discount} label={`Discount ${discount}`} />
                )}
                <OfferBadges promo={line.promo} isClearance={product?.discountedStock} />
                {isWithdrawn && <Badge tone="danger" icon="ban" text="No longer sold" />}
                {product?.isActive && <StockBadge stock={product.stock} line={line} />}
              </Row>
              <LineNote note={line.note} numberOfLines={2} />
            </Column>
          </Row>
        </Pressable>
        <IconButton
          icon="ellipsis-vertical"
          size={18}
          color="textSecondary"
          label={`Options for ${line.productName}`}
          onPress={openMenu}
          style={styles.menuButton}
        />
      </View>
      <LineControls
        line={line}
        lineActions={lineActions}
        onFocus={() => onFocusChange(index)}
        onBlur={() => onFocusChange(null)}
      />
    </Card>
  );
}

export default memo(DraftLineCard);

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.md, paddingVertical: Spacing.md },
  name: { marginRight: Spacing.xl },
  pressed: { opacity: 0.7 },
  badges: { columnGap: 6, rowGap: Spacing.xs },
  menuButton: { position: 'absolute', top: -Spacing.md, right: -Spacing.md },
});
