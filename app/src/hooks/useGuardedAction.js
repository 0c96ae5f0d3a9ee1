import { useRef, useState } from 'react';

import { Messages } from '../constants/messages';
import useDialogs from './useDialogs';
import useServices from './useServices';

/**
 * Returns `[runAction, isRunning]`. Calls made while `action` runs are ignored, so a double tap
 * acts once. An error that `action` does not handle is reported and shown as `errorMessage`.
 */
export default function useGuardedAction(action, { errorMessage = Messages.saveFailed } = {}) {
  const { crashReporter } = useServices();
  const { showToast } = useDialogs();
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: errorMessage, tone: 'danger' });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
