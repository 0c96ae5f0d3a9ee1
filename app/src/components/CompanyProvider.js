import { useMemo } from 'react';

import { getSyncState } from '../db/syncState';
import { CompanyContext } from '../hooks/contexts';
import useLocalQuery from '../hooks/useLocalQuery';
import useServices from '../hooks/useServices';
import { createFormatter } from '../utils/formatter';

/** Provides the synced company and the formatters for its currency. */
export default function CompanyProvider({ children }) {
  const { locale } = useServices();
  const query = useLocalQuery(getSyncState);
  const { name, currency } = query.data?.company ?? {};

  const value = useMemo(
    () => ({
      company: name === undefined ? null : { name, currency },
      formatter: createFormatter({ locale, currency }),
    }),
    [locale, name, currency],
  );

  if (query.isLoading) return null;
  return <CompanyContext value={value}>{children}</CompanyContext>;
}
