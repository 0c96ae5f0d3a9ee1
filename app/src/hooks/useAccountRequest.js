import { useState } from 'react';

import { Messages } from '../constants/messages';
import { ApiError } from '../services/apiErrors';
import useGuardedAction from './useGuardedAction';

const COMMON_MESSAGES = {
  offline: Messages.offline,
  timeout: Messages.offline,
  throttled: 'Too many attempts. Wait a few minutes and try again.',
  server: 'The server has a problem. Try again in a moment.',
};

/**
 * Returns `{ submit, isSubmitting, errorMessage }` for a signed-out request. `refusedMessage` is
 * shown when the server refuses what was typed.
 */
export default function useAccountRequest(sendRequest, refusedMessage) {
  const [errorMessage, setErrorMessage] = useState(null);
  const [submit, isSubmitting] = useGuardedAction(
    async () => {
      setErrorMessage(null);
      try {
        await sendRequest();
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        setErrorMessage(COMMON_MESSAGES[error.kind] ?? refusedMessage);
      }
    },
    { errorMessage: 'That did not work. Check that the phone has free storage, and try again.' },
  );
  return { submit, isSubmitting, errorMessage };
}
