import { useNavigation } from '@react-navigation/native';

import { Messages } from '../../constants/messages';
import { isUploadOverdue } from '../../domain/syncFreshness';
import useInstantPhrase from '../../hooks/useInstantPhrase';
import useNow from '../../hooks/useNow';
import useSyncStatus from '../../hooks/useSyncStatus';
import Banner from '../Banner';
import Column from '../Column';

function findWarning(status, { now, formatTime }) {
  if (status.isLoading || status.isSyncing) return null;
  if (isUploadOverdue(status.oldestPendingAt, now)) {
    return `Work has waited unsent since ${formatTime(status.oldestPendingAt)}.`;
  }
  if (!status.lastSyncAt) return 'Your customers and products are not on this phone yet.';
  if (status.isStale) return 'Prices and debts on this phone are over a day old.';
  if (status.isErpStale) return 'The office has not refreshed prices and debts for over a day.';
  return null;
}

/** Tells of a missing connection, old data and long-unsent work. Renders nothing otherwise. */
export default function SyncNotice({ style }) {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const formatTime = useInstantPhrase();
  const now = useNow();
  const warning = findWarning(status, { now, formatTime });
  if (!status.isOffline && !warning) return null;
  return (
    <Column gap="sm" style={style}>
      {status.isOffline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={Messages.offline} />
      )}
      {warning && (
        <Banner
          icon="time-outline"
          message={warning}
          actionLabel="Open Sync"
          onAction={() => navigation.navigate('Sync')}
        />
      )}
    </Column>
  );
}
