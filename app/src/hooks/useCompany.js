import { useContext } from 'react';

import { CompanyContext } from './contexts';

/** Returns `{ name, currency }`, or null before the first sync. */
export default function useCompany() {
  return useContext(CompanyContext).company;
}
