import useLiveStock from '../../hooks/useLiveStock';
import Button from '../Button';
import Sheet from '../Sheet';
import LiveStockResult from './LiveStockResult';

/** Asks the ERP for a product's stock as soon as it opens. */
export default function LiveStockSheet({ productId, productName, onClose }) {
  const liveStock = useLiveStock(productId, { isImmediate: true });
  return (
    <Sheet title="Live stock" subtitle={productName} onClose={onClose}>
      <LiveStockResult liveStock={liveStock} />
      <Button
        title={liveStock.isLoading ? 'Asking the ERP…' : 'Check again'}
        icon="refresh"
        variant="secondary"
        isLoading={liveStock.isLoading}
        onPress={liveStock.requestStock}
      />
    </Sheet>
  );
}
