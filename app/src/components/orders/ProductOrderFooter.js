import useLineActions from '../../hooks/useLineActions';
import useProductLine from '../../hooks/useProductLine';
import Button from '../Button';
import LineControls from './LineControls';

/** Adds the product of a product sheet to the open order, or edits its quantity there. */
export default function ProductOrderFooter({ product, draftStore }) {
  const lineActions = useLineActions(draftStore);
  const line = useProductLine(draftStore, product.id);
  if (line) return <LineControls line={line} lineActions={lineActions} />;
  return (
    <Button
      title="Add to order"
      icon="add"
      disabled={!product.isActive}
      onPress={() => lineActions.addProduct(product)}
    />
  );
}
