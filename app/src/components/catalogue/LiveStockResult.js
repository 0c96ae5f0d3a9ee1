import { Messages } from '../../constants/messages';
import { getStockLevel } from '../../domain/stockLevels';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import Banner from '../Banner';
import ListRow from '../ListRow';
import { formatQuantity } from '../orders/orderLabels';

const FAILURE_BANNERS = {
  offline: { tone: 'neutral', icon: 'cloud-offline-outline', message: Messages.needsConnection },
  erpUnavailable: { message: 'The ERP is not answering. Try again in a moment.' },
  notFound: { message: 'The ERP has no stock figure for this product.' },
  unauthorized: { tone: 'danger', message: 'Your session has ended. Sync to sign in again.' },
  failed: { tone: 'danger', message: 'The server has a problem. Try again in a moment.' },
};
export const STOCK_TONES = {
  unknown: 'neutral',
  out: 'danger',
  low: 'warning',
  available: 'success',
};

/** Shows the outcome of `useLiveStock`; nothing before the first answer. */
export default function LiveStockResult({ liveStock: { stockLevel, failure } }) {
  const formatter = useFormatter();
  const today = useToday();
  if (failure) return <Banner {...FAILURE_BANNERS[failure]} />;
  if (!stockLevel) return null;

  const { stock, stockAt, isLive } = stockLevel;
  const source = isLive ? 'Live from the ERP' : 'Not live: the ERP’s last stock file';
  return (
    <ListRow
      aria-live="polite"
      icon={isLive ? 'pulse' : 'time-outline'}
      tone={STOCK_TONES[getStockLevel({ stock })]}
      title={formatQuantity({ qty: stock, unit: 'unit' }, formatter)}
      subtitle={`${source} · ${formatter.formatInstant(stockAt, today)}`}
    />
  );
}
