import { useStore } from 'zustand';

import { Messages } from '../../constants/messages';
import { calculateSyncFraction } from '../../domain/syncProgress';
import useInstantPhrase from '../../hooks/useInstantPhrase';
import useSession from '../../hooks/useSession';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import Column from '../Column';
import IconTile from '../IconTile';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import SyncSteps from './SyncSteps';

const OFFLINE_FAILURE = {
  title: 'Offline',
  icon: 'cloud-offline-outline',
  tone: 'neutral',
  message: Messages.offline,
};

const SERVER_FAILURE = {
  title: 'Sync failed',
  icon: 'alert-circle-outline',
  tone: 'danger',
  message: 'The server had a problem. Your work is safe on this phone.',
  canRetry: true,
};

const FAILURE_BY_KIND = {
  offline: OFFLINE_FAILURE,
  timeout: {
    ...OFFLINE_FAILURE,
    title: 'No answer in time',
    icon: 'hourglass-outline',
    tone: 'warning',
    advice: 'The server did not answer within 20 seconds. Try again where the signal is better.',
  },
  throttled: { ...SERVER_FAILURE, message: 'The server is busy. Wait a minute, then retry.' },
  refused: {
    ...SERVER_FAILURE,
    message: 'The server refused this sync. If it happens again, tell your office.',
  },
  local: {
    ...SERVER_FAILURE,
    message: 'This phone could not store the data. Free up some space, then retry.',
  },
};

function findFailure({ isSyncing, isOffline, error }) {
  if (isSyncing) return null;
  if (isOffline && error?.kind !== 'timeout') return OFFLINE_FAILURE;
  return error && (FAILURE_BY_KIND[error.kind] ?? SERVER_FAILURE);
}

function describeState(status, isFirstSync) {
  const { isSyncing, lastSyncAt, pendingCount, attentionCount, isStale } = status;
  if (isSyncing || !lastSyncAt) {
    return { title: lastSyncAt ? 'Syncing…' : 'Getting ready…', icon: 'sync', tone: 'primary' };
  }
  if (pendingCount > 0) {
    return { title: `${pendingCount} to send`, icon: 'cloud-upload-outline', tone: 'warning' };
  }
  if (attentionCount > 0) {
    return { title: `${attentionCount} to fix`, icon: 'alert-circle-outline', tone: 'danger' };
  }
  if (isStale) return { title: 'Over a day old', icon: 'time-outline', tone: 'warning' };
  return {
    title: isFirstSync ? 'Ready to go' : 'Up to date',
    icon: 'cloud-done-outline',
    tone: 'success',
  };
}

/** The state of the current or last sync. `status` comes from useSyncStatus. */
export default function SyncStatusCard({ status, isFirstSync, onRetry }) {
  const progress = useStore(useSession().syncStore, (state) => state.progress);
  const formatTime = useInstantPhrase();
  const { isSyncing, lastSyncAt } = status;
  const failure = findFailure(status);
  const { title, icon, tone } = failure ?? describeState(status, isFirstSync);
  const fraction = isSyncing ? calculateSyncFraction(progress) : 0;
  const hasResult = !failure && progress?.download && status.pendingCount === 0 && !status.isStale;

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={46} />
        <Column flex>
          <AppText role="heading" aria-live="polite" variant="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {lastSyncAt ? `Last sync ${formatTime(lastSyncAt)}` : 'First sync on this phone'}
          </AppText>
        </Column>
        {isSyncing && (
          <AppText variant="subheading" color="primary" isNumeric>
            {Math.floor(fraction * 100)}%
          </AppText>
        )}
      </Row>
      {isSyncing && <ProgressBar label="Sync progress" fraction={fraction} />}
      {(isSyncing || hasResult) && <SyncSteps progress={progress} />}
      {failure && (
        <Banner
          icon={null}
          tone={failure.tone}
          message={failure.message}
          actionLabel={failure.canRetry ? 'Retry' : undefined}
          onAction={onRetry}
        />
      )}
      {failure?.advice && (
        <AppText variant="detail" color="textSecondary">
          {failure.advice}
        </AppText>
      )}
    </Card>
  );
}
