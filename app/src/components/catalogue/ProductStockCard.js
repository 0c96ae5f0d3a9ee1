import { countWholePacks, getStockLevel } from '../../domain/stockLevels';
import useFormatter from '../../hooks/useFormatter';
import useLiveStock from '../../hooks/useLiveStock';
import useToday from '../../hooks/useToday';
import { joinDetails } from '../../utils/text';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import { formatQuantity } from '../orders/orderLabels';
import LiveStockResult, { STOCK_TONES } from './LiveStockResult';

function describeStock({ stock, unitsPerPack }, formatter) {
  const level = getStockLevel({ stock });
  if (level === 'unknown') return 'Stock unknown';
  if (level === 'out') return 'Out of stock';
  const packCount = countWholePacks({ stock, unitsPerPack });
  return joinDetails(
    formatQuantity({ qty: stock, unit: 'unit' }, formatter),
    unitsPerPack > 1 &&
      packCount !== '0' &&
      formatQuantity({ qty: packCount, unit: 'pack', unitsPerPack }, formatter),
  );
}

/** The last-synced stock with its time, and the live figure on request. */
export default function ProductStockCard({ product }) {
  const formatter = useFormatter();
  const today = useToday();
  const liveStock = useLiveStock(product.id);

  return (
    <Card title="Stock">
      <ListRow
        icon="cube"
        tone={STOCK_TONES[getStockLevel(product)]}
        title={describeStock(product, formatter)}
        subtitle={joinDetails(
          'Last synced',
          // The server keeps the earlier stockAt for as long as the ERP reports the same stock.
          product.stockAt && `Unchanged since ${formatter.formatInstant(product.stockAt, today)}`,
        )}
      />
      <LiveStockResult liveStock={liveStock} />
      <Button
        title="Live stock"
        icon="pulse"
        variant="secondary"
        size="small"
        isLoading={liveStock.isLoading}
        onPress={liveStock.requestStock}
      />
    </Card>
  );
}
