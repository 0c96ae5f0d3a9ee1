import { useContext } from 'react';

import { OverlayStoreContext } from './contexts';

/** Returns `{ requestConfirmation, showToast, hideOwnedToast }`; see stores/overlayStore.js. */
export default function useDialogs() {
  const { requestConfirmation, showToast, hideOwnedToast } =
    useContext(OverlayStoreContext).getState();
  return { requestConfirmation, showToast, hideOwnedToast };
}
