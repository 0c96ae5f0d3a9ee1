import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import useServices from './useServices';

const FIX_TIMEOUT_MS = 15_000;

/**
 * Watches the position while the screen is focused and the app is in the foreground. `status` is
 * locating, ready, denied, disabled or noFix. `origin` is the first fix of the current watch, so
 * that a route planned from it does not change with every step.
 */
export default function usePosition() {
  const { location, appState } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isActive);
  const [state, setState] = useState({ status: 'locating', position: null, origin: null });
  const [attempt, setAttempt] = useState(0);
  const permissionRequest = useRef(null);

  useEffect(() => {
    if (!isFocused || !isForeground) return undefined;
    let isActive = true;
    let stopWatching;
    let timeoutId;
    let origin = null;

    function reportFailure(status) {
      if (isActive) setState({ status, position: null, origin: null });
    }

    function handlePosition(position) {
      clearTimeout(timeoutId);
      origin ??= position;
      if (isActive) setState({ status: 'ready', position, origin });
    }

    async function startWatching() {
      // Asked once: Android's prompt backgrounds the app, which runs this effect again.
      permissionRequest.current ??= location.requestPermission();
      await permissionRequest.current;
      if (!(await location.isEnabled())) return reportFailure('disabled');
      if (!(await location.hasPermission())) return reportFailure('denied');
      if (!isActive) return;
      timeoutId = setTimeout(() => reportFailure('noFix'), FIX_TIMEOUT_MS);
      stopWatching = await location.watchPosition(handlePosition);
      if (!isActive) stopWatching();
    }

    startWatching().catch(() => reportFailure('noFix'));
    return () => {
      isActive = false;
      clearTimeout(timeoutId);
      stopWatching?.();
    };
  }, [location, isFocused, isForeground, attempt]);

  function retry() {
    // iOS shows no permission prompt while location is off.
    permissionRequest.current = null;
    setState({ status: 'locating', position: null, origin: null });
    setAttempt(attempt + 1);
  }

  return { ...state, retry };
}
