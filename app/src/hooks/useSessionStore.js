import { useContext } from 'react';
import { useStore } from 'zustand';

import { SessionStoreContext } from './contexts';

export default function useSessionStore(selector) {
  return useStore(useContext(SessionStoreContext), selector);
}
