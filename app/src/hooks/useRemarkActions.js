import { deleteEditableRecord, saveEditableRecord } from '../db/editableRecords';
import useDialogs from './useDialogs';
import useRecordFactory from './useRecordFactory';
import useServices from './useServices';
import useSession from './useSession';

/** Returns unguarded actions; wrap them in useGuardedAction. */
export default function useRemarkActions() {
  const { database } = useSession();
  const { clock, haptics } = useServices();
  const { requestConfirmation, showToast } = useDialogs();
  const createRecord = useRecordFactory();

  async function saveRemark({ customer, remarkId, text }) {
    const newRecord = createRecord(customer);
    await saveEditableRecord(database, {
      kind: 'remark',
      id: remarkId,
      fields: { text },
      newRecord,
    });
    haptics.notifySuccess();
    showToast({ message: 'Remark saved' });
  }

  /** Asks first, because the server treats a deletion as final. Returns whether it deleted. */
  async function deleteRemark(remarkId) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this remark?',
      message: 'It is also removed for your office on the next sync.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const updatedAt = clock.now().toISOString();
    await deleteEditableRecord(database, { kind: 'remark', id: remarkId, updatedAt });
    showToast({ message: 'Remark deleted' });
    return true;
  }

  return { saveRemark, deleteRemark };
}
