import { useCallback, useSyncExternalStore } from 'react';

import useServices from './useServices';

export const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the primitive `selectValue(now)`, read again every minute and on each foreground. */
export default function useClockValue(selectValue) {
  const { clock, appState } = useServices();

  const subscribe = useCallback(
    (notify) => {
      let timeoutId;
      function scheduleNextMinute() {
        const elapsedInMinute = clock.now().getTime() % MILLISECONDS_PER_MINUTE;
        timeoutId = setTimeout(() => {
          notify();
          scheduleNextMinute();
        }, MILLISECONDS_PER_MINUTE - elapsedInMinute);
      }
      scheduleNextMinute();
      const unsubscribe = appState.subscribe(notify);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [clock, appState],
  );

  return useSyncExternalStore(subscribe, () => selectValue(clock.now()));
}
