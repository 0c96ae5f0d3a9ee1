import { useEffect, useState } from 'react';
import { createOrderDraftStore, openDraftStores, toDraft } from '../stores/orderDraftStore';
import { addCalendarDays } from '../utils/dates';
import useDialogs from './useDialogs';
import useRecordFactory from './useRecordFactory';
import useServices from './useServices';
import useSession from './useSession';

/** Returns the editor's store: the stored draft, else a copy of `savedOrder`, else a new order. */
export default function useOrderDraft({ customer, savedOrder, storedDraft }) {
  const { database } = useSession();
  const { createId, crashReporter } = useServices();
  const { hideOwnedToast } = useDialogs();
  const createRecord = useRecordFactory();

  function createNewOrder() {
    const order = createRecord(customer, { comment: '', deliveryNote: '', lines: [] });
    return { ...order, deliveryDate: addCalendarDays(order.date, 1) };
  }

  const [store] = useState(() =>
    createOrderDraftStore({
      database,
      draft: storedDraft ?? toDraft(savedOrder ?? createNewOrder()),
      isStored: storedDraft !== null,
      isCopy: savedOrder !== null,
      createId,
      onError: crashReporter.reportError,
    }),
  );

  useEffect(() => {
    const { header, waitForWrites } = store.getState();
    openDraftStores.set(header.id, store);
    return () => {
      openDraftStores.delete(header.id);
      // A later Undo would write this store over the draft of a reopened editor.
      hideOwnedToast(header.id);
      // Edits are written silently, so the screens below learn of them once, here.
      waitForWrites().then(database.notifySubscribers);
    };
  }, [store, database, hideOwnedToast]);

  return store;
}
