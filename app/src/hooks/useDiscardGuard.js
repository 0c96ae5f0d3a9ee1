import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { DISCARD_CONFIRMATION } from '../constants/messages';
import useDialogs from './useDialogs';

/** Asks before a screen with unsaved changes closes. Call the returned function after a save. */
export default function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await requestConfirmation(DISCARD_CONFIRMATION)))
      navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
