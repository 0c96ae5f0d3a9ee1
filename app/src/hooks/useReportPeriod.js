import { useState } from 'react';

import { resolvePeriod } from '../domain/reportPeriod';
import useToday from './useToday';

/** Returns `{ period, setPeriod, range, previousRange }`. A preset's range follows today's date. */
export default function useReportPeriod(initialPeriod = { preset: '3M' }) {
  const [period, setPeriod] = useState(initialPeriod);
  return { period, setPeriod, ...resolvePeriod(period, useToday()) };
}
