import { StyleSheet } from 'react-native';
import { Size } from '../../constants/theme';
import useFormatter from '../../hooks/useFormatter';
import useLineActions from '../../hooks/useLineActions';
import useProductLine from '../../hooks/useProductLine';
import AppText from '../AppText';
import Button from '../Button';
import LineErrors from '../orders/LineErrors';
import { formatQuantity } from '../orders/orderLabels';
import QuantityStepper from '../orders/QuantityStepper';

/** "Add", or once the product is on the order, its quantity. */
export default function CatalogueOrderControl({ product, draftStore, onFocus, onBlur }) {
  const formatter = useFormatter();
  const lineActions = useLineActions(draftStore);
  const line = useProductLine(draftStore, product.id);

  if (!line) {
    return (
      <Button
        title="Add"
        label={`Add ${product.name}`}
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => lineActions.addProduct(product)}
      />
    );
  }
  return (
    <>
      {line.unit === 'pack' && (
        <AppText variant="caption" color="textSecondary" align="center">
          {formatQuantity(line, formatter)}
        </AppText>
      )}
      <QuantityStepper
        line={line}
        lineActions={lineActions}
        onFocus={onFocus}
        onBlur={onBlur}
        style={styles.stepper}
      />
      <LineErrors line={line} />
    </>
  );
}

const styles = StyleSheet.create({
  // In a narrow tile, the three targets and their border extend into the card's padding.
  stepper: { alignSelf: 'center', width: '100%', minWidth: 3 * Size.touchTarget + 2 },
});
