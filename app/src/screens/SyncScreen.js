import { useState } from 'react';

import BackHeader from '../components/BackHeader';
import Button from '../components/Button';
import UnfinishedOrdersCard from '../components/orders/UnfinishedOrdersCard';
import QueryContent from '../components/QueryContent';
import Row from '../components/Row';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import AttentionCard from '../components/sync/AttentionCard';
import FirstSyncIntroduction from '../components/sync/FirstSyncIntroduction';
import LocalDataCard from '../components/sync/LocalDataCard';
import SyncStatusCard from '../components/sync/SyncStatusCard';
import UploadsCard from '../components/sync/UploadsCard';
import { getSyncOverview } from '../db/syncQueries';
import useLocalQuery from '../hooks/useLocalQuery';
import useSession from '../hooks/useSession';
import useSessionStore from '../hooks/useSessionStore';
import useSyncStatus from '../hooks/useSyncStatus';
import useToday from '../hooks/useToday';

export default function SyncScreen({ navigation }) {
  const { user, isManager, syncStore } = useSession();
  const today = useToday();
  const status = useSyncStatus();
  const query = useLocalQuery(getSyncOverview, { sellerCode: user.sellerCode, today });
  const startedWithoutData = useSessionStore((state) => state.isFirstSync);
  const [isFirstSync] = useState(startedWithoutData && !status.lastSyncAt);
  const canContinue = isFirstSync && Boolean(status.lastSyncAt);
  const runSync = (mode) => syncStore.getState().runSync({ mode });

  const footer = (
    <>
      {canContinue && (
        <Button title="Continue" trailingIcon="arrow-forward" onPress={navigation.goBack} />
      )}
      <Row align="stretch">
        <Button
          title="Full"
          variant="secondary"
          flex={1}
          disabled={status.isSyncing}
          onPress={() => runSync('full')}
        />
        <Button
          title="Changes only"
          icon="sync"
          variant={canContinue ? 'secondary' : 'primary'}
          flex={2}
          disabled={status.isSyncing}
          onPress={() => runSync('diff')}
        />
      </Row>
    </>
  );

  const renderCards = (overview) => (
    <ScrollContent isRefreshable>
      <SyncStatusCard
        status={status}
        isFirstSync={isFirstSync}
        onRetry={() => runSync(status.error.mode)}
      />
      {overview.attentionRecords.length > 0 && (
        <AttentionCard records={overview.attentionRecords} />
      )}
      {status.lastSyncAt ? (
        <>
          {!isManager && <UnfinishedOrdersCard />}
          {!isManager && <UploadsCard {...overview} />}
          <LocalDataCard overview={overview} status={status} />
        </>
      ) : (
        <FirstSyncIntroduction hasFailed={status.isOffline && !status.isSyncing} />
      )}
    </ScrollContent>
  );

  return (
    <Screen header={<BackHeader title="Sync" />} footer={footer}>
      <QueryContent query={query}>{renderCards}</QueryContent>
    </Screen>
  );
}
