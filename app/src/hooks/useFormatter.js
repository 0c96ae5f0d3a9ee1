import { useContext } from 'react';

import { CompanyContext } from './contexts';

/** Returns the formatters for the phone's locale and the company's currency. */
export default function useFormatter() {
  return useContext(CompanyContext).formatter;
}
