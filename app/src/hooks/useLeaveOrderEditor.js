import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import useDialogs from './useDialogs';
import useGuardedAction from './useGuardedAction';

const CONFIRMATIONS = {
  draft: { title: 'Discard this draft?', message: 'Its lines and notes will be deleted.' },
  copy: { title: 'Discard your changes?', message: 'The order stays as it was last saved.' },
};

/**
 * Leaves the editor once its draft is saved or discarded, and returns the function that discards.
 * Going back keeps a new order's draft. It asks when edits would be lost, or would look saved
 * while the earlier version of the order is the one that gets sent.
 */
export default function useLeaveOrderEditor(draftStore, { hasCustomer }) {
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useDialogs();
  const { header, isCopy, isModified, isClosed, hasWriteError, discardDraft } =
    useStore(draftStore);
  const { customerId } = header;

  const [confirmDiscard] = useGuardedAction(async () => {
    const isConfirmed = await requestConfirmation({
      ...CONFIRMATIONS[isCopy ? 'copy' : 'draft'],
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardDraft();
    showToast({ message: isCopy ? 'Changes discarded' : 'Draft discarded' });
  });

  const wouldLoseEdits = isCopy || hasWriteError || !hasCustomer;
  usePreventRemove(isModified && wouldLoseEdits && !isClosed, () => confirmDiscard());

  useEffect(() => {
    if (!isClosed) return;
    if (isCopy || !hasCustomer) navigation.goBack();
    else navigation.popTo('Customer', { customerId }, { merge: true });
  }, [isClosed, isCopy, hasCustomer, customerId, navigation]);

  return confirmDiscard;
}
