import { getSyncState } from '../../db/syncState';
import useFormatter from '../../hooks/useFormatter';
import useLocalQuery from '../../hooks/useLocalQuery';
import Banner from '../Banner';

/** Says so when `range` or `previousRange` starts before the history that this phone holds. */
export default function HistoryStartNotice({ range, previousRange }) {
  const { formatDate } = useFormatter();
  const historyFrom = useLocalQuery(getSyncState).data?.historyFrom;
  if (!historyFrom || (previousRange ?? range).from >= historyFrom) return null;
  const subject = range.from < historyFrom ? 'this period' : 'the comparison';
  return (
    <Banner
      icon="information-circle"
      message={`History on this phone starts on ${formatDate(historyFrom, 'medium')}, so ${subject} is incomplete.`}
    />
  );
}
