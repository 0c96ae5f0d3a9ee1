import { useState } from 'react';
import { openDraftStores } from '../stores/orderDraftStore';

/** Returns the store of the draft that an editor below this screen has open, or undefined. */
export default function useOpenDraft(draftId) {
  const [draftStore] = useState(() => openDraftStores.get(draftId));
  return draftStore;
}
