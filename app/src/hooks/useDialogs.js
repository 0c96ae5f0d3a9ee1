import { useContext } from 'react';

import { OverlayStoreContext } from './contexts';

/** Returns `{ requestConfirmation, showToast }`; see stores/overlayStore.js. */
export default function useDialogs() {
  const { requestConfirmation, showToast } = useContext(OverlayStoreContext).getState();
  return { requestConfirmation, showToast };
}
