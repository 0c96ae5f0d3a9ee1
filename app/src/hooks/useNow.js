import { useMemo } from 'react';

import useClockValue, { MILLISECONDS_PER_MINUTE } from './useClockValue';

/** Returns a Date at the start of the current minute. */
export default function useNow() {
  const minute = useClockValue((now) => Math.floor(now.getTime() / MILLISECONDS_PER_MINUTE));
  return useMemo(() => new Date(minute * MILLISECONDS_PER_MINUTE), [minute]);
}
