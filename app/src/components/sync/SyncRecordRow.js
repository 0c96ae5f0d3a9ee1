import { useNavigation } from '@react-navigation/native';

import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import { joinDetails } from '../../utils/text';
import Badge from '../Badge';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';
import { RECORD_PRESENTATION } from './recordPresentation';

const MAX_EXCERPT_LENGTH = 40;

function createExcerpt(text) {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}

/** One order, receipt, remark, incident or visit with its status. It opens the record. */
export default function SyncRecordRow({ record }) {
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatter();
  const today = useToday();
  const { name, icon, tone, getDetailRoute } = RECORD_PRESENTATION[record.kind];
  return (
    <ListRow
      icon={icon}
      tone={record.needsAttention ? 'danger' : tone}
      title={record.customerName}
      subtitle={joinDetails(
        record.deleted ? `${name} deleted` : name,
        record.amount === null ? createExcerpt(record.text) : formatMoney(record.amount),
        record.date !== today && formatRelativeDate(record.date, today),
      )}
      trailing={
        record.hasConflict ? (
          <Badge text="Conflict" tone="danger" icon="git-compare-outline" />
        ) : (
          <StatusBadge
            status={record.status}
            resolution={record.isPending ? null : record.resolution}
          />
        )
      }
      onPress={() => navigation.navigate(...getDetailRoute(record))}
    />
  );
}
