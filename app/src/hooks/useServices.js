import { useContext } from 'react';

import { ServicesContext } from './contexts';

/** Returns the device adapters that the entry point passed to <App services>. */
export default function useServices() {
  return useContext(ServicesContext);
}
