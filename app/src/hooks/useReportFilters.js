import { useStore } from 'zustand';

import useSession from './useSession';

/** Selects from stores/reportFilterStore.js. */
export default function useReportFilters(selector) {
  return useStore(useSession().reportFilterStore, selector);
}
