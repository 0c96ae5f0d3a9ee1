import { useNavigation } from '@react-navigation/native';

import { dismissRefusedSave, saveRecord } from '../../db/outbox';
import { getRecord } from '../../db/records';
import useDialogs from '../../hooks/useDialogs';
import useGuardedAction from '../../hooks/useGuardedAction';
import useServices from '../../hooks/useServices';
import useSession from '../../hooks/useSession';
import Banner from '../Banner';
import Card from '../Card';
import Column from '../Column';
import { RECORD_PRESENTATION } from './recordPresentation';
import SyncRecordRow from './SyncRecordRow';

export default function AttentionCard({ records }) {
  const navigation = useNavigation();
  const { database } = useSession();
  const { clock } = useServices();
  const { requestConfirmation } = useDialogs();

  const [dismissSave] = useGuardedAction(async (record) => {
    const isConfirmed = await requestConfirmation({
      title: 'Dismiss your change?',
      message: `What you saved for ${record.customerName} will be removed from this phone. Any version that the office has stays.`,
      confirmLabel: 'Dismiss change',
      isDestructive: true,
    });
    if (isConfirmed) await dismissRefusedSave(database, record);
  });

  const [deleteRecord] = useGuardedAction(async ({ kind, id }) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${kind}?`,
      message: 'The office rejected it. Deleting it cannot be undone.',
      confirmLabel: `Delete ${kind}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const record = await getRecord(database, { kind, id });
    const updatedAt = clock.now().toISOString();
    await saveRecord(database, { kind, record: { ...record, deleted: true, updatedAt } });
  });

  function getAction(record) {
    const { getEditorRoute } = RECORD_PRESENTATION[record.kind];
    if (getEditorRoute && !record.hasConflict) {
      return {
        actionLabel: `Edit ${record.kind}`,
        onAction: () => navigation.navigate(...getEditorRoute(record)),
      };
    }
    return record.isRefused
      ? { actionLabel: 'Dismiss', onAction: () => dismissSave(record) }
      : { actionLabel: 'Delete', onAction: () => deleteRecord(record) };
  }

  return (
    <Card title="Needs your attention" tone="danger" gap="xs">
      {records.map((record) => (
        <Column key={`${record.kind} ${record.id}`} gap="xs">
          <SyncRecordRow record={record} />
          <Banner
            tone="danger"
            icon={null}
            message={record.rejectionReason || 'The office gave no reason.'}
            {...getAction(record)}
          />
        </Column>
      ))}
    </Card>
  );
}
