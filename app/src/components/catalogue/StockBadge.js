import { countLineUnits } from '../../domain/orderLines';
import { countWholePacks, getStockLevel } from '../../domain/stockLevels';
import useFormatter from '../../hooks/useFormatter';
import Badge from '../Badge';
import { formatQuantity } from '../orders/orderLabels';

/** The last-synced stock. With a `line`, it is compared with that line and counted in its unit. */
export default function StockBadge({ stock, line, isCompact }) {
  const { formatNumber } = useFormatter();
  const level = getStockLevel({ stock, requiredUnits: line && countLineUnits(line) });
  const isPack = line?.unit === 'pack';

  if (level === 'unknown') return null;
  if (level === 'out')
    return (
      <Badge
        tone="danger"
        icon="cube"
        text={isCompact ? 'None' : 'Out of stock'}
        label="Out of stock"
      />
    );
  if (level === 'low') {
    const text = `Only ${isPack ? formatQuantity({ qty: stock, unit: 'unit' }, { formatNumber }) : formatNumber(stock)} left`;
    return (
      <Badge
        tone="warning"
        icon="cube"
        text={isCompact ? `${formatNumber(stock)} left` : text}
        label={text}
      />
    );
  }
  const count = formatNumber(
    isPack ? countWholePacks({ stock, unitsPerPack: line.unitsPerPack }) : stock,
  );
  return (
    <Badge
      tone="success"
      icon="cube"
      text={count}
      label={`${count} ${isPack ? 'packs ' : ''}in stock`}
    />
  );
}
